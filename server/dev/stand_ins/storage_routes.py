import asyncio
import time
from http import HTTPStatus
from pathlib import Path
from tempfile import NamedTemporaryFile

from fastapi import APIRouter, HTTPException, Request
from fastapi.responses import FileResponse
from starlette.requests import ClientDisconnect

from dev.stand_ins.storage import (
    STORAGE_PATH,
    compute_signature,
    get_content_type_path,
    store_object,
)
from fanchant.adapters.storage import PUBLIC_PREFIX


def require_signature(request: Request, object_name: str, *header_names: str) -> None:
    expires = request.query_params.get("expires", "0")
    headers = [request.headers.get(name) for name in header_names]
    expected_signature = compute_signature(request.method, object_name, expires, *headers)
    if request.query_params.get("signature") != expected_signature:
        raise HTTPException(HTTPStatus.FORBIDDEN, "the signature does not match the request")
    if int(expires) < time.time():
        raise HTTPException(HTTPStatus.FORBIDDEN, f"expires={expires} has passed")


def create_storage_router(directory: Path) -> APIRouter:
    """Serve the URLs that DirectoryMediaStorage issues."""
    router = APIRouter(prefix=STORAGE_PATH)

    @router.put("/{prefix}/{name}")
    async def put_object(prefix: str, name: str, request: Request) -> None:
        object_name = f"{prefix}/{name}"
        require_signature(request, object_name, "Content-Type", "Content-Length")
        # As in S3, an interrupted PUT stores nothing.
        with NamedTemporaryFile(buffering=0) as body_file:
            try:
                async for chunk in request.stream():
                    await asyncio.to_thread(body_file.write, chunk)
            except ClientDisconnect:
                return
            if body_file.tell() != int(request.headers["Content-Length"]):
                raise HTTPException(HTTPStatus.BAD_REQUEST, "the body differs from Content-Length")
            content_type = request.headers["Content-Type"]
            await asyncio.to_thread(
                store_object, Path(body_file.name), directory / object_name, content_type
            )

    @router.api_route("/{prefix}/{name}", methods=["GET", "HEAD"])
    def get_object(prefix: str, name: str, request: Request) -> FileResponse:
        object_name = f"{prefix}/{name}"
        if not object_name.startswith(PUBLIC_PREFIX):
            require_signature(request, object_name)
        object_path = directory / object_name
        content_type_path = get_content_type_path(object_path)
        if not content_type_path.is_file():
            raise HTTPException(HTTPStatus.NOT_FOUND, f"object_name={object_name} does not exist")
        return FileResponse(object_path, media_type=content_type_path.read_text())

    return router
