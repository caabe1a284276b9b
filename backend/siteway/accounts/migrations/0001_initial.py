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

    dependencies = [("locations", "0001_initial")]

    operations = [
        migrations.CreateModel(
            name="PrivacyNotice",
            fields=[
                ("version", models.PositiveIntegerField(primary_key=True, serialize=False)),
                ("text", models.TextField()),
                ("published_at", models.DateTimeField(default=django.utils.timezone.now)),
            ],
        ),
        migrations.CreateModel(
            name="SignInThrottle",
            fields=[
                ("email", models.EmailField(max_length=254, primary_key=True, serialize=False)),
                (
                    "failure_timestamps",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.DateTimeField(), default=list, size=None
                    ),
                ),
                ("updated_at", models.DateTimeField(auto_now=True)),
            ],
        ),
        migrations.CreateModel(
            name="User",
            fields=[
                ("password", models.CharField(max_length=128, verbose_name="password")),
                ("last_login", models.DateTimeField(blank=True, null=True, verbose_name="last login")),
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ("email", models.EmailField(max_length=254)),
                ("name", models.CharField(max_length=120)),
                ("employee_number", models.CharField(max_length=40)),
                (
                    "roles",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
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
                        size=None,
                    ),
                ),
                ("is_commute_entitled", models.BooleanField(default=False)),
                ("is_active", models.BooleanField(default=True)),
                (
                    "hub",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="users",
                        to="locations.hub",
                    ),
                ),
                ("locations", models.ManyToManyField(blank=True, related_name="clerks", to="locations.location")),
            ],
        ),
        migrations.CreateModel(
            name="PrivacyAcknowledgement",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("accepted_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="privacy_acknowledgements",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "notice",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="acknowledgements",
                        to="accounts.privacynotice",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="user", index=django.contrib.postgres.indexes.GinIndex(fields=["roles"], name="user_roles")
        ),
        migrations.AddIndex(model_name="user", index=models.Index(fields=["name", "id"], name="user_name")),
        migrations.AddConstraint(
            model_name="user",
            constraint=models.CheckConstraint(
                condition=models.Q(("email", django.db.models.functions.text.Lower("email"))),
                name="user_email_lower_case",
            ),
        ),
        migrations.AddConstraint(
            model_name="user",
            constraint=models.UniqueConstraint(
                fields=("email",),
                name="user_email_unique",
                violation_error_message="Another user has this email address.",
            ),
        ),
        migrations.AddConstraint(
            model_name="user",
            constraint=models.UniqueConstraint(
                django.db.models.functions.text.Lower("employee_number"),
                name="user_employee_number_unique",
                violation_error_message="Another user has this employee number.",
            ),
        ),
        migrations.AddConstraint(
            model_name="privacyacknowledgement",
            constraint=models.UniqueConstraint(fields=("user", "notice"), name="privacy_acknowledgement_unique"),
        ),
    ]
