import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from fanchant.adapters.storage import PUBLIC_PREFIX, MissingObjectError

CONTENT = b"0123456789"
CONTENT_TYPE = "image/jpeg"
LIFETIME = timedelta(minutes=1)
SHORT_LIFETIME = timedelta(seconds=1)


class StorageContract:
    """What every MediaStorage does. A subclass provides the fixtures storage and http_client."""

    @pytest.fixture
    def private_name(self):
        return f"private/{uuid4().hex}"

    @pytest.fixture
    def public_name(self):
        return f"{PUBLIC_PREFIX}{uuid4().hex}"

    @pytest.fixture
    def sign_upload(self, storage, private_name):
        return lambda lifetime=LIFETIME: storage.sign_upload_url(
            private_name, content_type=CONTENT_TYPE, byte_count=len(CONTENT), lifetime=lifetime
        )

    @pytest.fixture
    def put_content(self, http_client):
        return lambda url, content=CONTENT, content_type=CONTENT_TYPE: http_client.put(
            url, content=content, headers={"Content-Type": content_type}
        )

    @pytest.fixture
    def store_content(self, storage, tmp_path):
        path = tmp_path / "source"
        path.write_bytes(CONTENT)
        return lambda name: storage.upload_file(path, name, content_type=CONTENT_TYPE)

    async def test_put_to_a_signed_url_stores_the_body(
        self, storage, private_name, sign_upload, put_content, tmp_path
    ):
        (await put_content(sign_upload())).raise_for_status()

        await storage.download_file(private_name, tmp_path / "copy")

        assert (tmp_path / "copy").read_bytes() == CONTENT

    async def test_put_of_another_length_is_refused(self, sign_upload, put_content):
        response = await put_content(sign_upload(), content=CONTENT * 2)

        assert response.status_code == 403

    async def test_put_of_another_type_is_refused(self, sign_upload, put_content):
        response = await put_content(sign_upload(), content_type="text/html")

        assert response.status_code == 403

    async def test_put_to_an_expired_url_is_refused(self, sign_upload, put_content):
        url = sign_upload(SHORT_LIFETIME)
        await asyncio.sleep(SHORT_LIFETIME.total_seconds() + 0.2)

        assert (await put_content(url)).status_code == 403

    async def test_put_to_a_public_url_is_refused(self, storage, public_name, put_content):
        response = await put_content(storage.get_public_url(public_name))

        assert response.status_code == 403

    async def test_public_object_is_served_with_its_type(
        self, storage, http_client, public_name, store_content
    ):
        await store_content(public_name)

        response = await http_client.get(storage.get_public_url(public_name))

        assert (response.content, response.headers["Content-Type"]) == (CONTENT, CONTENT_TYPE)

    async def test_range_request_returns_that_range(
        self, storage, http_client, public_name, store_content
    ):
        await store_content(public_name)

        response = await http_client.get(
            storage.get_public_url(public_name), headers={"Range": "bytes=2-4"}
        )

        assert (response.status_code, response.content) == (206, b"234")

    async def test_private_object_is_served_at_a_signed_url(
        self, storage, http_client, private_name, store_content
    ):
        await store_content(private_name)

        response = await http_client.get(storage.sign_download_url(private_name, lifetime=LIFETIME))

        assert response.content == CONTENT

    async def test_private_object_is_refused_without_a_signature(
        self, storage, http_client, private_name, store_content
    ):
        await store_content(private_name)
        url = storage.sign_download_url(private_name, lifetime=LIFETIME)

        response = await http_client.get(url.partition("?")[0])

        assert response.status_code == 403

    async def test_private_object_is_refused_at_an_expired_url(
        self, storage, http_client, private_name, store_content
    ):
        await store_content(private_name)
        url = storage.sign_download_url(private_name, lifetime=SHORT_LIFETIME)
        await asyncio.sleep(SHORT_LIFETIME.total_seconds() + 0.2)

        assert (await http_client.get(url)).status_code == 403

    async def test_copy_has_the_content_and_type_of_its_source(
        self, storage, http_client, public_name, private_name, store_content
    ):
        await store_content(public_name)

        await storage.copy_object(public_name, private_name)

        response = await http_client.get(storage.sign_download_url(private_name, lifetime=LIFETIME))
        assert (response.content, response.headers["Content-Type"]) == (CONTENT, CONTENT_TYPE)

    async def test_copying_a_missing_object_raises(self, storage, public_name, private_name):
        with pytest.raises(MissingObjectError):
            await storage.copy_object(public_name, private_name)

    async def test_deleted_object_is_not_served(
        self, storage, http_client, public_name, store_content
    ):
        await store_content(public_name)

        await storage.delete_objects([public_name])

        assert (await http_client.get(storage.get_public_url(public_name))).status_code == 404

    async def test_deletion_continues_after_a_missing_object(
        self, storage, http_client, private_name, public_name, store_content
    ):
        await store_content(public_name)

        await storage.delete_objects([private_name, public_name])

        assert (await http_client.get(storage.get_public_url(public_name))).status_code == 404

    async def test_downloading_a_missing_object_raises(self, storage, private_name, tmp_path):
        with pytest.raises(MissingObjectError):
            await storage.download_file(private_name, tmp_path / "copy")
