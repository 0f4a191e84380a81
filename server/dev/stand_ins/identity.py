from dev.test_logins import DEV_ISSUER
from fanchant.adapters.identity import Identity, SignInRejectedError

# The limit that OpenID Connect sets for the sub claim.
MAXIMUM_SUBJECT_LENGTH = 255


class DevIdentityProvider:
    """Accepts the ID token dev:<subject>, and treats an authorization code as a subject."""

    async def verify_id_token(self, id_token: str) -> Identity:
        issuer, _, subject = id_token.partition(":")
        if issuer != DEV_ISSUER or not 0 < len(subject) <= MAXIMUM_SUBJECT_LENGTH:
            raise SignInRejectedError("idToken is not of the form dev:<subject>")
        return Identity(issuer=issuer, subject=subject)

    async def exchange_code(self, *, code: str, code_verifier: str, redirect_uri: str) -> str:
        return f"{DEV_ISSUER}:{code}"
