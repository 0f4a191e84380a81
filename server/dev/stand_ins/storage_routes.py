from pathlib import Path

from fastapi import APIRouter


def create_storage_router(directory: Path) -> APIRouter:
    """Serve the URLs that DirectoryMediaStorage issues."""
    return APIRouter(prefix="/dev/storage")
