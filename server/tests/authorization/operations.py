"""Reads the API's operations from its OpenAPI description, and builds a valid request for each."""

import json
import re
from dataclasses import dataclass

from pydantic.alias_generators import to_snake

from lintel.main import app
from tests.factories import build_pdf

OPENAPI = app.openapi()

# A valid value for each required parameter that is not an id. A new one must be added here.
SAMPLE_VALUES = {
    "amount": 100,
    "costHigh": 200,
    "costLow": 100,
    "date": "2026-03-01",
    "file": ("quote.pdf", build_pdf("Quote")),
    "inspectionDate": "2026-06-01",
    "nickname": "Cabin",
    "priority": "minor",
    "query": "faucet",
    "text": "Build a deck",
    "title": "Repair",
    "trade": "Plumber",
    "type": "quote",
}


@dataclass(frozen=True)
class Parameter:
    location: str  # "path", "query", "header" or the media type of the body
    name: str
    schema: dict
    is_required: bool

    @property
    def is_id(self):
        has_id_name = re.search(r"(^|_)ids?$", to_snake(self.name))
        return self.location != "header" and (has_id_name or "uuid" in json.dumps(self.schema))


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def parameters(self):
        for entry in self.definition.get("parameters", []):
            yield Parameter(entry["in"], entry["name"], entry["schema"], entry["required"])
        for media_type, entry in self.definition.get("requestBody", {}).get("content", {}).items():
            # An optional body is the union of an object and null.
            body = entry["schema"].get("anyOf", [entry["schema"]])[0]
            for name, schema in body["properties"].items():
                yield Parameter(media_type, name, schema, name in body.get("required", []))

    @property
    def id_parameters(self):
        return [parameter for parameter in self.parameters if parameter.is_id]

    def get_value(self, parameter, ids):
        """Return a valid value. `ids` maps a resource name, such as "home", to a row's id."""
        if not parameter.is_id:
            return SAMPLE_VALUES[parameter.name]
        row_id = ids[self._get_resource_name(parameter)]
        return [row_id] if parameter.schema.get("type") == "array" else row_id

    def get_required_values(self, ids):
        return {
            parameter.name: self.get_value(parameter, ids)
            for parameter in self.parameters
            if parameter.is_required
        }

    async def send_request(self, client, values):
        form = self._select_values(values, "multipart/form-data")
        return await client.request(
            self.method,
            self.path.format(**values),
            params=self._select_values(values, "query"),
            json=self._select_values(values, "application/json"),
            files={"file": form.pop("file")} if form else None,
            data=form or None,
        )

    def _select_values(self, values, location):
        names = {parameter.name for parameter in self.parameters if parameter.location == location}
        return {name: value for name, value in values.items() if name in names}

    def _get_resource_name(self, parameter):
        if parameter.name != "id":
            return re.sub(r"_ids?$", "", to_snake(parameter.name))
        # The client-generated id of the row that the operation returns.
        responses = self.definition["responses"]
        schema = responses[min(responses)]["content"]["application/json"]["schema"]
        return to_snake(schema["title"]).removesuffix("_read")


def resolve_references(node):
    match node:
        case {"$ref": reference}:
            return resolve_references(OPENAPI["components"]["schemas"][reference.split("/")[-1]])
        case dict():
            return {key: resolve_references(value) for key, value in node.items()}
        case list():
            return [resolve_references(item) for item in node]
    return node


OPERATIONS = [
    Operation(method.upper(), path, resolve_references(definition))
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]
