from fastapi import APIRouter, Request
from limits import RateLimitItemPerMinute

from fanchant.access.viewer import encode_session_token
from fanchant.api.dependencies import AppRuntime, DatabaseSession, Now, SignedInViewer
from fanchant.features.accounts.service import get_current_user
from fanchant.features.app_links.paths import SIGN_IN_CALLBACK_PATH
from fanchant.features.artist_follows.service import add_artist_follows
from fanchant.features.auth import service
from fanchant.features.auth.schemas import (
    CodeExchangeInput,
    CodeExchangeOutput,
    CreateSessionInput,
    SessionOutput,
)

SIGN_IN_RATE_LIMIT = RateLimitItemPerMinute(300)

router = APIRouter(tags=["auth"])


@router.post("/auth/session")
async def create_session(
    body: CreateSessionInput, runtime: AppRuntime, session: DatabaseSession, now: Now
) -> SessionOutput:
    """Sign in with the provider's ID token. The first sign-in creates the account."""
    identity = await runtime.adapters.identity_provider.verify_id_token(body.id_token)
    await runtime.adapters.rate_limiter.enforce(SIGN_IN_RATE_LIMIT, f"sign_in:{identity.subject}")
    user_id = await service.get_or_create_user_id(
        session, identity, feed_filter=body.guest_feed_filter, now=now
    )
    await add_artist_follows(session, user_id=user_id, artist_ids=body.guest_artist_ids, now=now)
    user_session = service.create_user_session(session, user_id, now=now)
    return SessionOutput(
        token=encode_session_token(user_session, runtime.settings.session_secret),
        user=await get_current_user(session, user_id),
    )


@router.delete("/auth/session", status_code=204)
async def delete_session(session: DatabaseSession, viewer: SignedInViewer) -> None:
    """Sign out this device."""
    await service.revoke_user_session(session, viewer.session_id)


@router.post("/auth/code-exchange")
async def exchange_authorization_code(
    body: CodeExchangeInput, request: Request, runtime: AppRuntime
) -> CodeExchangeOutput:
    """Exchange the Android app's authorization code, which needs the web client's secret."""
    address = request.client.host if request.client else "unknown"
    await runtime.adapters.rate_limiter.enforce(SIGN_IN_RATE_LIMIT, f"code_exchange:{address}")
    id_token = await runtime.adapters.identity_provider.exchange_code(
        code=body.code,
        code_verifier=body.code_verifier,
        redirect_uri=runtime.settings.public_url + SIGN_IN_CALLBACK_PATH,
    )
    return CodeExchangeOutput(id_token=id_token)
