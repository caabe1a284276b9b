"""Writes a report as one rectangular table. A figure with no data is an empty cell."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import asdict

from django.utils.text import slugify

from siteway.analytics.figures import CampaignFigures, Figures
from siteway.analytics.report import Report

FIGURE_HEADER_BY_FIELD = {
    "request_count": "Requests",
    "requests_per_day": "Requests per day",
    "pickup_count": "Pickups",
    "on_time_pickup_count": "On-time pickups",
    "on_time_pickup_percent": "On-time pickup rate (%)",
    "unserved_request_count": "Requests never served",
    "scored_trip_count": "Scored trips",
    "average_trip_score": "Average trip score",
    "open_defect_count": "Open defects",
    "critical_defect_count": "Critical open defects",
    "active_campaign_count": "Active campaigns",
    "campaign_target_count": "Vehicles targeted",
    "campaign_inspected_count": "Vehicles inspected",
    "campaign_completion_percent": "Campaign completion (%)",
}
HEADER_BY_FIELD = {
    "row_type": "Row",
    "hub_name": "Hub",
    "start_date": "From",
    "end_date": "To",
    **FIGURE_HEADER_BY_FIELD,
    "campaign_title": "Campaign",
}

# Where the list separator is a semicolon, Excel also starts a cell after a semicolon or line break inside the text.
FORMULA_START_PATTERN = re.compile(r"^(?=[\t\r])|(?:^|(?<=[;\r\n]))(?=\s*[=+\-@])")

Row = dict[str, object]


def escape_formula(value: object) -> object:
    """Insert the apostrophe that makes a spreadsheet read text as text. Numbers and dates are unchanged."""
    return FORMULA_START_PATTERN.sub("'", value) if isinstance(value, str) else value


def build_figures_row(row_type: str, figures: Figures) -> Row:
    values = {field: getattr(figures, field) for field in FIGURE_HEADER_BY_FIELD}
    return {"row_type": row_type, **asdict(figures.period), **values}


def build_campaign_row(campaign: CampaignFigures) -> Row:
    return {
        "row_type": "Campaign",
        **asdict(campaign.period),
        "campaign_title": campaign.title,
        "campaign_target_count": campaign.target_count,
        "campaign_inspected_count": campaign.inspected_count,
        "campaign_completion_percent": campaign.completion_percent,
    }


def generate_rows(report: Report) -> Iterator[Row]:
    yield build_figures_row("Total", report.totals)
    yield build_figures_row("Previous period", report.previous_totals)
    yield {"row_type": "Change", **asdict(report.changes)}
    for figures in report.series:
        yield build_figures_row(str(report.bucket_size.label), figures)
    for campaign in report.totals.campaigns:
        yield build_campaign_row(campaign)


def build_csv(report: Report) -> bytes:
    output = io.StringIO()
    writer = csv.DictWriter(output, fieldnames=list(HEADER_BY_FIELD))
    writer.writerow(HEADER_BY_FIELD)
    for row in generate_rows(report):
        row["hub_name"] = report.hub_name or "All hubs"
        writer.writerow({field: escape_formula(value) for field, value in row.items()})
    # Without a byte-order mark, Excel decodes the file in the system's legacy code page.
    return output.getvalue().encode("utf-8-sig")


def build_file_name(report: Report) -> str:
    period = report.totals.period
    stem = slugify(f"siteway analytics {report.hub_name or ''} {period.start_date} to {period.end_date}")
    return f"{stem}.csv"
