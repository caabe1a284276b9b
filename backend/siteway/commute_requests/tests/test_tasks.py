import pytest

from siteway.commute_requests.tasks import alert_on_unassigned_requests, expire_unassigned_requests
from siteway.commute_requests.tests.clock import get_time
from siteway.commute_requests.tests.factories import CommuteRequestFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("minutes", "status", "expected_count"), [(30, "submitted", 1), (31, "submitted", 0), (10, "assigned", 0)]
)
def test_planners_are_alerted_30_minutes_before_unassigned_pickup(planner_client, hub, minutes, status, expected_count):
    CommuteRequestFactory(hub=hub, pickup_at=get_time(minutes), status=status)

    alert_on_unassigned_requests()

    assert planner_client.user.notifications.count() == expected_count


def test_alert_is_sent_once(planner_client, hub):
    CommuteRequestFactory(hub=hub, pickup_at=get_time(20))

    alert_on_unassigned_requests()
    alert_on_unassigned_requests()

    assert planner_client.user.notifications.count() == 1


def test_one_alert_covers_all_urgent_requests_of_own_hub(planner_client, hub):
    CommuteRequestFactory.create_batch(3, hub=hub, pickup_at=get_time(20))
    CommuteRequestFactory(pickup_at=get_time(20))

    alert_on_unassigned_requests()

    assert planner_client.user.notifications.get().title == "3 pickups due soon"


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"pickup_at": get_time(-120)}, "cancelled"),
        ({"pickup_at": get_time(-119)}, "submitted"),
        ({"pickup_at": get_time(-300), "returned_at": get_time(-120)}, "cancelled"),
        ({"pickup_at": get_time(-300), "returned_at": get_time(-119)}, "submitted"),
        ({"pickup_at": get_time(-119), "returned_at": get_time(-300)}, "submitted"),
        ({"pickup_at": get_time(-300), "status": "assigned"}, "assigned"),
    ],
)
def test_request_expires_two_hours_after_later_of_pickup_and_return(fields, expected_status):
    commute_request = CommuteRequestFactory(**fields)

    expire_unassigned_requests()

    commute_request.refresh_from_db()
    assert commute_request.status == expected_status


def test_expiry_stores_reason_on_timeline():
    commute_request = CommuteRequestFactory(pickup_at=get_time(-120))

    expire_unassigned_requests()

    assert commute_request.status_changes.get().reason == "No vehicle was found in time."


def test_expiry_is_emailed_to_requestor(immediate_commit_hooks, mailoutbox):
    commute_request = CommuteRequestFactory(pickup_at=get_time(-120))

    expire_unassigned_requests()

    [email] = mailoutbox
    assert (email.to, email.subject) == ([commute_request.requestor.email], "Your ride was cancelled")
