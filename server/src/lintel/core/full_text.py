"""Generated `tsvector` columns for the tables that `lintel.search` queries."""

from sqlalchemy import Computed, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

# Combining accents and apostrophes, as a pattern that both PostgreSQL and Python read.
IGNORED_CHARACTER_PATTERN = r"[\u0300-\u036f\u0027\u2019]"
# Letters that Unicode normalization does not decompose.
REPLACEMENT_BY_LETTER = {"æ": "ae", "đ": "d", "ł": "l", "ø": "o", "œ": "oe", "ß": "ss"}
# PostgreSQL refuses a tsvector over 1 MB, which would fail the row's INSERT.
MAX_INDEXED_LENGTH = 50_000


def map_search_vector(title_column: str, *other_columns: str) -> Mapped[str]:
    """Map a column that holds the words of the named ones. Those of `title_column` rank higher."""
    vectors = [f"setweight({_build_vector_sql(title_column)}, 'A')"]
    vectors.extend(_build_vector_sql(column) for column in other_columns)
    return mapped_column(TSVECTOR, Computed(" || ".join(vectors), persisted=True), deferred=True)


def create_search_index(table_name: str) -> Index:
    return Index(f"ix_{table_name}_search_vector", "search_vector", postgresql_using="gin")


def _build_vector_sql(column: str) -> str:
    decomposed = f"lower(normalize(coalesce({column}, ''), NFKD))"
    unaccented = f"regexp_replace({decomposed}, '{IGNORED_CHARACTER_PATTERN}', '', 'g')"
    for letter, replacement in REPLACEMENT_BY_LETTER.items():
        unaccented = f"replace({unaccented}, '{letter}', '{replacement}')"
    # PostgreSQL's parser would otherwise read `roof_quote.pdf` and `hot/cold` as single tokens.
    words = rf"regexp_replace({unaccented}, '[\W_]+', ' ', 'g')"
    return f"to_tsvector('simple', left({words}, {MAX_INDEXED_LENGTH}))"
