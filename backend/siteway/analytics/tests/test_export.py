import codecs
import csv
import io

import pytest

from siteway.analytics.export import escape_formula
from siteway.analytics.tests.helpers import create_pickup, create_scored_trip
from siteway.inspections.tests.factories import CampaignTargetFactory
from siteway.locations.tests.factories import HubFactory

PATH = "/api/v1/analytics/export"
DATE_RANGE = {"start_date": "2026-11-09", "end_date": "2026-11-10"}


def download_rows(client, **query):
    content = client.get(PATH, {**DATE_RANGE, **query}).getvalue()
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def test_export_has_totals_then_buckets_with_empty_cells_for_no_data(manager_client):
    for delay_s in [0, 0, 600]:
        create_pickup("2026-11-09 07:00", delay_s=delay_s)

    rows = download_rows(manager_client)

    assert [(row["Row"], row["From"], row["To"], row["Requests"], row["On-time pickup rate (%)"]) for row in rows] == [
        ("Total", "2026-11-09", "2026-11-10", "3", "66.7"),
        ("Previous period", "2026-11-07", "2026-11-08", "0", ""),
        ("Change", "", "", "", ""),
        ("Day", "2026-11-09", "2026-11-09", "3", "66.7"),
        ("Day", "2026-11-10", "2026-11-10", "0", ""),
    ]


def test_export_is_attachment_named_after_its_filters(manager_client):
    hub = HubFactory(name='North "Hub"\r\n/..')

    response = manager_client.get(PATH, {**DATE_RANGE, "hub_id": hub.id}, headers={"Accept": "text/csv"})

    expected_file_name = "siteway-analytics-north-hub-2026-11-09-to-2026-11-10.csv"
    assert response["Content-Type"] == "text/csv; charset=utf-8"
    assert response["Content-Disposition"] == f'attachment; filename="{expected_file_name}"'


def test_export_starts_with_byte_order_mark(manager_client):
    content = manager_client.get(PATH).getvalue()

    assert content.startswith(codecs.BOM_UTF8 + b"Row,Hub,From,To,")


def test_name_with_comma_quotes_and_accents_stays_one_cell(manager_client):
    hub = HubFactory(name='Côte "Nord", Quai-2')

    rows = download_rows(manager_client, hub_id=hub.id)

    assert rows[0]["Hub"] == 'Côte "Nord", Quai-2'


def test_hub_name_and_campaign_title_are_escaped(manager_client):
    hub = HubFactory(name="=1+1")
    CampaignTargetFactory(campaign__title="@SUM(A1)", vehicle__hub=hub)

    campaign_row = download_rows(manager_client, hub_id=hub.id)[-1]

    assert (campaign_row["Hub"], campaign_row["Campaign"]) == ("'=1+1", "'@SUM(A1)")


def test_negative_change_stays_number(manager_client):
    create_scored_trip("2026-11-08 07:00", score=94)
    create_scored_trip("2026-11-09 07:00", score=90)

    [change_row] = [row for row in download_rows(manager_client) if row["Row"] == "Change"]

    assert change_row["Average trip score"] == "-4.0"


@pytest.mark.parametrize("text", ["=A1", "+A1", "-4", "@A1", "\tA1", "\rA1", " =A1"])
def test_text_with_formula_prefix_gets_apostrophe(text):
    assert escape_formula(text) == f"'{text}"


@pytest.mark.parametrize("separator", [";", "\n"])
def test_formula_after_separator_gets_apostrophe(separator):
    assert escape_formula(f"Tyres{separator}=A1") == f"Tyres{separator}'=A1"
