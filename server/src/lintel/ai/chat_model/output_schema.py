"""Converts a Pydantic model to the subset of JSON Schema that all model servers support."""

from typing import Any

from pydantic import BaseModel

JsonSchema = dict[str, Any]


def build_output_schema(output_type: type[BaseModel]) -> JsonSchema:
    """Return a schema with no references or bounds, in which every property is required.

    Pydantic enforces the omitted bounds when it validates the output.
    """
    schema = output_type.model_json_schema()
    return _flatten_schema(schema, definitions=schema.get("$defs", {}))


def _flatten_schema(schema: JsonSchema, definitions: dict[str, JsonSchema]) -> JsonSchema:
    if "$ref" in schema:
        schema = definitions[schema["$ref"].removeprefix("#/$defs/")]
    if "anyOf" in schema:
        return {"anyOf": [_flatten_schema(option, definitions) for option in schema["anyOf"]]}
    if schema["type"] == "array":
        return {"type": "array", "items": _flatten_schema(schema["items"], definitions)}
    if schema["type"] == "object":
        properties = {
            name: _flatten_schema(property_schema, definitions)
            for name, property_schema in schema["properties"].items()
        }
        return {
            "type": "object",
            "properties": properties,
            "required": list(properties),
            "additionalProperties": False,
        }
    return {keyword: schema[keyword] for keyword in ("type", "enum") if keyword in schema}
