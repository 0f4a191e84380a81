"""The production adapters and processes, on redis-server and minio from PATH."""

import pytest

pytest.register_assert_rewrite("tests.integration.storage_contract")
