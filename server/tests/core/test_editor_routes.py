import re
from typing import get_type_hints
from uuid import uuid4

from fanchant.features import import_feature_modules
from fanchant.features.audit.recorder import AuditRecorder


async def test_every_editor_route_rejects_fans(api, fan_client):
    status_codes = {}

    for path, operations in api.openapi()["paths"].items():
        for method in operations if path.startswith("/editor/") else []:
            url = re.sub(r"\{\w+\}", uuid4().hex, path)
            status_codes[method, path] = (
                await fan_client.request(method, url, json={})
            ).status_code

    assert set(status_codes.values()) == {403}, status_codes


def test_every_editor_write_takes_the_audit_recorder():
    unaudited_names = [
        route.name
        for module in import_feature_modules("editor_routes")
        for route in module.router.routes
        if route.methods != {"GET"}
        and AuditRecorder not in get_type_hints(route.endpoint, include_extras=True).values()
    ]

    assert unaudited_names == []
