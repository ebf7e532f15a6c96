from lintel.extraction.reading_order import sort_lines
from tests.extraction.builders import create_line


def sort_texts(*lines):
    return [line.text for line in sort_lines(lines)]


def test_footer_that_is_drawn_first_comes_last():
    texts = sort_texts(create_line("Footer", top=750), create_line("Heading", top=100))

    assert texts == ["Heading", "Footer"]


def test_item_number_that_is_drawn_later_joins_its_line():
    texts = sort_texts(
        create_line("The rail is loose", left=90, top=100),
        create_line("at the top step.", left=90, top=112),
        create_line("12.", left=72, top=100),
    )

    assert texts == ["12. The rail is loose", "at the top step."]


def test_columns_of_prose_are_not_interleaved():
    texts = sort_texts(
        create_line("The rail is loose at the", top=100),
        create_line("top step.", top=112),
        create_line("The vent is blocked by a", left=320, top=100),
        create_line("nest.", left=320, top=112),
    )

    assert texts == ["The rail is loose at the", "top step.", "The vent is blocked by a", "nest."]


def test_form_that_is_drawn_by_column_is_read_by_row():
    texts = sort_texts(
        create_line("Fuel:", top=100),
        create_line("Capacity:", top=112),
        create_line("Gas", left=200, top=100),
        create_line("40 gallons", left=200, top=112),
    )

    assert texts == ["Fuel:", "Gas", "Capacity:", "40 gallons"]


def test_wrapped_label_precedes_its_whole_paragraph():
    texts = sort_texts(
        create_line("The pipe ends above", left=200, top=100),
        create_line("the floor.", left=200, top=112),
        create_line("Relief", top=100),
        create_line("valve:", top=112),
    )

    assert texts == ["Relief", "valve:", "The pipe ends above", "the floor."]
