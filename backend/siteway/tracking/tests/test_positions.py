import uuid
from datetime import UTC, datetime, timedelta

import pytest

from siteway.fleet.tests.factories import VehicleFactory
from siteway.tracking.filters import PositionSample
from siteway.tracking.models import VehiclePosition
from siteway.tracking.selectors import compute_tracked_ratio, count_overspeed_samples
from siteway.tracking.services import store_positions
from siteway.tracking.tasks import delete_expired_positions
from siteway.tracking.tests.factories import VehiclePositionFactory

pytestmark = pytest.mark.django_db

TRIP_ID = uuid.uuid4()
STARTED_AT = datetime(2025, 3, 3, 10, tzinfo=UTC)
NOW = STARTED_AT + timedelta(minutes=10)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def upload_samples():
    vehicle = VehicleFactory()
    return lambda samples: store_positions(trip_id=TRIP_ID, vehicle_id=vehicle.id, samples=samples)


def build_sample(offset_s, *, latitude=25.0, speed_kmh=40.0):
    recorded_at = STARTED_AT + timedelta(seconds=offset_s)
    return PositionSample(latitude=latitude, longitude=55.0, speed_kmh=speed_kmh, recorded_at=recorded_at)


def list_stored_values(field_name):
    return list(VehiclePosition.objects.order_by("device_recorded_at").values_list(field_name, flat=True))


def test_unordered_batch_returns_its_newest_position(upload_samples):
    latest_position = upload_samples([build_sample(15), build_sample(30), build_sample(0)])

    assert latest_position.recorded_at == STARTED_AT + timedelta(seconds=30)


def test_position_jump_is_ignored_and_the_next_sample_is_stored(upload_samples):
    samples = [build_sample(0), build_sample(15, latitude=25.05, speed_kmh=180), build_sample(30, latitude=25.004)]

    upload_samples(samples)

    assert list_stored_values("latitude") == [25.0, 25.004]


def test_position_jump_is_compared_with_an_earlier_batch(upload_samples):
    upload_samples([build_sample(0)])

    latest_position = upload_samples([build_sample(15, latitude=25.05)])

    assert latest_position is None
    assert list_stored_values("latitude") == [25.0]


@pytest.mark.parametrize("speed_kmh", [-1, -3.6, None])
def test_unknown_speed_is_stored_as_null(upload_samples, speed_kmh):
    upload_samples([build_sample(0, speed_kmh=speed_kmh)])

    assert list_stored_values("speed_kmh") == [None]


def test_late_batch_does_not_change_the_latest_position(upload_samples):
    upload_samples([build_sample(300)])

    latest_position = upload_samples([build_sample(offset_s) for offset_s in (60, 120, 180, 240)])

    assert latest_position is None


def test_repeated_late_batch_is_stored_once(upload_samples):
    late_samples = [build_sample(offset_s) for offset_s in (60, 120, 180, 240)]
    upload_samples([build_sample(300)])

    upload_samples(late_samples)
    upload_samples(late_samples)

    assert VehiclePosition.objects.count() == 5


def test_future_samples_are_all_stored_at_the_time_of_receipt(upload_samples):
    latest_position = upload_samples([build_sample(7200), build_sample(7215, latitude=25.002)])

    assert list_stored_values("recorded_at") == [NOW, NOW]
    assert latest_position.latitude == 25.002


def test_repeated_future_sample_is_recognised_by_its_original_timestamp(upload_samples, time_machine):
    upload_samples([build_sample(7200)])
    time_machine.shift(timedelta(minutes=1))

    latest_position = upload_samples([build_sample(7200)])

    assert latest_position is None
    assert list_stored_values("recorded_at") == [NOW]


def test_future_sample_does_not_block_later_samples(upload_samples, time_machine):
    upload_samples([build_sample(7200)])
    time_machine.shift(timedelta(seconds=15))

    latest_position = upload_samples([build_sample(615, latitude=25.002)])

    assert latest_position.latitude == 25.002


def test_full_batch_takes_two_queries(upload_samples, django_assert_num_queries):
    samples = [build_sample(offset_s) for offset_s in range(500)]

    with django_assert_num_queries(2):
        upload_samples(samples)


@pytest.mark.parametrize(("speeds_kmh", "expected_count"), [([100], 0), ([100.8], 1), ([110] * 5, 5), ([201, None], 0)])
def test_overspeed_count_includes_plausible_samples_above_the_limit(upload_samples, speeds_kmh, expected_count):
    upload_samples([build_sample(index * 15, speed_kmh=speed_kmh) for index, speed_kmh in enumerate(speeds_kmh)])

    assert count_overspeed_samples(trip_id=TRIP_ID, speed_limit_kmh=100) == expected_count


@pytest.mark.parametrize(("offsets_s", "expected_ratio"), [(range(5, 600, 15), 1), (range(0, 301, 15), 0.5), ([], 0)])
def test_tracked_ratio_excludes_long_gaps(upload_samples, offsets_s, expected_ratio):
    upload_samples([build_sample(offset_s) for offset_s in offsets_s])

    assert compute_tracked_ratio(trip_id=TRIP_ID, starts_at=STARTED_AT, ends_at=NOW) == expected_ratio


def test_positions_are_deleted_after_the_retention_period(settings):
    settings.POSITION_RETENTION_DAYS = 7
    VehiclePositionFactory(recorded_at=NOW - timedelta(days=7, seconds=1))
    recent_position = VehiclePositionFactory(recorded_at=NOW - timedelta(days=7))

    delete_expired_positions()

    assert list(VehiclePosition.objects.all()) == [recent_position]
