import itertools
import json
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from typing import Any

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.utils import timezone
from django.utils.text import slugify

from dev.seed import company_data
from siteway.accounts.models import PrivacyAcknowledgement, User
from siteway.accounts.selectors import get_current_privacy_notice
from siteway.core.roles import Role
from siteway.fleet.models import Vehicle
from siteway.locations.models import Hub, Location

ACCOUNTS_PATH = settings.BASE_DIR.parent / "dev" / "accounts.json"
HISTORY_DAY_COUNT = 60
FIRST_EMPLOYEE_NUMBER = 20401


@dataclass(frozen=True)
class Company:
    """The seeded records. Rides use the shuttle drivers and journeys the truck drivers."""

    hub_by_name: dict[str, Hub]
    location_by_name: dict[str, Location]
    vehicle_by_plate: dict[str, Vehicle]
    # The test logins of dev/accounts.json, by the part of the email address before the "@".
    user_by_login: dict[str, User]
    shuttle_drivers: list[User]
    truck_drivers: list[User]
    employees: list[User]


def seed_company() -> Company:
    hub_names = [company_data.NORTH_HUB, company_data.HARBOUR_HUB, company_data.EAST_HUB]
    hub_by_name = {name: Hub.objects.create(name=name) for name in hub_names}
    location_by_name = {
        name: Location.objects.create(name=name, latitude=latitude, longitude=longitude, hub=hub_by_name[hub_name])
        for name, latitude, longitude, hub_name in company_data.LOCATION_ROWS
    }
    vehicle_by_plate = {
        plate: Vehicle.objects.create(
            plate=plate,
            type=vehicle_type,
            seat_count=seat_count,
            payload_kg=payload_kg,
            hub=hub_by_name[hub_name],
        )
        for plate, vehicle_type, seat_count, payload_kg, hub_name in company_data.VEHICLE_ROWS
    }
    accounts = json.loads(ACCOUNTS_PATH.read_text(encoding="utf-8"))
    staff_password = accounts[0]["password"]
    return Company(
        hub_by_name=hub_by_name,
        location_by_name=location_by_name,
        vehicle_by_plate=vehicle_by_plate,
        user_by_login={account["email"].split("@")[0]: create_test_login(account) for account in accounts},
        shuttle_drivers=create_drivers(company_data.SHUTTLE_DRIVER_NAMES_BY_HUB, staff_password),
        truck_drivers=create_drivers(company_data.TRUCK_DRIVER_NAMES_BY_HUB, staff_password),
        employees=create_employees(staff_password),
    )


@cache
def hash_password(password: str) -> str:
    return make_password(password)


def create_user(
    *,
    name: str,
    roles: list[str],
    hub_name: str,
    password: str,
    email: str = "",
    is_commute_entitled: bool = False,
) -> User:
    user = User.objects.create(
        name=name,
        email=email or f"{slugify(name).replace('-', '.')}@example.com",
        employee_number=f"E-{FIRST_EMPLOYEE_NUMBER + User.objects.count()}",
        roles=roles,
        hub=Hub.objects.get(name=hub_name),
        is_commute_entitled=is_commute_entitled,
        password=hash_password(password),
        last_login=timezone.now() - timedelta(days=1),
    )
    PrivacyAcknowledgement.objects.create(user=user, notice=get_current_privacy_notice())
    return user


def create_test_login(account: dict[str, Any]) -> User:
    user = create_user(
        name=account["name"],
        email=account["email"],
        password=account["password"],
        roles=account["roles"],
        hub_name=account.get("hub", company_data.NORTH_HUB),
        is_commute_entitled=account.get("is_commute_entitled", False),
    )
    user.locations.set(Location.objects.filter(name__in=account.get("locations", [])))
    return user


def create_drivers(names_by_hub: dict[str, list[str]], password: str) -> list[User]:
    return [
        create_user(name=name, roles=[Role.DRIVER], hub_name=hub_name, password=password)
        for hub_name, names in names_by_hub.items()
        for name in names
    ]


def create_employees(password: str) -> list[User]:
    first_names, last_names = company_data.EMPLOYEE_FIRST_NAMES, company_data.EMPLOYEE_LAST_NAMES
    hub_names = itertools.cycle([company_data.NORTH_HUB] * 4 + [company_data.HARBOUR_HUB, company_data.EAST_HUB])
    # The two list lengths are coprime, so stepping through both yields every combination once.
    return [
        create_user(
            name=f"{first_names[index % len(first_names)]} {last_names[index % len(last_names)]}",
            roles=[Role.REQUESTOR],
            hub_name=next(hub_names),
            password=password,
            is_commute_entitled=True,
        )
        for index in range(len(first_names) * len(last_names))
    ]
