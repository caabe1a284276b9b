from rest_framework import status


class ApiError(Exception):
    """A refusal with a stable `code` and a `message` that the app shows to the user.

    `field` is the dotted path of the input that caused it, such as "segments.0.cargo".
    """

    status_code: int

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field


class UnauthenticatedError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED


class AccessDeniedError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN


class RoleRequiredError(AccessDeniedError):
    def __init__(self) -> None:
        super().__init__("role_required", "Your role does not allow this.")


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE


class RuleViolationError(ApiError):
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
