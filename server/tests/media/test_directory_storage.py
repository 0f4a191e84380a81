import pytest

from tests.integration.storage_contract import StorageContract


class TestDirectoryMediaStorage(StorageContract):
    @pytest.fixture
    def storage(self, adapters):
        return adapters.storage

    @pytest.fixture
    def http_client(self, guest_client):
        return guest_client
