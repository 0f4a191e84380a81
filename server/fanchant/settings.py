"""Settings, read from environment variables with the upper-case field names."""

from typing import Annotated, TypeVar

from pydantic import AfterValidator, BeforeValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def split_commas(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def normalize_base_url(url: str) -> str:
    if not url.startswith(("https://", "http://")):
        raise ValueError("the URL must start with https:// or http://")
    return url.rstrip("/")


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]
BaseUrl = Annotated[str, AfterValidator(normalize_base_url)]


class CommandSettings(BaseSettings):
    """What the operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    source_allowed_hosts: CommaSeparated = []


class Settings(CommandSettings):
    """What the features need, whichever adapters they run on."""

    session_secret: SecretStr = Field(min_length=32)
    public_url: BaseUrl
    support_email: str
    application_id: str = "app.fanchant"
    android_certificate_fingerprints: CommaSeparated = []
    apple_team_id: str | None = None
    # Uploads hold up to three connections while they write to storage.
    database_pool_size: int = Field(default=10, ge=4)


class ProductionSettings(Settings):
    """What the production adapters need in addition."""

    redis_url: str
    google_ios_client_id: str
    google_web_client_id: str
    google_web_client_secret: SecretStr
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_region: str = "us-east-1"
    s3_endpoint_url: BaseUrl | None = None
    media_public_url: BaseUrl
    mail_server: str
    mail_port: int = 587
    mail_starttls: bool = True
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: str
    music_catalog_url: BaseUrl | None = None


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        details = [f"{str(entry['loc'][0]).upper()}: {entry['msg']}" for entry in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(details)}") from None
