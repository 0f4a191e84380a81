import tomllib
from importlib.resources import files
from typing import Any


def read_text_file(file_name: str) -> str:
    return files("fanchant.catalog").joinpath(file_name).read_text(encoding="utf-8")


def read_toml_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads(read_text_file(file_name))
