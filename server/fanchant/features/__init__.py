"""One package per feature. A feature takes part in the server through these modules:

routes.py         router            public HTTP routes
editor_routes.py  router            routes under /editor, for the role editor only
sockets.py        HANDLERS          client events
                  PAYLOAD_MODELS    socket payloads for the OpenAPI file
tasks.py          PERIODIC_JOBS     Celery tasks
commands.py       app               operator commands
purge.py          purge_user_rows   erases a deleted account's rows
"""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import module_name from each feature that has it, in alphabetical order."""
    names = [
        f"{__name__}.{feature.name}.{module_name}" for feature in pkgutil.iter_modules(__path__)
    ]
    return [import_module(name) for name in names if find_spec(name)]
