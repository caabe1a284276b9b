import uuid

import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        # Installs pg_trgm, which segment_cargo_search needs.
        ("accounts", "0003_password_codes_and_user_search"),
        ("fleet", "0001_initial"),
        ("locations", "0001_initial"),
        ("photos", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Journey",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ("reference", models.CharField(max_length=20, unique=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("draft", "Draft"),
                            ("dispatched", "Dispatched"),
                            ("in_progress", "In Progress"),
                            ("completed", "Completed"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="draft",
                        max_length=20,
                    ),
                ),
                ("planned_start_at", models.DateTimeField()),
                ("planned_end_at", models.DateTimeField()),
                ("sent_at", models.DateTimeField(null=True)),
                (
                    "closed_at",
                    models.DateTimeField(help_text="When the server marked it completed or cancelled.", null=True),
                ),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("cancellation_reason", models.TextField(blank=True)),
                ("is_discarded", models.BooleanField(default=False)),
                ("completed_segment_count", models.PositiveSmallIntegerField(default=0)),
                (
                    "flags",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("quantity_difference", "Quantity Difference"),
                                ("loaded_off_plan", "Loaded Off Plan"),
                                ("received_after_cancellation", "Received After Cancellation"),
                                ("former_driver", "Former Driver"),
                                ("loading_not_recorded", "Loading Not Recorded"),
                                ("out_of_order", "Out Of Order"),
                                ("conflict", "Conflict"),
                            ],
                            max_length=30,
                        ),
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "is_review_required",
                    models.BooleanField(default=False, help_text="It has flags that no planner has reviewed."),
                ),
                (
                    "driver",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="journeys",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                ("former_drivers", models.ManyToManyField(related_name="former_journeys", to=settings.AUTH_USER_MODEL)),
                (
                    "hub",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="journeys",
                        to="locations.hub",
                    ),
                ),
                (
                    "planner",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to=settings.AUTH_USER_MODEL
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="journeys",
                        to="fleet.vehicle",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Segment",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ("sequence", models.PositiveSmallIntegerField(help_text="Starts at 1.")),
                ("cargo", models.CharField(max_length=200)),
                ("planned_quantity", models.DecimalField(decimal_places=3, max_digits=12)),
                ("quantity_unit", models.CharField(max_length=20)),
                ("weight_kg", models.PositiveIntegerField(null=True)),
                ("planned_start_at", models.DateTimeField()),
                ("planned_end_at", models.DateTimeField()),
                (
                    "destination",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to="locations.location"
                    ),
                ),
                (
                    "journey",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="segments",
                        to="journeys.journey",
                    ),
                ),
                (
                    "origin",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to="locations.location"
                    ),
                ),
            ],
            options={
                "ordering": ["sequence"],
            },
        ),
        migrations.CreateModel(
            name="SegmentEvent",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("load_start", "Loading start"),
                            ("load_end", "Loading end"),
                            ("unload_start", "Unloading start"),
                            ("unload_end", "Unloading end"),
                        ],
                        max_length=20,
                    ),
                ),
                (
                    "author_role",
                    models.CharField(
                        choices=[
                            ("requestor", "Employee"),
                            ("planner", "Logistics planner"),
                            ("driver", "Driver"),
                            ("clerk", "Loading clerk"),
                            ("inspector", "Vehicle inspector"),
                            ("campaign_owner", "Campaign owner"),
                            ("manager", "Manager"),
                            ("administrator", "Administrator"),
                        ],
                        max_length=20,
                    ),
                ),
                ("occurred_at", models.DateTimeField()),
                ("original_occurred_at", models.DateTimeField()),
                ("quantity", models.DecimalField(decimal_places=3, max_digits=12, null=True)),
                ("remark", models.TextField(blank=True)),
                ("is_loading_unconfirmed", models.BooleanField(default=False)),
                (
                    "flags",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("quantity_difference", "Quantity Difference"),
                                ("loaded_off_plan", "Loaded Off Plan"),
                                ("received_after_cancellation", "Received After Cancellation"),
                                ("former_driver", "Former Driver"),
                                ("loading_not_recorded", "Loading Not Recorded"),
                                ("out_of_order", "Out Of Order"),
                                ("conflict", "Conflict"),
                            ],
                            max_length=30,
                        ),
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "author",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to=settings.AUTH_USER_MODEL
                    ),
                ),
                (
                    "photo",
                    models.ForeignKey(
                        null=True, on_delete=django.db.models.deletion.PROTECT, related_name="+", to="photos.photo"
                    ),
                ),
                (
                    "segment",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="events", to="journeys.segment"
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="journey",
            index=models.Index(fields=["hub", "planned_start_at"], name="journey_hub_start"),
        ),
        migrations.AddIndex(
            model_name="journey",
            index=models.Index(fields=["hub", "status", "planned_start_at"], name="journey_hub_status_start"),
        ),
        migrations.AddIndex(
            model_name="journey",
            index=models.Index(
                condition=models.Q(("flags", []), _negated=True),
                fields=["hub", "planned_start_at"],
                name="journey_flagged",
            ),
        ),
        migrations.AddIndex(
            model_name="journey",
            index=models.Index(
                condition=models.Q(("is_review_required", True)), fields=["hub"], name="journey_review_required"
            ),
        ),
        migrations.AddIndex(
            model_name="journey",
            index=models.Index(
                condition=models.Q(("status", "draft"), _negated=True),
                fields=["closed_at"],
                name="journey_sent_closed_at",
            ),
        ),
        migrations.AddConstraint(
            model_name="journey",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("status", "draft"),
                    models.Q(
                        ("driver__isnull", False),
                        ("is_discarded", False),
                        ("sent_at__isnull", False),
                        ("vehicle__isnull", False),
                    ),
                    _connector="OR",
                ),
                name="journey_sent_is_assigned",
            ),
        ),
        migrations.AddConstraint(
            model_name="journey",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("closed_at__isnull", False), ("status__in", ["completed", "cancelled"])),
                    models.Q(
                        models.Q(("status__in", ["completed", "cancelled"]), _negated=True), ("closed_at__isnull", True)
                    ),
                    _connector="OR",
                ),
                name="journey_closed_at_matches_status",
            ),
        ),
        migrations.AddConstraint(
            model_name="journey",
            constraint=models.CheckConstraint(
                condition=models.Q(("cancellation_reason", ""), ("status", "cancelled"), _negated=True),
                name="journey_cancellation_has_reason",
            ),
        ),
        migrations.AddIndex(
            model_name="segment",
            index=django.contrib.postgres.indexes.GinIndex(
                django.contrib.postgres.indexes.OpClass(
                    django.db.models.functions.text.Upper("cargo"), name="gin_trgm_ops"
                ),
                name="segment_cargo_search",
            ),
        ),
        migrations.AddConstraint(
            model_name="segment",
            constraint=models.UniqueConstraint(fields=("journey", "sequence"), name="segment_sequence_unique"),
        ),
        migrations.AddConstraint(
            model_name="segment",
            constraint=models.CheckConstraint(
                condition=models.Q(("origin", models.F("destination")), _negated=True), name="segment_locations_differ"
            ),
        ),
        migrations.AddConstraint(
            model_name="segment",
            constraint=models.CheckConstraint(
                condition=models.Q(("planned_quantity__gt", 0)), name="segment_planned_quantity_positive"
            ),
        ),
        migrations.AddConstraint(
            model_name="segment",
            constraint=models.CheckConstraint(
                condition=models.Q(("planned_end_at__gt", models.F("planned_start_at"))),
                name="segment_period_not_empty",
            ),
        ),
        migrations.AddConstraint(
            model_name="segmentevent",
            constraint=models.CheckConstraint(
                condition=models.Q(("quantity__isnull", True), ("type__in", ["load_end", "unload_end"]), _negated=True),
                name="segment_event_end_has_quantity",
            ),
        ),
        migrations.AddConstraint(
            model_name="segmentevent",
            constraint=models.CheckConstraint(
                condition=models.Q(("quantity__gte", 0)), name="segment_event_quantity_not_negative"
            ),
        ),
        migrations.AddConstraint(
            model_name="segmentevent",
            constraint=models.CheckConstraint(
                condition=models.Q(("author_role", "planner"), ("remark", ""), _negated=True),
                name="segment_event_correction_has_reason",
            ),
        ),
    ]
