from enum import StrEnum, auto

from graftline.schemas import ApiModel


class ErrorCode(StrEnum):
    """Stable codes, which the app turns into text for the user."""

    # Any route
    INVALID_REQUEST = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()

    # Accounts, sites and teams
    INVALID_TOKEN = auto()
    INVALID_CREDENTIALS = auto()
    ACCOUNT_DEACTIVATED = auto()
    WRONG_PASSWORD = auto()
    EMAIL_TAKEN = auto()
    INVALID_CODE = auto()
    SITE_REQUIRED = auto()
    ALREADY_MEMBER = auto()
    LAST_ADMIN = auto()
    DUPLICATE_STUDY_NAME = auto()
    REGISTRY_UNAVAILABLE = auto()

    # Sync and signatures
    HISTORY_CHANGED = auto()
    RECORD_CHANGED = auto()
    RECORD_STRUCK = auto()

    # Rejected outbox items
    INVALID_VALUE = auto()
    RECORD_EXISTS = auto()
    PATIENT_STRUCK = auto()
    COURSE_STRUCK = auto()
    UNKNOWN_STUDY = auto()
    DUPLICATE_SUBJECT_ID = auto()
    FUTURE_DATE = auto()
    UNKNOWN_TERM = auto()
    VERBATIM_TERM_REQUIRED = auto()
    UNDEFINED_GRADE = auto()
    ATTRIBUTION_LOCKED = auto()
    DATE_BEFORE_ONSET = auto()
    ONSET_AFTER_SCORE = auto()
    RESOLVED_DATE_REQUIRED = auto()
    GRADE_FIVE_IS_FATAL = auto()
    REPORTED_BEFORE_AWARE = auto()
    EMPTY_ASSESSMENT = auto()
    STOP_BEFORE_START = auto()


class ErrorReply(ApiModel):
    code: ErrorCode
    message: str
    field: str | None


class ApiError(Exception):
    """A refusal of a request. `message` must not quote the request's values; `field` is camelCase."""

    def __init__(self, status: int, code: ErrorCode, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field = field
