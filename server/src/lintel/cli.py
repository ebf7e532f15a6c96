"""The `lintel` command."""

import json
from pathlib import Path

import typer

from lintel.main import app as api
from lintel.valuation.commands import import_price_index

app = typer.Typer(help="Lintel's maintenance commands.", no_args_is_help=True, add_completion=False)
app.command()(import_price_index)


@app.command()
def export_openapi(file: Path) -> None:
    """Write the API's OpenAPI description to FILE."""
    file.write_text(json.dumps(api.openapi(), indent=2) + "\n", encoding="utf-8")
