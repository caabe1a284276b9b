from collections.abc import Iterable
from uuid import UUID

from siteway.core.roles import Role
from siteway.core.topics import Topic
from siteway.notifications.audiences import select_role, select_users
from siteway.notifications.events import publish_change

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
