from siteway.core.roles import Role
from siteway.notifications.audiences import select_users
from siteway.notifications.models import NotificationTarget
from siteway.notifications.services import notify_users


def notify_requestor(user, *, title="Vehicle assigned", is_emailed=False):
    notify_users(
        audience=select_users(Role.REQUESTOR, user.id),
        title=title,
        body="Pickup at 07:50.",
        target=NotificationTarget.REQUESTOR_REQUEST,
        is_emailed=is_emailed,
    )
