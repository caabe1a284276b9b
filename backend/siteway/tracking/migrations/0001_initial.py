import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("fleet", "0001_initial"),
        ("locations", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="TravelSpeed",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("speed_kmh", models.FloatField()),
                (
                    "destination",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="locations.location",
                    ),
                ),
                (
                    "origin",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="locations.location",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("origin", "destination"), name="travel_speed_pair_unique", nulls_distinct=False
                    ),
                    models.CheckConstraint(condition=models.Q(("speed_kmh__gt", 0)), name="travel_speed_positive"),
                ],
            },
        ),
        migrations.CreateModel(
            name="VehiclePosition",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("trip_id", models.UUIDField()),
                ("latitude", models.FloatField()),
                ("longitude", models.FloatField()),
                ("speed_kmh", models.FloatField(null=True)),
                ("recorded_at", models.DateTimeField(db_index=True, help_text="Never later than the time of receipt.")),
                (
                    "device_recorded_at",
                    models.DateTimeField(help_text="As the device sent it. Identifies a repeated sample."),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="fleet.vehicle",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("trip_id", "device_recorded_at"), name="position_stored_once"),
                    models.CheckConstraint(
                        condition=models.Q(("speed_kmh__gte", 0)), name="position_speed_not_negative"
                    ),
                ],
            },
        ),
    ]
