import pytest

from fanchant.adapters.storage import S3MediaStorage
from tests.integration.storage_contract import StorageContract


class TestS3MediaStorage(StorageContract):
    @pytest.fixture
    def storage(self, production_settings):
        return S3MediaStorage(production_settings)
