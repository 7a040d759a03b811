from datetime import date

import openpyxl
import pytest

from putlog.imports import service, tables
from putlog.imports.dates import parse_date
from putlog.imports.importer import Importer
from tests.support.site import create_id

SCAFFOLD_HEADER = "Name,Latitude,Longitude,Height (m),Length (m),Width (m)"
SCAFFOLDS = f"{SCAFFOLD_HEADER}\nCafé tower,-27.4,153.15,6.5,4,2\n"
TAG_HEADER = "Code,Scaffold,Colour,Expires,Entry point"


@pytest.mark.parametrize(
    "text",
    [
        SCAFFOLDS,
        f"\ufeff{SCAFFOLDS}".replace("\n", "\r\n"),
        SCAFFOLDS.replace(",", "\t"),
        SCAFFOLDS.replace(",", ";").replace(".", ","),
        f"Scaffold register, January\n\n{SCAFFOLDS}\n,,,,,\nTotal,,,6.5,4,2\n",
        " WIDTH ,height_m,Notes,lng,LAT,length,name\n2,6.5,x,153.15,-27.4,4, Café tower \n",
    ],
    ids=[
        "clean",
        "bom-crlf",
        "tabs",
        "decimal-commas",
        "title-empty-and-total-rows",
        "other-headers",
    ],
)
async def test_csv_variant_gives_the_clean_result(import_text, crew, text):
    await import_text("scaffolds", text)

    (scaffold,) = await crew.list_records("scaffolds")
    assert (scaffold["name"], scaffold["lat"], scaffold["heightM"]) == ("Café tower", -27.4, 6.5)


async def test_xlsx_keeps_the_leading_zeros_of_a_number_format(run_in_project, crew, tmp_path):
    workbook = openpyxl.Workbook()
    workbook.active.append(["Employee number", "Name"])
    workbook.active.append([9117, "Nadia Rahman"])
    workbook.active["A2"].number_format = "000000"
    workbook.save(tmp_path / "people.xlsx")

    await run_in_project("import", "people", tmp_path / "people.xlsx")

    assert "009117" in [person["employeeNumber"] for person in await crew.list_records("people")]


@pytest.mark.parametrize(
    "text",
    [
        "2027-04-13",
        "13/04/2027",
        "4/13/27",
        "13.04.2027",
        "13-Apr-27",
        "Tue, April 13th, 2027",
        "2027-04-13 00:00:00",
    ],
)
def test_date_spelling_is_read(text):
    assert parse_date(text) == date(2027, 4, 13)


@pytest.mark.parametrize(
    ("kind", "text", "expected_error"),
    [
        (
            "work-packs",
            "WP,Scope,Date\n1,A,03/04/2027",
            "row 2, column 'planned date': '03/04/2027' could be",
        ),
        (
            "scaffolds",
            f"{SCAFFOLD_HEADER}\nA,153.15,-27.4,6,4,2",
            "latitude and longitude are swapped",
        ),
        ("scaffolds", f"{SCAFFOLD_HEADER}\nA,-27.4,153.15,6,5,4,2", "row 2: it has more cells"),
        (
            "work-packs",
            "WP,Scope\n62,A\nWP-00062,B",
            "row 3, column 'work pack': 'WP-00062' repeats row 2",
        ),
        ("work-packs", 'WP,Scope\n1,"A\n2,B\n', "is not valid CSV"),
        ("tags", f"{TAG_HEADER}\nT-1,Absent,green,2020-01-01,", "import scaffolds first"),
        ("people", "Name\nNadia", "has the columns 'employee number'"),
    ],
)
async def test_invalid_file_names_the_cause(import_text, kind, text, expected_error):
    assert expected_error in (await import_text(kind, text)).error


async def test_date_order_settles_an_ambiguous_date(import_text, crew):
    await import_text("work-packs", "WP,Scope,Date\n1,A,03/04/2027", "--date-order", "dmy")

    assert (await crew.list_records("work-packs"))[0]["plannedDate"] == "2027-04-03"


async def test_text_that_is_not_utf8_asks_for_the_encoding(import_text):
    result = await import_text("scaffolds", SCAFFOLDS, encoding="cp1252")

    assert result.error.startswith("row 2, column 1: the text is not UTF-8")


async def test_encoding_option_reads_other_text(import_text, crew):
    await import_text("scaffolds", SCAFFOLDS, "--encoding", "cp1252", encoding="cp1252")

    assert (await crew.list_records("scaffolds"))[0]["name"] == "Café tower"


async def test_all_errors_are_listed_and_nothing_is_written(import_text, crew):
    result = await import_text("work-packs", "WP,Scope\n1,Valid\nx,A\n3,")

    assert [line[:5] for line in result.error.splitlines()] == ["row 3", "row 4", "Error"]
    assert await crew.list_records("work-packs") == []


async def test_dry_run_counts_and_writes_nothing(import_text, crew):
    result = await import_text("scaffolds", SCAFFOLDS, "--dry-run")

    assert "1 created" in result.output
    assert await crew.list_records("scaffolds") == []


async def test_second_import_updates_and_adds_no_duplicate(import_text):
    await import_text("work-packs", "WP,Scope\n1,A\n2,B")

    result = await import_text("work-packs", "WP,Scope\n1,A\n2,Changed")

    assert "0 created, 1 updated, 1 unchanged" in result.output


async def test_second_import_completes_an_interrupted_one(import_text, monkeypatch):
    text = "WP,Scope\n1,A\n2,B"
    save_batch = Importer.save_batch

    async def fail_second_batch(importer, writer, rows, counts):
        if counts.created:
            raise OSError("interrupted")
        await save_batch(importer, writer, rows, counts)

    with monkeypatch.context() as patch:
        patch.setattr(service, "BATCH_SIZE", 1)
        patch.setattr(Importer, "save_batch", fail_second_batch)
        await import_text("work-packs", text)

    assert "1 created, 0 updated, 1 unchanged" in (await import_text("work-packs", text)).output


async def test_dropped_leading_zeros_match_the_same_person(import_text):
    number = f"7{create_id()}"
    await import_text("people", f"Employee number,Name\n00{number},Nadia")

    result = await import_text("people", f"Employee number,Name\n{number},Nadia")

    assert "0 created" in result.output


async def test_import_keeps_an_existing_tag_colour_and_expiry(import_text, crew):
    await import_text("scaffolds", SCAFFOLDS)
    await import_text("tags", f"{TAG_HEADER}\nT-1,Café tower,red,2020-01-01,North")

    await import_text("tags", f"{TAG_HEADER}\nt-1,Café tower,green,2021-01-01,South")

    (tag,) = await crew.list_records("tags")
    assert (tag["colour"], tag["expiresAt"], tag["entryPoint"]) == ("red", "2020-01-01", "South")


async def test_tag_cannot_expire_after_the_inspection_interval(import_text):
    await import_text("scaffolds", SCAFFOLDS)

    result = await import_text("tags", f"{TAG_HEADER}\nT-1,Café tower,green,2099-01-01,")

    assert "the expiry of an inspection done today" in result.error


async def test_quantity_is_the_opening_stock_only(import_text, crew):
    await import_text("inventory", 'Name,Size,Quantity\nLedger,5 ft,"1,250"')

    await import_text("inventory", "Name,Size,Quantity\nLedger,5 ft,9")

    assert (await crew.list_records("inventory-items"))[0]["qtyOnHand"] == 1250


async def test_file_over_the_row_limit_is_refused(import_text):
    result = await import_text("work-packs", "WP,Scope\n" + "1,A\n" * (tables.MAX_ROW_COUNT + 1))

    assert "more than 100,000 rows" in result.error
