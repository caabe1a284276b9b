import io
import zipfile

from django.core.files.uploadedfile import SimpleUploadedFile

from siteway.imports.tasks import process_import_job

USERS_HEADER = "Employee number,Name,Email,Roles,Hub,Sites,Commute entitled\n"
LOCATIONS_HEADER = "Name,Latitude,Longitude,Hub\n"
VEHICLES_HEADER = "Plate,Type,Seats,Payload (kg),Hub\n"

CSV_BY_KIND = {
    "users": USERS_HEADER + '00123,Zoë Obi,Zoe@Example.com,"Employee, Driver",North,,Yes\n',
    "locations": LOCATIONS_HEADER + "Pipe Yard,4.815,-7.05,North\n",
    "vehicles": VEHICLES_HEADER + "KT 482 VN,Van,8,1200,North\n",
}


def post_file(client, kind, content, **fields):
    file = SimpleUploadedFile("data.csv", content.encode() if isinstance(content, str) else content)
    return client.post("/api/v1/imports", {"kind": kind, "file": file, **fields}, format="multipart")


def post_confirmation(client, job, **fields):
    return client.post(f"/api/v1/imports/{job['id']}/confirm", {"preview_version": job["preview_version"], **fields})


def get_job(client, job):
    return client.get(f"/api/v1/imports/{job['id']}").json()


def run_worker(client, job):
    process_import_job(job["id"])
    return get_job(client, job)


def preview_file(client, kind, content):
    return run_worker(client, post_file(client, kind, content).json())


def confirm_job(client, job, **fields):
    return run_worker(client, post_confirmation(client, job, **fields).json())


def import_file(client, kind, content):
    job = confirm_job(client, preview_file(client, kind, content))
    assert job["status"] == "completed", job
    return job


def list_rows(client, job, **query):
    return client.get(f"/api/v1/imports/{job['id']}/rows", query).json()["results"]


def preview_errors(client, kind, content):
    rows = list_rows(client, preview_file(client, kind, content))
    return [(row["row_number"], error["column"], error["message"]) for row in rows for error in row["cell_errors"]]


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def replace_in_first_sheet(content, old_xml, new_xml):
    output = io.BytesIO()
    with zipfile.ZipFile(io.BytesIO(content)) as source, zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as target:
        xml_by_name = {name: source.read(name) for name in source.namelist()}
        sheet_xml = xml_by_name["xl/worksheets/sheet1.xml"]
        assert old_xml in sheet_xml
        xml_by_name["xl/worksheets/sheet1.xml"] = sheet_xml.replace(old_xml, new_xml)
        for name, xml in xml_by_name.items():
            target.writestr(name, xml)
    return output.getvalue()
