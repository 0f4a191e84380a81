import dataclasses

import pytest

from tests.ingestion.feeds import MockNetwork


@pytest.fixture
def network():
    return MockNetwork()


@pytest.fixture
def adapters(adapters, network):
    return dataclasses.replace(adapters, source_fetcher=network.create_fetcher())
