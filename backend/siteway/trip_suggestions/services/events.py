from uuid import UUID

from siteway.core.topics import Topic
from siteway.notifications.audiences import select_hub_planners
from siteway.notifications.events import publish_change


def publish_suggestions_change(hub_id: UUID) -> None:
    publish_change(topics=[Topic.SUGGESTIONS], audience=select_hub_planners(hub_id))
