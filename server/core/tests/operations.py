"""Builds a valid request for each operation in openapi.yaml."""

import re
from dataclasses import dataclass

import yaml
from django.conf import settings

SPECIFICATION = yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)
DEFAULT_VALUES_BY_TYPE = {"string": "text", "integer": 1, "boolean": True, "object": {}}
# The smallest list that a poll accepts.
ITEM_COUNT = 2


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def definition(self):
        return SPECIFICATION["paths"][self.path][self.method]

    @property
    def query_schemas(self):
        parameters = self.definition.get("parameters", [])
        return {item["name"]: item["schema"] for item in parameters if item["in"] == "query"}

    @property
    def json_schema(self):
        content = self.definition.get("requestBody", {}).get("content", {})
        return content.get("application/json", {}).get("schema")

    def build_path(self, values):
        return re.sub(r"\{(\w+)\}", lambda match: str(values[match[1]]), self.path)

    def build_query(self, values):
        schemas = self.query_schemas.items()
        return {
            name: build_value(name, schema, values) for name, schema in schemas if name != "cursor"
        }

    def build_body(self, values):
        return build_value(None, self.json_schema, values)


OPERATIONS = [
    Operation(method, path) for path, items in SPECIFICATION["paths"].items() for method in items
]


def build_value(name, schema, values):
    """Returns `values[name]`, or else a value of `schema` with every optional property."""
    if name in values:
        return values[name]
    if "$ref" in schema:
        schema = SPECIFICATION["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if "allOf" in schema:
        return build_value(name, schema["allOf"][0], values)
    if "enum" in schema:
        return schema["enum"][0]
    if "properties" in schema:
        return {key: build_value(key, item, values) for key, item in schema["properties"].items()}
    if schema["type"] == "array":
        return [build_value(None, schema["items"], values) for _ in range(ITEM_COUNT)]
    return DEFAULT_VALUES_BY_TYPE[schema["type"]]
