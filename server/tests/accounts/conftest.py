import pytest

from fanchant.settings import ProductionSettings


@pytest.fixture
def production_settings(settings):
    return ProductionSettings(
        **settings.model_dump(include={"database_url", "session_secret", "public_url"}),
        support_email="support@fanchant.example",
        redis_url="redis://redis.example:6379",
        google_ios_client_id="ios-client",
        google_web_client_id="web-client",
        google_web_client_secret="web-secret",
        s3_bucket="media",
        s3_access_key_id="key",
        s3_secret_access_key="secret",
        media_public_url="https://media.example",
        mail_server="mail.example",
        mail_from="app@fanchant.example",
    )
