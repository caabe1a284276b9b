from django.apps.registry import Apps
from django.conf import settings
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

NOTICE_TEMPLATE = """\
# What we record
Your name, work email and employee number, your ride requests, and the trips, loading records and inspections that you submit. Drivers also get a score for each trip.

# Location
A driver's phone shares its position and speed only while a trip is running. Passengers' phones never do.

# Who sees it
Planners at your hub, and the passengers of that trip until they are dropped off. Managers see totals only.

# How long we keep it
Vehicle positions are deleted after {retention_days} days. Other records are kept as company records."""


def create_notice(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    text = NOTICE_TEMPLATE.format(retention_days=settings.POSITION_RETENTION_DAYS)
    apps.get_model("accounts", "PrivacyNotice").objects.create(version=1, text=text)


class Migration(migrations.Migration):
    dependencies = [("accounts", "0001_initial")]

    operations = [migrations.RunPython(create_notice, migrations.RunPython.noop)]
