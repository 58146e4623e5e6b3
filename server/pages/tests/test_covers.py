import json

import pytest
from django.conf import settings

from pages.covers import DESIGNS, get_cover_design, get_title_scale

PROJECT_DIRECTORY = settings.BASE_DIR.parent
# The app's tests check the same examples.
EXAMPLES = json.loads((PROJECT_DIRECTORY / "tests/fixtures/coverExamples.json").read_text())


def test_designs_equal_the_apps():
    assert json.loads((PROJECT_DIRECTORY / "src/theme/coverDesigns.json").read_text()) == DESIGNS


@pytest.mark.parametrize("example", EXAMPLES, ids=lambda example: example["title"][:20])
def test_cover_equals_the_apps(example):
    design = get_cover_design(example["title"], example["authors"])

    assert design["palette"]["background"] == example["background"]
    assert design["motif"]["name"] == example["motif"]
    assert get_title_scale(example["title"]) == example["titleScale"]
