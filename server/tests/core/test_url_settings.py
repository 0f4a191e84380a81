import pytest

from dev.settings import DevSettings
from fanchant.settings import load_settings


def test_trailing_slash_is_dropped(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://api.fanchant.example/")

    assert load_settings(DevSettings).public_url == "https://api.fanchant.example"


def test_url_without_a_scheme_is_named(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "api.fanchant.example")

    with pytest.raises(SystemExit, match="PUBLIC_URL"):
        load_settings(DevSettings)
