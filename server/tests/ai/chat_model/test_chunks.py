from lintel.ai.chat_model.chunks import ChunkLine, create_chunks
from tests.ai.chat_model.reports import build_page


def test_short_pages_share_a_chunk():
    chunks = create_chunks([build_page(1, "Roof"), build_page(2, "Attic")])

    assert list(chunks) == [[ChunkLine(1, "Roof"), ChunkLine(2, "Attic")]]


def test_chunk_starts_with_the_last_lines_of_the_previous_one():
    page = build_page(1, *(f"{index:099}" for index in range(50)))

    first_chunk, second_chunk = create_chunks([page])

    assert [int(line.text) for line in first_chunk] == list(range(45))
    assert [int(line.text) for line in second_chunk] == list(range(39, 50))


def test_line_longer_than_a_chunk_is_divided():
    chunks = create_chunks([build_page(1, "a" * 6000)])

    assert [sum(len(line.text) for line in chunk) for chunk in chunks] == [4200, 3600]
