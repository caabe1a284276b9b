from siteway.core.errors import RuleViolationError


class UnreadableFileError(RuleViolationError):
    """Refuses the whole file."""

    def __init__(self, message: str) -> None:
        super().__init__("unreadable_file", message, field="file")


class InvalidCellError(Exception):
    """Refuses one cell. Its message is shown to the user."""
