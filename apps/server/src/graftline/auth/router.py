from fastapi import APIRouter

from graftline.auth import service
from graftline.auth.dependencies import CurrentUser
from graftline.auth.password_reset import verify_reset_code
from graftline.auth.passwords import confirm_password, hash_password, verify_credentials
from graftline.auth.schemas import (
    PasswordChange,
    ProfileUpdate,
    RefreshTokenRequest,
    ResetConfirmation,
    ResetRequest,
    Session,
    SignInRequest,
    SignUpRequest,
    User,
)
from graftline.auth.sessions import end_session, renew_session, start_session
from graftline.dependencies import AppMailQueue, AppSettings, CurrentTime, Database
from graftline.rate_limits.service import (
    RESET_CODE_LIMIT,
    RESET_REQUEST_LIMIT,
    SIGN_IN_LIMIT,
    SIGN_UP_LIMIT,
    clear_attempts,
    count_attempt,
)

router = APIRouter(tags=["auth"])


@router.post("/auth/signup")
def sign_up(body: SignUpRequest, database: Database, settings: AppSettings, now: CurrentTime) -> Session:
    count_attempt(database, SIGN_UP_LIMIT, body.email, now)
    password_hash = hash_password(body.password)
    with database.begin() as session:
        user = service.create_user(session, body.email, password_hash, body.display_name, now)
        return start_session(session, user, settings.secret_key, now)


@router.post("/auth/login")
def sign_in(body: SignInRequest, database: Database, settings: AppSettings, now: CurrentTime) -> Session:
    count_attempt(database, SIGN_IN_LIMIT, body.email, now)
    verified_user = verify_credentials(database, body.email, body.password)
    with database.begin() as session:
        user = service.lock_verified_user(session, verified_user)
        clear_attempts(session, SIGN_IN_LIMIT, body.email)
        return start_session(session, user, settings.secret_key, now)


@router.post("/auth/refresh")
def refresh_session(
    body: RefreshTokenRequest, database: Database, settings: AppSettings, now: CurrentTime
) -> Session:
    with database.begin() as session:
        return renew_session(session, body.refresh_token, settings.secret_key, now)


@router.post("/auth/logout", status_code=204)
def sign_out(body: RefreshTokenRequest, database: Database) -> None:
    with database.begin() as session:
        end_session(session, body.refresh_token)


@router.post("/auth/reset", status_code=202)
def request_password_reset(
    body: ResetRequest, database: Database, mail_queue: AppMailQueue, now: CurrentTime
) -> None:
    count_attempt(database, RESET_REQUEST_LIMIT, body.email, now)
    # Only the worker looks the address up, so neither the reply nor its timing depends on an account.
    mail_queue.enqueue_reset_code(body.email)


@router.post("/auth/reset/confirm")
def confirm_password_reset(
    body: ResetConfirmation, database: Database, settings: AppSettings, now: CurrentTime
) -> Session:
    count_attempt(database, RESET_CODE_LIMIT, body.email, now)
    password_hash = hash_password(body.password)
    with database.begin() as session:
        user = verify_reset_code(session, body.email, body.code, settings.secret_key, now)
        service.replace_password(session, user.id, password_hash)
        clear_attempts(session, SIGN_IN_LIMIT, body.email)
        return start_session(session, user, settings.secret_key, now)


@router.post("/auth/password")
def change_password(
    body: PasswordChange, caller: CurrentUser, database: Database, settings: AppSettings, now: CurrentTime
) -> Session:
    verified_user = confirm_password(database, caller.id, body.current_password, now, field="currentPassword")
    password_hash = hash_password(body.new_password)
    with database.begin() as session:
        user = service.lock_verified_user(session, verified_user)
        service.replace_password(session, user.id, password_hash)
        return start_session(session, user, settings.secret_key, now)


@router.patch("/profile")
def update_profile(body: ProfileUpdate, caller: CurrentUser, database: Database, now: CurrentTime) -> User:
    with database.begin() as session:
        return User.model_validate(service.rename_user(session, caller.id, body.display_name, now))
