from pydantic import SecretStr

from fanchant.settings import BaseUrl, Settings


class DevSettings(Settings):
    database_url: str = "postgresql:///fanchant_dev"
    session_secret: SecretStr = SecretStr("fanchant-development-session-secret")
    public_url: BaseUrl = "http://localhost:8000"
    support_email: str = "support@fanchant.example"
    port: int = 8000
    # The address to listen on. Any client that reaches it can use the test logins.
    dev_host: str = "localhost"
