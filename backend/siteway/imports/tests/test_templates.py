import io

import openpyxl
import pytest

from siteway.imports.models import ImportKind
from siteway.imports.tests.helpers import import_file, save_workbook
from siteway.locations.tests.factories import HubFactory, LocationFactory


def list_guide_columns(client, kind):
    return client.get("/api/v1/imports/guide", {"kind": kind}).json()["columns"]


@pytest.mark.parametrize("kind", ImportKind.values)
def test_template_filled_with_guide_examples_is_imported(administrator_client, kind):
    hub = HubFactory(name="North Hub")
    for name in ("Pipe Yard", "Main Gate"):
        LocationFactory(name=name, hub=hub)
    template = administrator_client.get("/api/v1/imports/template", {"kind": kind}).getvalue()
    workbook = openpyxl.load_workbook(io.BytesIO(template))
    workbook.active.append([column["example"] for column in list_guide_columns(administrator_client, kind)])

    job = import_file(administrator_client, kind, save_workbook(workbook))

    assert (job["created_count"] + job["updated_count"], job["ignored_columns"]) == (1, [])


def test_csv_template_has_only_header(administrator_client):
    response = administrator_client.get(
        "/api/v1/imports/template", {"kind": "locations", "file_format": "csv"}, headers={"Accept": "text/csv"}
    )

    assert response.getvalue().decode() == "\ufeffName,Latitude,Longitude,Hub,Active\r\n"


def test_guide_marks_columns_that_new_user_needs(administrator_client):
    columns = list_guide_columns(administrator_client, "users")

    required_headers = [column["header"] for column in columns if column["is_required"]]
    assert required_headers == ["Employee number", "Name", "Email", "Roles"]
