"""The generated cover. It mirrors src/components/cover/coverDesign.ts."""

import json
import re
import struct
from collections.abc import Sequence
from pathlib import Path
from typing import Any

# A copy of src/theme/coverDesigns.json, so that the server deploys without the app.
DESIGNS_PATH = Path(__file__).with_name("cover_designs.json")
DESIGNS: dict[str, list[dict[str, Any]]] = json.loads(DESIGNS_PATH.read_text())

WORD_SEPARATOR = re.compile(r"[\s\u3000-\u9fff-]")


def _list_code_units(text: str) -> list[int]:
    """Return the UTF-16 code units of `text`, which JavaScript strings consist of."""
    return [unit for (unit,) in struct.iter_unpack("<H", text.encode("utf-16-le"))]


def hash_text(text: str) -> int:
    """Return the 32-bit FNV-1a hash of the UTF-16 code units of `text`."""
    value = 0x811C9DC5
    for unit in _list_code_units(text):
        value = ((value ^ unit) * 0x01000193) & 0xFFFFFFFF
    return value


def get_palette(hash_value: int) -> dict[str, Any]:
    return DESIGNS["palettes"][hash_value % len(DESIGNS["palettes"])]


def get_cover_design(title: str, authors: Sequence[str]) -> dict[str, Any]:
    hash_value = hash_text(f"{title}\n{authors[0] if authors else ''}".lower())
    motif = DESIGNS["motifs"][(hash_value >> 8) % len(DESIGNS["motifs"])]
    return {"palette": get_palette(hash_value), "motif": motif}


def get_title_scale(title: str) -> float:
    """Return the title's font size as a fraction of the cover's width."""
    length = len(_list_code_units(title))
    longest_word_length = max(len(_list_code_units(word)) for word in WORD_SEPARATOR.split(title))
    scale_for_length = 0.09 if length > 60 else 0.11 if length > 30 else 0.145
    return max(0.085, min(scale_for_length, 1.36 / max(1, longest_word_length)))
