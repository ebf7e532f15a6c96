from lintel.ai.chat_model.repeats import merge_repeats
from tests.ai.chat_model.reports import build_page, change_draft
from tests.fakes import FAUCET_DRAFT

PAGES = [build_page(1, FAUCET_DRAFT.evidence_quote)]


def test_partial_quote_with_a_similar_title_is_merged():
    summary = change_draft(FAUCET_DRAFT, title="Faucet leak", evidence_quote="kitchen faucet drips")

    assert merge_repeats([summary, FAUCET_DRAFT], PAGES) == [FAUCET_DRAFT]


def test_merged_finding_has_the_higher_priority():
    [draft] = merge_repeats([FAUCET_DRAFT, change_draft(FAUCET_DRAFT, priority="major")], PAGES)

    assert draft.priority == "major"


def test_verbatim_quote_is_kept_over_an_invented_one():
    invented = change_draft(
        FAUCET_DRAFT, evidence_quote="Water pours from this faucet all day long."
    )

    assert merge_repeats([invented, FAUCET_DRAFT], PAGES) == [FAUCET_DRAFT]


def test_same_defect_in_another_location_is_kept():
    drafts = [FAUCET_DRAFT, change_draft(FAUCET_DRAFT, location="Laundry")]

    assert merge_repeats(drafts, PAGES) == drafts


def test_two_defects_in_one_sentence_are_kept():
    drafts = [FAUCET_DRAFT, change_draft(FAUCET_DRAFT, title="Corroded spout")]

    assert merge_repeats(drafts, PAGES) == drafts
