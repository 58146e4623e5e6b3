"""Validation and re-encoding of uploaded bytes."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps
from rest_framework import status
from tinytag import TinyTag, TinyTagException

from core.errors import ApiError
from core.limits import (
    MAX_IMAGE_BYTES,
    MAX_IMAGE_PIXELS,
    MAX_RECORDING_BYTES,
    MAX_RECORDING_MINUTES,
)
from uploads.models import Upload

# A device stops recording shortly after its timer reaches the limit.
RECORDING_TOLERANCE_SECONDS = 5

ACCEPTED_IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
MAX_EDGE_LENGTHS: dict[str, int] = {
    Upload.Purpose.AVATAR: 512,
    Upload.Purpose.COVER: 1200,
    Upload.Purpose.POLL: 1200,
    Upload.Purpose.CARD: 1920,
    Upload.Purpose.ANNOTATION: 3000,
}


@dataclass(frozen=True)
class ProcessedFile:
    content: bytes
    extension: str
    content_type: str


def get_max_byte_count(purpose: str) -> int:
    return MAX_RECORDING_BYTES if purpose == Upload.Purpose.RECORDING else MAX_IMAGE_BYTES


def process_file(content: bytes, purpose: str) -> ProcessedFile:
    max_byte_count = get_max_byte_count(purpose)
    if len(content) > max_byte_count:
        raise _create_limit_error(f"The file exceeds {max_byte_count} bytes.")
    if purpose == Upload.Purpose.RECORDING:
        _validate_recording(content)
        return ProcessedFile(content, "m4a", "audio/mp4")

    image = _decode_image(content, MAX_EDGE_LENGTHS[purpose])
    output = BytesIO()
    if purpose == Upload.Purpose.CARD:
        image.save(output, "PNG")
        return ProcessedFile(output.getvalue(), "png", "image/png")
    image.save(output, "JPEG", quality=85)
    return ProcessedFile(output.getvalue(), "jpg", "image/jpeg")


def _decode_image(content: bytes, max_edge_length: int) -> Image.Image:
    """Return the upright pixels on a new white image, which carries no metadata."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_IMAGE_FORMATS) as source:
            if source.width * source.height > MAX_IMAGE_PIXELS:
                raise Image.DecompressionBombError
            source.thumbnail((max_edge_length, max_edge_length))
            pixels = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise _create_limit_error(f"The image exceeds {MAX_IMAGE_PIXELS} pixels.") from error
    except Exception as error:
        # Pillow's parsers raise many built-in exception types for a corrupt file.
        raise ApiError("invalid_file", "The file is not a JPEG, PNG, WebP or GIF image.") from error
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    return image


def _validate_recording(content: bytes) -> None:
    format_error = ApiError("invalid_file", "The file is not an MPEG-4 recording.")
    try:
        duration = TinyTag.get("recording.m4a", file_obj=BytesIO(content), tags=False).duration
    except TinyTagException as error:
        raise format_error from error
    if duration is None or content[4:8] != b"ftyp":
        raise format_error
    if duration > MAX_RECORDING_MINUTES * 60 + RECORDING_TOLERANCE_SECONDS:
        raise _create_limit_error(f"The recording exceeds {MAX_RECORDING_MINUTES} minutes.")


def _create_limit_error(message: str) -> ApiError:
    return ApiError("too_large", message, status.HTTP_413_REQUEST_ENTITY_TOO_LARGE)
