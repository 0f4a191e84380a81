"""Object storage. Only objects under PUBLIC_PREFIX can be read without a signed URL."""

import asyncio
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from pathlib import Path
from typing import ParamSpec, Protocol

import boto3
from boto3.exceptions import Boto3Error
from boto3.s3.transfer import TransferConfig
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from fanchant.errors import UnavailableError
from fanchant.settings import ProductionSettings

PUBLIC_PREFIX = "public/"

# max-age bounds how long a CDN serves a deleted object.
PUBLIC_CACHE_CONTROL = "public, max-age=3600"
PRIVATE_CACHE_CONTROL = "private, max-age=3600"

# Parallel transfers buffer several parts in memory.
TRANSFER_CONFIG = TransferConfig(use_threads=False)
# A storage that does not answer must not occupy the default executor, which sign-in needs.
S3_EXECUTOR = ThreadPoolExecutor(max_workers=8, thread_name_prefix="s3")

ParametersT = ParamSpec("ParametersT")


class MissingObjectError(Exception):
    pass


class MediaStorage(Protocol):
    def sign_upload_url(
        self, object_name: str, *, content_type: str, byte_count: int, lifetime: timedelta
    ) -> str:
        """Return a URL that accepts PUTs of exactly content_type and byte_count."""

    def sign_download_url(self, object_name: str, *, lifetime: timedelta) -> str: ...

    def get_public_url(self, object_name: str) -> str: ...

    async def download_file(self, object_name: str, path: Path) -> None:
        """Write the object to path, or raise MissingObjectError."""

    async def upload_file(self, path: Path, object_name: str, *, content_type: str) -> None: ...

    async def copy_object(self, source_name: str, destination_name: str) -> None:
        """Copy the object with its content type, or raise MissingObjectError."""

    async def delete_objects(self, object_names: Sequence[str]) -> None:
        """Delete the objects. A missing object is not an error."""


async def call_s3(
    operation: Callable[ParametersT, object], *args: ParametersT.args, **kwargs: ParametersT.kwargs
) -> None:
    try:
        await asyncio.wrap_future(S3_EXECUTOR.submit(operation, *args, **kwargs))
    except (Boto3Error, BotoCoreError, ClientError) as error:
        code = error.response["Error"]["Code"] if isinstance(error, ClientError) else None
        if code in ("404", "NoSuchKey"):
            raise MissingObjectError from error
        raise UnavailableError(f"storage failed with {code or type(error).__name__}") from error


class S3MediaStorage:
    def __init__(self, settings: ProductionSettings) -> None:
        self.bucket = settings.s3_bucket
        self.public_url = settings.media_public_url
        self.client = boto3.Session().client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=Config(
                # The default for presigning is SigV2 in older regions, which ignores the length.
                signature_version="s3v4",
                request_checksum_calculation="when_required",
                connect_timeout=3,
                read_timeout=20,
                retries={"mode": "standard", "total_max_attempts": 2},
            ),
        )

    def sign_upload_url(
        self, object_name: str, *, content_type: str, byte_count: int, lifetime: timedelta
    ) -> str:
        parameters = {
            "Bucket": self.bucket,
            "Key": object_name,
            "ContentType": content_type,
            "ContentLength": byte_count,
        }
        return self.client.generate_presigned_url(
            "put_object", parameters, ExpiresIn=int(lifetime.total_seconds())
        )

    def sign_download_url(self, object_name: str, *, lifetime: timedelta) -> str:
        parameters = {"Bucket": self.bucket, "Key": object_name}
        return self.client.generate_presigned_url(
            "get_object", parameters, ExpiresIn=int(lifetime.total_seconds())
        )

    def get_public_url(self, object_name: str) -> str:
        return f"{self.public_url}/{object_name.removeprefix(PUBLIC_PREFIX)}"

    async def download_file(self, object_name: str, path: Path) -> None:
        await call_s3(
            self.client.download_file,
            self.bucket,
            object_name,
            str(path),
            Config=TRANSFER_CONFIG,
        )

    async def upload_file(self, path: Path, object_name: str, *, content_type: str) -> None:
        is_public = object_name.startswith(PUBLIC_PREFIX)
        cache_control = PUBLIC_CACHE_CONTROL if is_public else PRIVATE_CACHE_CONTROL
        await call_s3(
            self.client.upload_file,
            str(path),
            self.bucket,
            object_name,
            ExtraArgs={"ContentType": content_type, "CacheControl": cache_control},
            Config=TRANSFER_CONFIG,
        )

    async def copy_object(self, source_name: str, destination_name: str) -> None:
        source = f"{self.bucket}/{source_name}"
        await call_s3(
            self.client.copy_object, CopySource=source, Bucket=self.bucket, Key=destination_name
        )

    async def delete_objects(self, object_names: Sequence[str]) -> None:
        # S3-compatible servers disagree on the checksum that the batch operation requires.
        for name in object_names:
            await call_s3(self.client.delete_object, Bucket=self.bucket, Key=name)
