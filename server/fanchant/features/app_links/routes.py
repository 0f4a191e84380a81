"""What phones and browsers request: the association files, and pages for links to the app."""

from html import escape
from pathlib import Path
from string import Template
from urllib.parse import quote

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, JSONResponse

from fanchant.api.dependencies import AppRuntime
from fanchant.errors import NotFoundError
from fanchant.features.app_links.paths import SHARED_LINK_PATH_PREFIX, SIGN_IN_CALLBACK_PATH

PAGE_TEMPLATE = Template(Path(__file__).with_name("page.html").read_text(encoding="utf-8"))
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
}

router = APIRouter(include_in_schema=False)


def render_page(*, title: str, message: str, app_path: str) -> HTMLResponse:
    html = PAGE_TEMPLATE.substitute(
        title=escape(title),
        message=escape(message),
        app_url=escape(f"fanchant://{quote(app_path)}"),
    )
    return HTMLResponse(html, headers=PAGE_HEADERS)


@router.get("/.well-known/assetlinks.json")
async def get_android_association(runtime: AppRuntime) -> JSONResponse:
    settings = runtime.settings
    if not settings.android_certificate_fingerprints:
        raise NotFoundError("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.application_id,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    return JSONResponse([statement])


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(runtime: AppRuntime) -> JSONResponse:
    settings = runtime.settings
    if settings.apple_team_id is None:
        raise NotFoundError("APPLE_TEAM_ID is not set")
    details = {
        "appIDs": [f"{settings.apple_team_id}.{settings.application_id}"],
        "components": [{"/": f"{SHARED_LINK_PATH_PREFIX}*"}],
    }
    return JSONResponse({"applinks": {"details": [details]}})


@router.get(SHARED_LINK_PATH_PREFIX + "{path:path}")
async def get_shared_link_page(path: str) -> HTMLResponse:
    return render_page(
        title="A fan shared this with you",
        message="See it in the K-pop fan app for iPhone and Android.",
        app_path=path,
    )


@router.get(SIGN_IN_CALLBACK_PATH)
async def get_sign_in_callback_page() -> HTMLResponse:
    """Shown when Android did not pass the redirect to the app.

    The page drops the authorization code, because any app can register a custom scheme.
    """
    return render_page(
        title="Sign-in didn’t finish",
        message=(
            "In Android’s settings, choose Apps, Fanchant, Open by default, and turn on "
            "“Open supported links”. Then sign in again."
        ),
        app_path="",
    )
