import re
import unicodedata

from siteway.core.constants import MAX_NAME_LENGTH

# Autocorrect replaces apostrophes and hyphens with these.
PLAIN_PUNCTUATION = str.maketrans("‘’‐‑–—", "''----")


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFC", " ".join(text.split()))


def normalize_name(name: str) -> str:
    return normalize_text(name).translate(PLAIN_PUNCTUATION).lower()


def normalize_keyword(keyword: str) -> str:
    """Make "Employee number", "EMPLOYEE_NUMBER" and "employeeNumber *" equal."""
    return re.sub(r"[\W_]", "", keyword).lower()


def truncate_text(text: str) -> str:
    return text if len(text) <= MAX_NAME_LENGTH else f"{text[:MAX_NAME_LENGTH]}…"
