"""Media storage in a directory. storage_routes.py serves its URLs."""

import asyncio
import hmac
import shutil
import time
from collections.abc import Sequence
from datetime import timedelta
from pathlib import Path

from fanchant.adapters.storage import MissingObjectError

STORAGE_PATH = "/dev/storage"
SIGNING_KEY = b"fanchant-development-storage-key"


def compute_signature(*fields: object) -> str:
    return hmac.new(SIGNING_KEY, "\n".join(map(str, fields)).encode(), "sha256").hexdigest()


def get_content_type_path(object_path: Path) -> Path:
    return object_path.with_name(f"{object_path.name}.content-type")


def store_object(source_path: Path, object_path: Path, content_type: str) -> None:
    object_path.parent.mkdir(parents=True, exist_ok=True)
    get_content_type_path(object_path).write_text(content_type)
    shutil.copyfile(source_path, object_path)


class DirectoryMediaStorage:
    def __init__(self, directory: Path, public_url: str) -> None:
        self.directory = directory
        self.base_url = f"{public_url}{STORAGE_PATH}"

    def sign_url(self, method: str, object_name: str, lifetime: timedelta, *headers: object) -> str:
        expires = int(time.time() + lifetime.total_seconds())
        signature = compute_signature(method, object_name, expires, *headers)
        return f"{self.base_url}/{object_name}?expires={expires}&signature={signature}"

    def sign_upload_url(
        self, object_name: str, *, content_type: str, byte_count: int, lifetime: timedelta
    ) -> str:
        return self.sign_url("PUT", object_name, lifetime, content_type, byte_count)

    def sign_download_url(self, object_name: str, *, lifetime: timedelta) -> str:
        return self.sign_url("GET", object_name, lifetime)

    def get_public_url(self, object_name: str) -> str:
        return f"{self.base_url}/{object_name}"

    async def download_file(self, object_name: str, path: Path) -> None:
        try:
            await asyncio.to_thread(shutil.copyfile, self.directory / object_name, path)
        except FileNotFoundError as error:
            raise MissingObjectError from error

    async def upload_file(self, path: Path, object_name: str, *, content_type: str) -> None:
        await asyncio.to_thread(store_object, path, self.directory / object_name, content_type)

    async def copy_object(self, source_name: str, destination_name: str) -> None:
        source_path = self.directory / source_name
        try:
            content_type = await asyncio.to_thread(get_content_type_path(source_path).read_text)
            await self.upload_file(source_path, destination_name, content_type=content_type)
        except FileNotFoundError as error:
            raise MissingObjectError from error

    async def delete_objects(self, object_names: Sequence[str]) -> None:
        for object_name in object_names:
            object_path = self.directory / object_name
            object_path.unlink(missing_ok=True)
            get_content_type_path(object_path).unlink(missing_ok=True)
