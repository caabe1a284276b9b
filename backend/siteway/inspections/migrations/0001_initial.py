import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("fleet", "0001_initial"),
        ("photos", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="ChecklistTemplate",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ("name", models.CharField(max_length=120)),
                ("items", models.JSONField()),
                ("is_routine", models.BooleanField(default=False)),
                ("is_active", models.BooleanField(default=True)),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("is_routine", True)), fields=("is_routine",), name="one_routine_template"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("is_routine", False), ("is_active", True), _connector="OR"),
                        name="routine_template_is_active",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="ChecklistRevision",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("items", models.JSONField()),
                ("replaced_at", models.DateTimeField()),
                (
                    "template",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="revisions",
                        to="inspections.checklisttemplate",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Campaign",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ("title", models.CharField(max_length=120)),
                ("focus", models.CharField(max_length=1000)),
                (
                    "owner_department",
                    models.CharField(choices=[("workshop", "Workshop"), ("hse", "HSE")], max_length=10),
                ),
                ("start_date", models.DateField()),
                ("end_date", models.DateField(help_text="Inclusive.")),
                ("is_for_all_vehicles", models.BooleanField(default=False)),
                (
                    "status",
                    models.CharField(
                        choices=[("draft", "Draft"), ("active", "Active"), ("ended", "Ended")],
                        default="draft",
                        max_length=10,
                    ),
                ),
                ("is_discarded", models.BooleanField(default=False)),
                ("inspectors", models.ManyToManyField(related_name="assigned_campaigns", to=settings.AUTH_USER_MODEL)),
                (
                    "owner",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="owned_campaigns",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "template",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="campaigns",
                        to="inspections.checklisttemplate",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Inspection",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ("odometer_km", models.PositiveIntegerField()),
                ("signature_name", models.CharField(max_length=120)),
                ("inspected_at", models.DateTimeField()),
                ("reported_inspected_at", models.DateTimeField(null=True)),
                ("defect_count", models.PositiveSmallIntegerField(default=0, help_text="The number of failed items.")),
                ("critical_defect_count", models.PositiveSmallIntegerField(default=0)),
                (
                    "vehicle_effect",
                    models.CharField(
                        choices=[
                            ("kept_in_service", "Kept In Service"),
                            ("taken_out_of_service", "Taken Out Of Service"),
                            ("kept_out_of_service", "Kept Out Of Service"),
                            ("returned_to_service", "Returned To Service"),
                        ],
                        default="kept_in_service",
                        max_length=30,
                    ),
                ),
                (
                    "campaign",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="inspections",
                        to="inspections.campaign",
                    ),
                ),
                (
                    "inspector",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="inspections",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "template",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="inspections",
                        to="inspections.checklisttemplate",
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="inspections",
                        to="fleet.vehicle",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Defect",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ("is_critical", models.BooleanField()),
                ("opened_at", models.DateTimeField()),
                ("closed_at", models.DateTimeField(null=True)),
                (
                    "is_open",
                    models.GeneratedField(
                        db_persist=True,
                        expression=models.Q(("closed_at__isnull", True)),
                        output_field=models.BooleanField(),
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="defects", to="fleet.vehicle"
                    ),
                ),
                (
                    "closing_inspection",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="closed_defects",
                        to="inspections.inspection",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="InspectionResult",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("sequence", models.PositiveSmallIntegerField()),
                ("code", models.CharField(max_length=64)),
                ("label", models.CharField(max_length=200)),
                (
                    "result",
                    models.CharField(
                        choices=[("pass", "Pass"), ("fail", "Fail"), ("na", "Not Applicable")], max_length=4
                    ),
                ),
                ("is_critical", models.BooleanField(default=False, help_text="True only for a critical fail.")),
                ("remark", models.CharField(blank=True, max_length=1000)),
                (
                    "defect",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="failed_results",
                        to="inspections.defect",
                    ),
                ),
                (
                    "inspection",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="results",
                        to="inspections.inspection",
                    ),
                ),
                (
                    "photo",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="inspection_results",
                        to="photos.photo",
                    ),
                ),
            ],
            options={
                "ordering": ["sequence"],
            },
        ),
        migrations.AddField(
            model_name="defect",
            name="latest_result",
            field=models.OneToOneField(
                on_delete=django.db.models.deletion.PROTECT, related_name="+", to="inspections.inspectionresult"
            ),
        ),
        migrations.CreateModel(
            name="CampaignTarget",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                (
                    "inspected_at",
                    models.DateTimeField(help_text="The vehicle's first inspection in the campaign.", null=True),
                ),
                (
                    "campaign",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="targets",
                        to="inspections.campaign",
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="campaign_targets", to="fleet.vehicle"
                    ),
                ),
            ],
            options={
                "indexes": [models.Index(fields=["campaign", "inspected_at"], name="campaign_target_coverage")],
                "constraints": [models.UniqueConstraint(fields=("campaign", "vehicle"), name="campaign_target_unique")],
            },
        ),
        migrations.AddIndex(
            model_name="campaign",
            index=models.Index(fields=["status", "end_date"], name="campaign_status_end_date"),
        ),
        migrations.AddConstraint(
            model_name="campaign",
            constraint=models.CheckConstraint(
                condition=models.Q(("end_date__gte", models.F("start_date"))), name="campaign_dates_in_order"
            ),
        ),
        migrations.AddConstraint(
            model_name="campaign",
            constraint=models.CheckConstraint(
                condition=models.Q(("is_discarded", False), ("status", "draft"), _connector="OR"),
                name="discarded_campaign_is_draft",
            ),
        ),
        migrations.AddIndex(
            model_name="inspection",
            index=models.Index(fields=["-inspected_at", "id"], name="inspection_latest"),
        ),
        migrations.AddIndex(
            model_name="inspection",
            index=models.Index(fields=["vehicle", "-inspected_at", "id"], name="inspection_by_vehicle"),
        ),
        migrations.AddIndex(
            model_name="inspection",
            index=models.Index(fields=["inspector", "-inspected_at", "id"], name="inspection_by_inspector"),
        ),
        migrations.AddIndex(
            model_name="inspection",
            index=models.Index(fields=["campaign", "-inspected_at", "id"], name="inspection_by_campaign"),
        ),
        migrations.AddConstraint(
            model_name="inspectionresult",
            constraint=models.UniqueConstraint(fields=("inspection", "code"), name="inspection_result_unique"),
        ),
        migrations.AddConstraint(
            model_name="inspectionresult",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("result", "fail"), _negated=True),
                    models.Q(("photo__isnull", False), models.Q(("remark", ""), _negated=True)),
                    _connector="OR",
                ),
                name="fail_has_remark_and_photo",
            ),
        ),
        migrations.AddConstraint(
            model_name="inspectionresult",
            constraint=models.CheckConstraint(
                condition=models.Q(("result", "fail"), ("is_critical", False), _connector="OR"),
                name="only_fail_is_critical",
            ),
        ),
        migrations.AddIndex(
            model_name="defect",
            index=models.Index(fields=["-is_open", "-is_critical", "-opened_at", "id"], name="defect_priority"),
        ),
        migrations.AddConstraint(
            model_name="defect",
            constraint=models.CheckConstraint(
                condition=models.Q(("closed_at__gt", models.F("opened_at"))), name="defect_closed_after_opened"
            ),
        ),
    ]
