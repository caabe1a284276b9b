"""Socket events and campaign notifications."""

from collections.abc import Iterable
from uuid import UUID

from django.utils import dateformat

from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.inspections.models import Campaign
from siteway.notifications.audiences import select_role, select_users
from siteway.notifications.events import publish_change
from siteway.notifications.models import NotificationTarget
from siteway.notifications.services import notify_users

INSPECTION_AUDIENCE = select_role(Role.INSPECTOR) | select_role(Role.CAMPAIGN_OWNER)
ANALYTICS_AUDIENCE = select_role(Role.MANAGER) | select_role(Role.PLANNER) | select_role(Role.CAMPAIGN_OWNER)


def publish_inspection_change() -> None:
    publish_change(topics=[Topic.INSPECTIONS, Topic.CAMPAIGNS, Topic.VEHICLES], audience=INSPECTION_AUDIENCE)
    publish_change(topics=[Topic.VEHICLES], audience=select_role(Role.ADMINISTRATOR))
    publish_change(topics=[Topic.ANALYTICS], audience=ANALYTICS_AUDIENCE)


def publish_template_change() -> None:
    publish_change(topics=[Topic.CHECKLISTS, Topic.CAMPAIGNS, Topic.INSPECTIONS], audience=INSPECTION_AUDIENCE)


def publish_draft_change() -> None:
    publish_change(topics=[Topic.CAMPAIGNS], audience=select_role(Role.CAMPAIGN_OWNER))


def publish_campaign_change(inspector_ids: Iterable[UUID]) -> None:
    audience = select_role(Role.CAMPAIGN_OWNER) | select_users(Role.INSPECTOR, *inspector_ids)
    publish_change(topics=[Topic.CAMPAIGNS], audience=audience)
    publish_change(topics=[Topic.ANALYTICS], audience=ANALYTICS_AUDIENCE)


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


def format_window(campaign: Campaign) -> str:
    """Format as "Mon 4 Jan to Fri 15 Jan", or as "Mon 4 Jan" for a single day."""
    return " to ".join(dateformat.format(day, "D j M") for day in sorted({campaign.start_date, campaign.end_date}))


def format_target_count(campaign: Campaign) -> str:
    target_count = campaign.targets.count()
    return "1 vehicle" if target_count == 1 else f"{target_count:,} vehicles"
