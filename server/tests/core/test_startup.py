import pytest

from fanchant.database import require_reachable_database
from fanchant.settings import CommandSettings, ProductionSettings, load_settings


def test_missing_secret_is_named(monkeypatch):
    monkeypatch.delenv("SESSION_SECRET", raising=False)

    with pytest.raises(SystemExit, match="SESSION_SECRET"):
        load_settings(ProductionSettings)


def test_allowed_hosts_are_comma_separated(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///fanchant")
    monkeypatch.setenv("SOURCE_ALLOWED_HOSTS", "a.example, b.example")

    assert load_settings(CommandSettings).source_allowed_hosts == ["a.example", "b.example"]


def test_unreachable_database_exits_with_one_line_naming_the_setting(tmp_path):
    with pytest.raises(SystemExit, match=r"\A[^\n]*DATABASE_URL[^\n]*\Z"):
        require_reachable_database(f"postgresql:///fanchant?host={tmp_path}")
