import re

ISBN_SEPARATORS = re.compile(r"[\s-]")
ISBN_10 = re.compile(r"[0-9]{9}[0-9X]")
ISBN_13 = re.compile(r"97[89][0-9]{10}")


def parse_isbn(text: str) -> str | None:
    """Return `text` as 13 digits if it has the form of an ISBN-10 or ISBN-13."""
    characters = ISBN_SEPARATORS.sub("", text.upper()).removeprefix("ISBN")
    if ISBN_13.fullmatch(characters):
        return characters
    if not ISBN_10.fullmatch(characters):
        return None
    digits = f"978{characters[:9]}"
    checksum = sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(digits))
    return f"{digits}{-checksum % 10}"
