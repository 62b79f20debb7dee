from typing import Annotated, Literal

from pydantic import AnyUrl, Field, RedisDsn, SecretStr, UrlConstraints, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from graftline.schemas import EmailAddress

ENVIRONMENT_PREFIX = "GRAFTLINE_"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True)

    database_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["mysql"], host_required=True)]
    redis_url: RedisDsn
    redis_key_prefix: str = Field(default="graftline", pattern=r"^[\w.:-]+$")
    secret_key: SecretStr = Field(min_length=32)
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailAddress
    link_request_recipient: EmailAddress


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"{ENVIRONMENT_PREFIX}{str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
