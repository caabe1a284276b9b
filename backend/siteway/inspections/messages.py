"""The notifications that concern a campaign or an inspected vehicle."""

from collections.abc import Iterable
from uuid import UUID

from django.utils import dateformat

from siteway.core.roles import Role
from siteway.core.text import format_count
from siteway.fleet.models import Vehicle
from siteway.inspections.models import Campaign
from siteway.inspections.selectors.defects import list_defects
from siteway.notifications.audiences import select_role, select_users
from siteway.notifications.models import NotificationTarget
from siteway.notifications.services import notify_users


def notify_assigned_inspectors(campaign: Campaign, inspector_ids: Iterable[UUID]) -> None:
    notify_users(
        audience=select_users(Role.INSPECTOR, *inspector_ids),
        title=f"New campaign: {campaign.title}",
        body=(
            f"{campaign.get_owner_department_display()} asks you to inspect {format_target_count(campaign)}, "
            f"{format_window(campaign)}."
        ),
        target=NotificationTarget.INSPECTOR_HOME,
        target_id=campaign.id,
        is_emailed=True,
    )


def notify_campaign_ended(campaign: Campaign) -> None:
    inspected_count = campaign.targets.filter(inspected_at__isnull=False).count()
    notify_users(
        audience=select_users(Role.CAMPAIGN_OWNER, campaign.owner_id),
        title=f"{campaign.title} has ended",
        body=f"Inspectors covered {inspected_count} of {format_target_count(campaign)}.",
        target=NotificationTarget.OWNER_CAMPAIGN,
        target_id=campaign.id,
    )


def notify_vehicle_out_of_service(vehicle: Vehicle) -> None:
    labels = list_defects(vehicle_id=vehicle.id, is_open=True).values_list("latest_result__label", flat=True)
    notify_users(
        audience=select_role(Role.CAMPAIGN_OWNER),
        title=f"{vehicle.plate} is out of service",
        body=f"It stays off the road until an inspection passes it. Open defects: {', '.join(labels)}.",
        target=NotificationTarget.OWNER_VEHICLE,
        target_id=vehicle.id,
        is_emailed=True,
    )


def format_window(campaign: Campaign) -> str:
    """Format as "Mon 4 Jan to Fri 15 Jan", or as "Mon 4 Jan" for a single day."""
    return " to ".join(dateformat.format(day, "D j M") for day in sorted({campaign.start_date, campaign.end_date}))


def format_target_count(campaign: Campaign) -> str:
    return format_count(campaign.targets.count(), "vehicle")
