import asyncio
from collections.abc import Sequence
from contextlib import aclosing
from pathlib import Path
from typing import Annotated

import typer

from lintel.core.database import Database
from lintel.core.settings import DatabaseSettings
from lintel.valuation.index_file import IndexFileError, IndexRecord, read_index_file
from lintel.valuation.price_index import replace_price_index


def import_price_index(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Replace the stored house price index with the one in FILE, FHFA's hpi_master.csv."""
    try:
        records = read_index_file(file)
    except IndexFileError as error:
        typer.echo(f"{file}: {error}. The stored index is unchanged.", err=True)
        raise typer.Exit(1) from error
    asyncio.run(_store_records(records))
    region_count = len({record.region_code for record in records})
    year, quarter = max((record.year, record.quarter) for record in records)
    typer.echo(
        f"Imported {len(records)} values for {region_count} regions, through {year} Q{quarter}"
    )


async def _store_records(records: Sequence[IndexRecord]) -> None:
    database = Database(DatabaseSettings().database_url, pool_size=1)
    async with aclosing(database), database.begin() as session:
        await replace_price_index(session, records=records)
