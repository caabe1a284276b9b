import re

# Copying from a web page, a chat or a phone's contacts leaves zero-width spaces and direction marks around a value.
PADDING_PATTERN = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")


def strip_padding(text: str) -> str:
    return PADDING_PATTERN.sub("", text).strip()


def format_count(count: int, noun: str) -> str:
    """Format as "1 seat" or "1,200 vehicles"."""
    return f"1 {noun}" if count == 1 else f"{count:,} {noun}s"
