from datetime import date

from siteway.analytics.tests.helpers import get_report, get_series, parametrize_day_lengths, parse_local_time
from siteway.inspections.models import CampaignStatus
from siteway.inspections.tests.factories import CampaignFactory, CampaignTargetFactory


def create_campaign(start_date, end_date, *, inspection_times, **values):
    """Create one target for each of `inspection_times`. None is a vehicle that has not been inspected."""
    campaign = CampaignFactory(
        start_date=date.fromisoformat(start_date), end_date=date.fromisoformat(end_date), **values
    )
    for time in inspection_times:
        CampaignTargetFactory(campaign=campaign, inspected_at=parse_local_time(time) if time else None)
    return campaign


def test_completion_weights_vehicles_not_campaigns(manager_client):
    create_campaign("2026-06-01", "2026-06-10", inspection_times=["2026-06-02 09:00"])
    create_campaign("2026-06-01", "2026-06-10", inspection_times=["2026-06-02 09:00", None, None, None])

    totals = get_report(manager_client, "2026-06-01", "2026-06-10")["totals"]

    assert (totals["campaign_inspected_count"], totals["campaign_target_count"]) == (2, 5)
    assert totals["campaign_completion_percent"] == 40


def test_campaign_is_listed_as_it_stood_at_end_of_range(manager_client):
    inspection_times = ["2026-05-02 09:00", "2026-06-02 09:00", "2026-06-20 09:00"]
    campaign = create_campaign("2026-05-01", "2026-06-30", inspection_times=inspection_times, title="Tyres")

    report = get_report(manager_client, "2026-06-01", "2026-06-03")

    assert report["campaigns"] == [
        {
            "id": str(campaign.id),
            "title": "Tyres",
            "start_date": "2026-05-01",
            "end_date": "2026-06-30",
            "is_active": True,
            "target_count": 3,
            "inspected_count": 2,
            "completion_percent": 66.7,
        }
    ]


def test_days_outside_campaign_window_have_no_data(manager_client):
    create_campaign("2026-06-02", "2026-06-03", inspection_times=["2026-06-03 09:00", None])

    report = get_report(manager_client, "2026-06-01", "2026-06-04")

    assert get_series(report, "campaign_completion_percent") == [None, 0, 50, None]


@parametrize_day_lengths
def test_inspection_counts_from_its_local_date(manager_client, previous_day, day, next_day):
    create_campaign(
        previous_day, next_day, inspection_times=[f"{day} 00:00", f"{day} 23:59", f"{next_day} 00:00", None]
    )

    report = get_report(manager_client, previous_day, next_day)

    assert get_series(report, "campaign_completion_percent") == [0, 50, 75]


def test_draft_earlier_and_unstarted_campaigns_are_excluded(manager_client):
    create_campaign("2026-11-01", "2026-11-30", inspection_times=[None], status=CampaignStatus.DRAFT)
    create_campaign("2026-10-20", "2026-10-31", inspection_times=[None])
    create_campaign("2026-11-11", "2026-11-30", inspection_times=[None])

    report = get_report(manager_client, "2026-11-01", "2026-11-30")

    assert report["campaigns"] == []


def test_campaign_is_active_through_its_end_date(manager_client):
    create_campaign("2026-11-01", "2026-11-09", inspection_times=[None])
    create_campaign("2026-11-01", "2026-11-10", inspection_times=[None])

    report = get_report(manager_client, "2026-11-01", "2026-11-30")

    assert [campaign["is_active"] for campaign in report["campaigns"]] == [True, False]
    assert report["totals"]["active_campaign_count"] == 1


def test_hub_filter_counts_only_vehicles_of_that_hub(manager_client, hub):
    shared_campaign = create_campaign("2026-06-01", "2026-06-10", inspection_times=["2026-06-02 09:00"])
    CampaignTargetFactory(campaign=shared_campaign, vehicle__hub=hub)
    create_campaign("2026-06-01", "2026-06-10", inspection_times=[None])

    report = get_report(manager_client, "2026-06-01", "2026-06-10", hub_id=hub.id)

    assert [(campaign["inspected_count"], campaign["target_count"]) for campaign in report["campaigns"]] == [(0, 1)]
