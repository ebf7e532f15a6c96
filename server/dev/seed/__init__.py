"""Fills a development server with a sample household, through its HTTP API."""

from dev.seed.account import seed_household

__all__ = ["seed_household"]
