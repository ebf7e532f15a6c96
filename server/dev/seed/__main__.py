"""`python -m dev.seed API_URL` seeds a server that is already running."""

import typer

from dev.seed import seed_household

typer.run(seed_household)
