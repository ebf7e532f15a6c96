import pytest

from lintel.valuation.index_file import IndexFileError, IndexRecord, read_index_file

HEADER = "hpi_type,hpi_flavor,frequency,level,place_name,place_id,yr,period,index_nsa,index_sa\n"
TEXAS_ROW = "traditional,all-transactions,quarterly,State,Texas,TX,2019,2,1200.50,\n"
NATIONAL_ROW = "traditional,all-transactions,quarterly,USA or Census Division,US,USA,2019,2,400,\n"
FILE_TEXT = HEADER + TEXAS_ROW + NATIONAL_ROW
RECORDS = [IndexRecord("TX", 2019, 2, 1200.5), IndexRecord("USA", 2019, 2, 400)]


@pytest.fixture
def read_text(tmp_path):
    def read_text(text, encoding="utf-8"):
        path = tmp_path / "hpi_master.csv"
        path.write_bytes(text.encode(encoding))
        return read_index_file(path)

    return read_text


def test_state_and_national_rows_are_read(read_text):
    assert read_text(FILE_TEXT) == RECORDS


@pytest.mark.parametrize(
    "row",
    [
        "traditional,purchase-only,quarterly,State,Texas,TX,2019,2,111,\n",
        "non-metro,all-transactions,quarterly,State,Texas,TX,2019,2,111,\n",
        "traditional,all-transactions,monthly,State,Texas,TX,2019,2,111,\n",
        'traditional,all-transactions,quarterly,MSA,"Waco, TX",47380,2019,2,,\n',
    ],
)
def test_other_series_are_ignored(read_text, row):
    assert read_text(FILE_TEXT + row) == RECORDS


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("\ufeff" + FILE_TEXT.replace("\n", "\r\n"), id="BOM and CRLF"),
        pytest.param(FILE_TEXT.replace(",", ";").replace(".", ","), id="decimal commas"),
        pytest.param(FILE_TEXT.replace(",", "\t"), id="tabs"),
        pytest.param(FILE_TEXT.replace("1200.50", '"1,200.50"'), id="thousands separator"),
        pytest.param(f"House prices,,,\n\n{FILE_TEXT},,,,\n", id="title and empty rows"),
    ],
)
def test_file_saved_by_a_spreadsheet_gives_the_same_records(read_text, text):
    assert read_text(text) == RECORDS


def test_place_name_in_a_legacy_encoding_is_harmless(read_text):
    assert read_text(FILE_TEXT.replace("Texas", "Téxas"), encoding="cp1252") == RECORDS


def test_utf16_file_is_refused_with_the_expected_format(read_text):
    with pytest.raises(IndexFileError, match="saved as CSV UTF-8"):
        read_text(FILE_TEXT, encoding="utf-16")


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "No header with the columns"),
        (HEADER, "No state or national row is traditional, all-transactions, quarterly"),
        (FILE_TEXT.replace("index_nsa", "index"), "Line 1: header lacks index_nsa"),
        (FILE_TEXT.replace("1200.50", "#REF!"), "Line 2: index_nsa='#REF!' is not a positive"),
        (FILE_TEXT.replace("1200.50", "0"), "Line 2: index_nsa='0' is not a positive"),
        (FILE_TEXT.replace("1200.50", "1.200"), "Line 2: index_nsa='1.200' is not a positive"),
        (FILE_TEXT.replace("2019,2", "2019,5"), "Line 2: period='5' is not a quarter"),
        (FILE_TEXT + "traditional,all-trans", "Line 4: expected 10 columns, found 2"),
        (FILE_TEXT + TEXAS_ROW.replace("1200", "900"), "Line 4: TX 2019 Q2 appears earlier"),
        (FILE_TEXT + TEXAS_ROW.replace("2019", "2020"), "The row for USA 2020 Q2 is missing"),
    ],
)
def test_error_names_the_cause(read_text, text, expected_message):
    with pytest.raises(IndexFileError, match=expected_message):
        read_text(text)
