"""Prints the OpenAPI document: python -m dev.export_openapi"""

import json
import tempfile
from pathlib import Path

from dev.adapters import create_dev_adapters
from dev.settings import DevSettings
from fanchant.application import create_app

if __name__ == "__main__":
    with tempfile.TemporaryDirectory() as media_directory:
        settings = DevSettings()
        app = create_app(settings, create_dev_adapters(settings, Path(media_directory)))
        print(json.dumps(app.openapi(), indent=2))
