"""Prints the OpenAPI document: `python -m curbsight.openapi > openapi.json`."""

import json
from typing import Any

from pydantic.json_schema import models_json_schema

from curbsight.api import create_routed_app
from curbsight.scans.schemas import ProgressEvent, ProgressReady


def build_openapi_document() -> dict[str, Any]:
    document = create_routed_app().openapi()
    # OpenAPI cannot describe a WebSocket route, but clients can generate its message types.
    _, message_schemas = models_json_schema(
        [(ProgressReady, "serialization"), (ProgressEvent, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"] |= message_schemas["$defs"]
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
