import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("locations", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="CommuteRequest",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ("pickup_at", models.DateTimeField()),
                ("passenger_count", models.PositiveSmallIntegerField()),
                ("note", models.TextField(blank=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("submitted", "Submitted"),
                            ("assigned", "Assigned"),
                            ("in_progress", "In Progress"),
                            ("completed", "Completed"),
                            ("cancelled", "Cancelled"),
                            ("no_show", "No Show"),
                        ],
                        default="submitted",
                        max_length=20,
                    ),
                ),
                (
                    "returned_at",
                    models.DateTimeField(help_text="When the request last came back from a trip.", null=True),
                ),
                ("is_alert_sent", models.BooleanField(default=False)),
                (
                    "is_pickup_on_time",
                    models.BooleanField(help_text="Null until its trip reaches the pickup stop.", null=True),
                ),
                (
                    "is_unserved",
                    models.BooleanField(default=False, help_text="Cancelled by a planner, or after its pickup time."),
                ),
                (
                    "dropoff_location",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="locations.location",
                    ),
                ),
                (
                    "hub",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="commute_requests",
                        to="locations.hub",
                    ),
                ),
                (
                    "pickup_location",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="locations.location",
                    ),
                ),
                (
                    "requestor",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="commute_requests",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="RequestStatusChange",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("submitted", "Submitted"),
                            ("assigned", "Assigned"),
                            ("in_progress", "In Progress"),
                            ("completed", "Completed"),
                            ("cancelled", "Cancelled"),
                            ("no_show", "No Show"),
                        ],
                        max_length=20,
                    ),
                ),
                ("occurred_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("reason", models.TextField(blank=True)),
                (
                    "commute_request",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="status_changes",
                        to="commute_requests.commuterequest",
                    ),
                ),
            ],
            options={
                "ordering": ["id"],
            },
        ),
        migrations.AddIndex(
            model_name="commuterequest",
            index=models.Index(fields=["requestor", "-pickup_at"], name="request_by_requestor"),
        ),
        migrations.AddIndex(
            model_name="commuterequest",
            index=models.Index(
                fields=["hub", "pickup_at"], include=("is_pickup_on_time", "is_unserved"), name="request_by_hub"
            ),
        ),
        migrations.AddIndex(
            model_name="commuterequest",
            index=models.Index(
                condition=models.Q(("status__in", ["submitted", "assigned"])),
                fields=["hub", "pickup_at"],
                name="request_waiting",
            ),
        ),
        migrations.AddIndex(
            model_name="commuterequest",
            index=models.Index(
                condition=models.Q(("status", "submitted")), fields=["hub", "pickup_at"], name="request_queue"
            ),
        ),
        migrations.AddConstraint(
            model_name="commuterequest",
            constraint=models.CheckConstraint(
                condition=models.Q(("pickup_location", models.F("dropoff_location")), _negated=True),
                name="request_locations_differ",
            ),
        ),
        migrations.AddConstraint(
            model_name="commuterequest",
            constraint=models.CheckConstraint(
                condition=models.Q(("passenger_count__range", (1, 6))), name="request_passenger_count_in_range"
            ),
        ),
    ]
