import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework_simplejwt.token_blacklist.models import BlacklistedToken

from siteway.accounts.models import User
from siteway.accounts.services.sign_in import issue_tokens
from siteway.accounts.tasks import send_pending_password_codes
from siteway.accounts.tests.factories import UserFactory
from siteway.core.roles import Role
from siteway.fleet.tests.factories import ReservationFactory
from siteway.imports.tests.helpers import (
    CSV_BY_KIND,
    USERS_HEADER,
    import_file,
    list_rows,
    preview_errors,
    preview_file,
)
from siteway.locations.tests.factories import LocationFactory


@pytest.fixture
def clerk(hub):
    user = UserFactory(
        name="Ines Duarte",
        email="ines@example.com",
        employee_number="X-1",
        roles=[Role.CLERK, Role.REQUESTOR],
        hub=hub,
        is_commute_entitled=True,
    )
    user.locations.add(LocationFactory(name="Pipe Yard"))
    return user


def get_user(client, search):
    return client.get("/api/v1/users", {"search": search}).json()["results"][0]


def test_import_creates_invited_user(administrator_client):
    expected_values = {
        "employee_number": "00123",
        "name": "Zoë Obi",
        "email": "zoe@example.com",
        "roles": ["requestor", "driver"],
        "hub_name": "North",
        "is_commute_entitled": True,
        "status": "invited",
    }

    import_file(administrator_client, "users", CSV_BY_KIND["users"])

    user = get_user(administrator_client, "Zoë")
    assert {field: user[field] for field in expected_values} == expected_values


def test_importing_twice_sends_one_invitation(administrator_client, mailoutbox):
    for _ in range(2):
        import_file(administrator_client, "users", CSV_BY_KIND["users"])
        send_pending_password_codes()

    assert [message.to for message in mailoutbox] == [["zoe@example.com"]]


def test_preview_label_has_stored_name_if_file_has_none(administrator_client, clerk):
    job = preview_file(administrator_client, "users", "Employee number,Active\nX-1,No")

    assert list_rows(administrator_client, job)[0]["label"] == "Ines Duarte · X-1"


def test_preview_lists_only_changed_cells(administrator_client, clerk):
    content = "Employee number;Roles;Email;Commute entitled\nx-1;Employee, Clerk;INES@example.com;No"

    [row] = list_rows(administrator_client, preview_file(administrator_client, "users", content))

    assert (row["outcome"], row["label"]) == ("updated", "Ines Duarte · x-1")
    assert row["cell_changes"] == [{"column": "Commute entitled", "old_value": "Yes", "new_value": "No"}]


def test_missing_columns_leave_stored_values(administrator_client, clerk):
    stored_user = get_user(administrator_client, "X-1")

    import_file(administrator_client, "users", "Employee number,Name\nX-1,Ines Silva")

    assert get_user(administrator_client, "X-1") == {**stored_user, "name": "Ines Silva"}


def test_empty_cells_clear_hub_and_sites_but_keep_entitlement(administrator_client, clerk):
    import_file(administrator_client, "users", "Employee number,Hub,Sites,Commute entitled\nX-1,,,")

    user = get_user(administrator_client, "X-1")
    assert (user["hub_id"], user["locations"], user["is_commute_entitled"]) == (None, [], True)


def test_sites_are_replaced_by_name(administrator_client, clerk):
    locations = {LocationFactory(name="Gate 2, North"), LocationFactory(name="Depot")}

    import_file(administrator_client, "users", 'Employee number,Sites\nX-1,"gate 2, north; Depot; depot"')

    assert set(clerk.locations.all()) == locations


@pytest.mark.parametrize(
    ("line", "expected_column", "expected_message"),
    [
        ("2,Ann,ann@example.com,Planner,,,", "Hub", "A planner needs a hub."),
        ("2,Ann,ann@example.com,Driver,South,,", "Hub", "No hub has this name."),
        ("2,Ann,ann@example.com,Pilot,,,", "Roles", "“Pilot” is not known."),
        ("2,Ann,ann,Driver,,,", "Email", "Enter a valid email address."),
        ("2,Ann,INES@example.com,Driver,,,", "Email", "Ines Duarte (X-1) already has this email address."),
        ("2,,ann@example.com,Driver,,,", "Name", "Fill in this cell."),
        ("2,#N/A,ann@example.com,Driver,,,", "Name", "This cell holds a spreadsheet error."),
        ("2,Ann,ann@example.com,Clerk,,Moon,", "Sites", "No location is called “Moon”."),
        ("2,Ann,ann@example.com,Clerk,,Old Yard,", "Sites", "Old Yard is not in use."),
        ("2,Ann,ann@example.com,Driver,,,Maybe", "Commute entitled", "Write Yes or No."),
    ],
)
def test_invalid_cell_is_reported_by_row_and_column(
    administrator_client, clerk, line, expected_column, expected_message
):
    LocationFactory(name="Old Yard", is_active=False)

    [(row_number, column, message)] = preview_errors(administrator_client, "users", USERS_HEADER + line)

    assert (row_number, column) == (2, expected_column)
    assert message.startswith(expected_message)


def test_email_repeated_in_file_is_refused(administrator_client):
    content = USERS_HEADER + "1,Ann,ann@example.com,Driver\n2,Anna,ANN@example.com,Driver"

    assert preview_errors(administrator_client, "users", content) == [
        (3, "Email", "Row 2 already has this email address.")
    ]


def test_new_user_needs_required_columns(administrator_client):
    errors = preview_errors(administrator_client, "users", "Employee number,Name,Email\n1,Ann,ann@example.com")

    assert errors == [(2, "Roles", "This user is new, so the file needs this column.")]


def test_file_cannot_deactivate_every_administrator(administrator_client):
    administrators = [administrator_client.user, UserFactory(roles=[Role.ADMINISTRATOR])]
    content = "Employee number,Active\n" + "".join(f"{user.employee_number},No\n" for user in administrators)

    errors = preview_errors(administrator_client, "users", content)

    assert [(row_number, column) for row_number, column, _ in errors] == [(2, "Active"), (3, "Active")]


def test_deactivation_blacklists_refresh_tokens(administrator_client, clerk):
    issue_tokens(clerk)

    import_file(administrator_client, "users", "Employee number,Active\nX-1,No")

    assert BlacklistedToken.objects.get().token.user == clerk


def test_lost_driver_role_is_previewed_and_reported_to_planner(administrator_client, planner_client, hub):
    reservation = ReservationFactory(hub=hub, driver__employee_number="D-1")

    job = import_file(administrator_client, "users", "Employee number,Roles\nD-1,Employee")

    assert job["affected_work_count"] == 1
    assert planner_client.user.notifications.get().target_id == reservation.id


def test_import_query_count_is_constant(administrator_client, clerk):
    query_counts = set()

    for indexes in (range(1), range(1, 51)):
        lines = [f"{index},Ann,ann{index}@example.com,Clerk,North,Pipe Yard,Yes\n" for index in indexes]
        with CaptureQueriesContext(connection) as queries:
            import_file(administrator_client, "users", USERS_HEADER + "".join(lines))
        query_counts.add(len(queries))

    assert User.objects.filter(name="Ann").count() == 51
    assert len(query_counts) == 1
