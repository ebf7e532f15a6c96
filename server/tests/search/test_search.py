import pytest

from lintel.documents.page_text import store_document_pages


async def search_records(client, query):
    response = await client.get("/search", params={"query": query})
    return response.raise_for_status().json()


async def search_titles(client, query):
    return [result["title"] for result in await search_records(client, query)]


@pytest.fixture
def create_indexed_document(factory, home, context):
    async def create_indexed_document(name, *page_texts, home=home):
        document = await factory.create_document(home, name=name)
        async with context.database.begin() as session:
            await store_document_pages(session, document_id=document.id, page_texts=page_texts)

    return create_indexed_document


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Plumbing repair", "plumbin"),
        ("Plumbing repair", "  REPAIR   plu "),
        ("Façade painting", "facade"),
        ("Facade painting", "FAÇADE"),
        ("JØTUL stove", "jotul"),
        ("Jotul stove", "Jøtul"),
        ("Łódź tile", "lodz"),
        ("Weiß paint", "weiss"),
        ("Weiss paint", "weiß"),
        ("Gutter cleaning", "gutters"),
        ("Lowe\u2019s order", "lowe's"),
        ("Lowe's order", "lowes"),
        ("Reversed hot/cold supply", "cold"),
        ("roof_quote_2024.pdf", "quote 2024"),
        ("Model XR-14E5B", "xr-14e5b"),
        ("<b>Deck</b>", "deck"),
        ("The deck", "the"),
        ("Ремонт крыши", "ремонт"),
    ],
)
async def test_query_matches_title(client, factory, home, title, query):
    await factory.create_project(home, title=title)

    assert await search_titles(client, query) == [title]


async def test_every_word_must_match(client, factory, home):
    await factory.create_project(home, title="Roof", notes="Leak above the garage")
    await factory.create_project(home, title="Roof vent")

    assert await search_titles(client, "roof leak") == ["Roof"]


@pytest.mark.parametrize("query", ["", " ", "!", "' OR 1=1 --", "a:* | !(b", "\\", "\0", "%", "🏠"])
@pytest.mark.usefixtures("project")
async def test_query_syntax_is_not_interpreted(client, query):
    assert await search_records(client, query) == []


async def test_query_over_200_characters_is_refused(client):
    assert (await client.get("/search", params={"query": "x" * 201})).status_code == 422


async def test_expense_result_links_to_its_project(client, factory, project):
    expense = await factory.create_expense(project, vendor="Acme", description="Ridge shingles")

    assert await search_records(client, "shingle") == [
        {
            "kind": "expense",
            "id": str(expense.id),
            "homeId": str(project.home_id),
            "projectId": str(project.id),
            "title": "Acme",
            "snippet": [
                {"text": "Ridge ", "isMatch": False},
                {"text": "shingles", "isMatch": True},
            ],
            "page": None,
        }
    ]


async def test_finding_result_has_its_evidence_page(client, factory, report):
    await factory.create_finding(report, evidence_quote="The flue is cracked.", evidence_page=7)

    [result] = await search_records(client, "flue")

    assert (result["kind"], result["page"]) == ("finding", 7)


async def test_document_appears_once_with_first_matching_page(client, create_indexed_document):
    await create_indexed_document("Filter manual", "Contents", "Filter sizes", "Filter care")

    [result] = await search_records(client, "filter")

    assert result["page"] == 2
    assert [segment["text"] for segment in result["snippet"]] == ["Filter", " sizes"]


async def test_document_without_text_is_found_by_name(client, factory, home):
    await factory.create_document(home, name="Furnace warranty")

    [result] = await search_records(client, "furnace")

    assert (result["title"], result["page"], result["snippet"]) == ("Furnace warranty", None, [])


async def test_title_match_ranks_above_newer_notes_match(client, factory, home):
    await factory.create_project(home, title="Fence")
    await factory.create_project(home, title="Yard", notes="Along the fence")

    assert await search_titles(client, "fence") == ["Fence", "Yard"]


async def test_name_match_ranks_above_newer_page_match(client, create_indexed_document):
    await create_indexed_document("Fence quote", "Total")
    await create_indexed_document("Survey", "Along the fence")

    assert await search_titles(client, "fence") == ["Fence quote", "Survey"]


async def test_page_text_is_found_in_every_home(client, factory, user, create_indexed_document):
    await create_indexed_document("House survey", "Along the fence")
    await create_indexed_document("Cabin survey", "No fence", home=await factory.create_home(user))

    assert await search_titles(client, "fence") == ["Cabin survey", "House survey"]


async def test_edit_is_searchable_at_once(client, project):
    await client.patch(f"/projects/{project.id}", json={"title": "Skylight"})

    assert await search_titles(client, "skylight") == ["Skylight"]


async def test_each_kind_is_limited_to_25_results(client, factory, home, project):
    for _ in range(26):
        await factory.create_expense(project, vendor="Acme")
    await factory.create_document(home, name="Acme invoice")

    results = await search_records(client, "acme")

    assert [result["kind"] for result in results] == ["expense"] * 25 + ["document"]


async def test_page_with_more_words_than_a_tsvector_holds_is_indexed(
    client, create_indexed_document
):
    await create_indexed_document("Parts", " ".join(f"part{index}" for index in range(150_000)))

    assert await search_titles(client, "part7") == ["Parts"]


async def test_only_owner_finds_rows(
    client, other_client, factory, home, report, create_indexed_document
):
    project = await factory.create_project(home, title="Radon")
    await factory.create_expense(project, vendor="Radon")
    await factory.create_finding(report, title="Radon")
    await create_indexed_document("Radon", "Radon")

    assert len(await search_records(client, "radon")) == 4
    assert await search_records(other_client, "radon") == []
