import uuid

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
            name="SuggestionRun",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ("pickup_date", models.DateField(help_text="Null for every date.", null=True)),
                ("start_hour", models.PositiveSmallIntegerField()),
                ("end_hour", models.PositiveSmallIntegerField(help_text="Exclusive.")),
                ("search", models.CharField(blank=True, max_length=120)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("queued", "Queued"),
                            ("solving", "Solving"),
                            ("completed", "Completed"),
                            ("failed", "Failed"),
                        ],
                        default="queued",
                        max_length=20,
                    ),
                ),
                ("progress_percent", models.PositiveSmallIntegerField(default=0)),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("request_count", models.PositiveIntegerField()),
                ("pooled_request_count", models.PositiveIntegerField(default=0)),
                (
                    "distance_change_percent",
                    models.IntegerField(
                        help_text="Against one direct trip for each pooled request. Negative is shorter; null without trips.",
                        null=True,
                    ),
                ),
                (
                    "hub",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to="locations.hub"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="TripSuggestion",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ("passenger_count", models.PositiveSmallIntegerField()),
                ("planned_start_at", models.DateTimeField()),
                ("planned_end_at", models.DateTimeField()),
                (
                    "refusal_message",
                    models.TextField(blank=True, help_text="Why the last attempt to create the trip was refused."),
                ),
                ("commute_requests", models.ManyToManyField(related_name="+", to="commute_requests.commuterequest")),
                (
                    "driver",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to=settings.AUTH_USER_MODEL
                    ),
                ),
                (
                    "run",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="suggestions",
                        to="trip_suggestions.suggestionrun",
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to="fleet.vehicle"
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="SuggestedStop",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("sequence", models.PositiveSmallIntegerField()),
                ("planned_at", models.DateTimeField()),
                (
                    "location",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to="locations.location"
                    ),
                ),
                (
                    "suggestion",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="stops",
                        to="trip_suggestions.tripsuggestion",
                    ),
                ),
            ],
            options={
                "ordering": ["sequence"],
            },
        ),
        migrations.CreateModel(
            name="UnplacedRequest",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                (
                    "reason",
                    models.CharField(
                        choices=[
                            ("pickup_window_missed", "Pickup Window Missed"),
                            ("too_few_seats", "Too Few Seats"),
                            ("no_driver_free", "No Driver Free"),
                            ("no_vehicle_free", "No Vehicle Free"),
                        ],
                        max_length=20,
                    ),
                ),
                (
                    "commute_request",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="commute_requests.commuterequest",
                    ),
                ),
                (
                    "run",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="unplaced_requests",
                        to="trip_suggestions.suggestionrun",
                    ),
                ),
            ],
        ),
        migrations.AddConstraint(
            model_name="suggestionrun",
            constraint=models.CheckConstraint(
                condition=models.Q(("end_hour__lte", 24), ("start_hour__lt", models.F("end_hour"))),
                name="suggestion_run_hours_in_order",
            ),
        ),
        migrations.AddConstraint(
            model_name="suggestedstop",
            constraint=models.UniqueConstraint(
                fields=("suggestion", "sequence"), name="suggested_stop_sequence_unique"
            ),
        ),
    ]
