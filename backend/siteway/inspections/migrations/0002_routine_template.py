from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

# Columns: code, label, is_critical
ITEM_ROWS = [
    ("service_brakes", "Service brakes", True),
    ("parking_brake", "Parking brake", True),
    ("steering", "Steering", True),
    ("tyres", "Tyres", True),
    ("wheels", "Wheels", True),
    ("seat_belts", "Seat belts", True),
    ("fuel_system", "Fuel system", True),
    ("suspension_and_frame", "Suspension and frame", True),
    ("lights_and_reflectors", "Lights and reflectors", False),
    ("wipers_and_washers", "Wipers and washers", False),
    ("mirrors_and_glass", "Mirrors and glass", False),
    ("horn", "Horn", False),
    ("doors_and_exits", "Doors and exits", False),
    ("warning_lamps", "Warning lamps", False),
    ("emergency_equipment", "Emergency equipment", False),
    ("load_restraints", "Load restraints", False),
]


def create_routine_template(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    items = [{"code": code, "label": label, "is_critical": is_critical} for code, label, is_critical in ITEM_ROWS]
    apps.get_model("inspections", "ChecklistTemplate").objects.get_or_create(
        is_routine=True, defaults={"name": "Routine inspection", "items": items}
    )


class Migration(migrations.Migration):
    dependencies = [("inspections", "0001_initial")]

    operations = [migrations.RunPython(create_routine_template, migrations.RunPython.noop)]
