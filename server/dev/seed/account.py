"""Creates the test login and its homes."""

import json
from http import HTTPStatus
from pathlib import Path

import httpx

from dev.seed.home_seeder import HomeSeeder
from dev.seed.household import load_homes

TEST_LOGIN = json.loads((Path(__file__).parents[1] / "login.json").read_bytes())
REQUEST_TIMEOUT_SECONDS = 60


def seed_household(api_url: str) -> None:
    """Do nothing if the test login exists. A worker must be running, to parse the report."""
    with httpx.Client(base_url=api_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False) as client:
        response = client.post("/auth/signup", json=TEST_LOGIN)
        if response.status_code == HTTPStatus.CONFLICT:
            return
        access_token = response.raise_for_status().json()["accessToken"]
        client.headers["Authorization"] = f"Bearer {access_token}"
        client.event_hooks["response"] = [httpx.Response.raise_for_status]
        try:
            for home in load_homes():
                HomeSeeder(client, home).seed_home()
        except BaseException:
            # A login left by an error or Ctrl-C would make the next run skip seeding.
            client.delete("/account")
            raise
