from collections.abc import Iterable
from typing import Any

from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from fanchant.api.schemas import ApiInput


def get_schema_mode(model: type[BaseModel]) -> JsonSchemaMode:
    return "validation" if issubclass(model, ApiInput) else "serialization"


def add_components(document: dict[str, Any], models: Iterable[type[BaseModel]]) -> dict[str, Any]:
    """Add models that no route mentions, such as socket payloads, to an OpenAPI document."""
    _, schema = models_json_schema(
        [(model, get_schema_mode(model)) for model in models],
        ref_template="#/components/schemas/{model}",
    )
    schemas = schema["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
