"""The real API, with the routes that stand in for media storage and image hosts."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles

from dev.sample_data.media import SAMPLE_MEDIA_DIRECTORY, SAMPLE_MEDIA_PATH
from dev.stand_ins.storage_routes import create_storage_router

# The browser preview runs on another port of this computer.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(api: FastAPI, media_directory: Path) -> FastAPI:
    app = FastAPI(lifespan=api.router.lifespan_context, openapi_url=None)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    app.include_router(create_storage_router(media_directory))
    app.mount(SAMPLE_MEDIA_PATH, StaticFiles(directory=SAMPLE_MEDIA_DIRECTORY))
    app.mount("", api)
    return app
