from lintel.ai.catalog import match_repair


def test_defect_without_known_terms_matches_by_examples():
    match = match_repair("Shiny black tar glazes the flue.", is_known_defect=True)

    assert (match.title, match.priority) == ("Creosote in the flue", "safety")


def test_match_by_examples_starts_with_a_caveat():
    match = match_repair("Shiny black tar glazes the flue.", is_known_defect=True)

    assert match.explanation.startswith("This is Lintel's closest match")


def test_examples_are_ignored_unless_the_text_is_a_known_defect():
    assert not match_repair("Shiny black tar glazes the flue.").is_specific


def test_close_resemblance_to_a_hazard_overrides_a_lesser_match():
    match = match_repair(
        "The only window in the child's room is painted shut.", is_known_defect=True
    )

    assert match.title == "Window can't be used for escape"


def test_faint_resemblance_to_a_hazard_raises_only_the_priority():
    text = "Stringers barely bear on the landing and are pulling free."

    match = match_repair(text, is_known_defect=True)

    assert (match.title, match.priority) == ("Carpentry repair", "safety")


def test_one_shared_word_is_no_resemblance():
    assert match_repair("It is jagged.", is_known_defect=True).priority == "minor"
