from collections import Counter

import pytest
from pydantic import ValidationError

from lintel.ai.catalog.index import load_index
from lintel.ai.catalog.language import LANGUAGE
from lintel.ai.catalog.models import Repair
from lintel.ai.schemas import Trade


@pytest.fixture
def repairs():
    return [entry.repair for entry in load_index().entries]


def test_catalog_has_at_least_400_repairs(repairs):
    assert len(repairs) >= 400


def test_every_trade_has_a_catalog():
    assert set(load_index().catalogs) == set(Trade)


def test_titles_are_unique(repairs):
    title_counts = Counter(repair.title for repair in repairs)

    assert [title for title, count in title_counts.items() if count > 1] == []


def test_every_repair_has_a_phrase_or_a_component(repairs):
    assert [repair.title for repair in repairs if not repair.phrases | repair.components] == []


def test_components_and_defects_are_given_together(repairs):
    titles = [repair.title for repair in repairs if bool(repair.components) != bool(repair.defects)]

    assert titles == []


def test_no_component_is_its_own_defect(repairs):
    assert [repair.title for repair in repairs if repair.components & repair.defects] == []


def test_no_professional_shares_a_stem_with_a_term_of_a_repair():
    index = load_index()

    assert index.trades_by_professional.keys() & index.specificity.keys() == set()


def test_no_term_consists_only_of_filler_words():
    assert "" not in load_index().specificity


def test_units_in_use_are_the_units_with_plural_nouns(repairs):
    assert {repair.unit for repair in repairs if repair.unit} == set(LANGUAGE.units)


def test_repair_without_an_assumption_or_a_unit_is_invalid():
    with pytest.raises(ValidationError, match="exactly one of assumption and unit"):
        Repair(title="Leak", priority="minor", explanation="It leaks.", cost_low=1, cost_high=2)
