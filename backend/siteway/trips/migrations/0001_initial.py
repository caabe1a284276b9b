import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("commute_requests", "0001_initial"),
        ("fleet", "0001_initial"),
        ("locations", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Trip",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ("reference", models.CharField(max_length=20, unique=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("assigned", "Assigned"),
                            ("in_progress", "In Progress"),
                            ("closed", "Closed"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="assigned",
                        max_length=20,
                    ),
                ),
                ("planned_start_at", models.DateTimeField(help_text="The planned time of the first stop.")),
                ("planned_end_at", models.DateTimeField(help_text="The planned time of the last stop.")),
                (
                    "stop_location_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(),
                        default=list,
                        help_text="Lets a search skip the stops' table.",
                        size=None,
                    ),
                ),
                ("started_at", models.DateTimeField(null=True)),
                ("closed_at", models.DateTimeField(null=True)),
                ("end_reason", models.TextField(blank=True, help_text="The reason given for closing or cancelling.")),
                ("score", models.PositiveSmallIntegerField(null=True)),
                ("position_latitude", models.FloatField(null=True)),
                ("position_longitude", models.FloatField(null=True)),
                ("position_speed_kmh", models.FloatField(null=True)),
                ("position_recorded_at", models.DateTimeField(null=True)),
                (
                    "closed_by",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "driver",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="trips",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "hub",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="trips",
                        to="locations.hub",
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="trips", to="fleet.vehicle"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="ScoreBreakdown",
            fields=[
                (
                    "trip",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="score_breakdown",
                        serialize=False,
                        to="trips.trip",
                    ),
                ),
                ("mean_lateness_minutes", models.FloatField()),
                ("lateness_penalty", models.FloatField()),
                ("overspeed_sample_count", models.PositiveIntegerField()),
                ("overspeed_penalty", models.PositiveSmallIntegerField()),
                ("max_speed_kmh", models.FloatField(null=True)),
                ("max_speed_at", models.DateTimeField(null=True)),
                ("unmarked_passenger_count", models.PositiveSmallIntegerField()),
                ("unmarked_penalty", models.PositiveSmallIntegerField()),
                (
                    "tracked_ratio",
                    models.FloatField(help_text="The share of the trip's duration with positions, from 0 to 1."),
                ),
            ],
        ),
        migrations.CreateModel(
            name="TripPassenger",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("is_current", models.BooleanField(default=True)),
                (
                    "outcome",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("picked_up", "Picked Up"),
                            ("dropped", "Dropped"),
                            ("no_show", "No Show"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="pending",
                        max_length=20,
                    ),
                ),
                ("outcome_at", models.DateTimeField(null=True)),
                ("picked_up_at", models.DateTimeField(null=True)),
                ("is_approach_notified", models.BooleanField(default=False)),
                (
                    "commute_request",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="trip_passengers",
                        to="commute_requests.commuterequest",
                    ),
                ),
                (
                    "trip",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="passengers",
                        to="trips.trip",
                    ),
                ),
            ],
            options={
                "ordering": ["id"],
            },
        ),
        migrations.CreateModel(
            name="OutcomeReport",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                (
                    "outcome",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("picked_up", "Picked Up"),
                            ("dropped", "Dropped"),
                            ("no_show", "No Show"),
                            ("cancelled", "Cancelled"),
                        ],
                        max_length=20,
                    ),
                ),
                ("reported_at", models.DateTimeField()),
                (
                    "passenger",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="reports",
                        to="trips.trippassenger",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="TripStop",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("sequence", models.PositiveSmallIntegerField(help_text="Starts at 1, and never changes after Start.")),
                ("planned_at", models.DateTimeField()),
                ("estimated_arrival_at", models.DateTimeField(null=True)),
                ("arrived_at", models.DateTimeField(null=True)),
                (
                    "is_skipped",
                    models.BooleanField(default=False, help_text="Cancellations or no-shows left the stop unused."),
                ),
                (
                    "location",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="locations.location",
                    ),
                ),
                (
                    "trip",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="stops",
                        to="trips.trip",
                    ),
                ),
            ],
            options={
                "ordering": ["sequence"],
            },
        ),
        migrations.AddField(
            model_name="trippassenger",
            name="dropoff_stop",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.RESTRICT, related_name="dropoffs", to="trips.tripstop"
            ),
        ),
        migrations.AddField(
            model_name="trippassenger",
            name="pickup_stop",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.RESTRICT, related_name="pickups", to="trips.tripstop"
            ),
        ),
        migrations.AddIndex(
            model_name="trip",
            index=models.Index(fields=["hub", "planned_start_at"], include=("score",), name="trip_by_hub"),
        ),
        migrations.AddIndex(
            model_name="trip",
            index=models.Index(fields=["hub", "status", "planned_start_at"], name="trip_by_hub_and_status"),
        ),
        migrations.AddIndex(
            model_name="trip",
            index=models.Index(fields=["driver", "status", "closed_at"], name="trip_by_driver"),
        ),
        migrations.AddConstraint(
            model_name="trip",
            constraint=models.CheckConstraint(
                condition=models.Q(("planned_end_at__gte", models.F("planned_start_at"))), name="trip_period_in_order"
            ),
        ),
        migrations.AddConstraint(
            model_name="trip",
            constraint=models.CheckConstraint(condition=models.Q(("score__lte", 100)), name="trip_score_in_range"),
        ),
        migrations.AddConstraint(
            model_name="outcomereport",
            constraint=models.UniqueConstraint(
                fields=("passenger", "outcome", "reported_at"), name="outcome_report_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="tripstop",
            constraint=models.UniqueConstraint(fields=("trip", "sequence"), name="trip_stop_sequence_unique"),
        ),
        migrations.AddConstraint(
            model_name="trippassenger",
            constraint=models.UniqueConstraint(fields=("trip", "commute_request"), name="trip_passenger_unique"),
        ),
        migrations.AddConstraint(
            model_name="trippassenger",
            constraint=models.UniqueConstraint(
                condition=models.Q(("is_current", True)),
                fields=("commute_request",),
                name="one_current_trip_per_request",
            ),
        ),
    ]
