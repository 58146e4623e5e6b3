"""OpenAPI post-processing."""

from typing import Any

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fields": {"type": "object", "additionalProperties": {}},
    },
    "required": ["code", "message", "fields"],
}
ERROR_RESPONSE = {
    "description": "A refusal or a failure, identified by its code.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
}


def add_error_responses(result: dict[str, Any], **_: Any) -> dict[str, Any]:
    """Declare the error format as the default response of every operation."""
    components = result["components"]
    components.setdefault("schemas", {})["Error"] = ERROR_SCHEMA
    components["responses"] = {"Error": ERROR_RESPONSE}
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
    return result
