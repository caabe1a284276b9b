import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [migrations.swappable_dependency(settings.AUTH_USER_MODEL)]

    operations = [
        migrations.CreateModel(
            name="PushRegistration",
            fields=[
                ("token", models.CharField(max_length=255, primary_key=True, serialize=False)),
                ("registered_at", models.DateTimeField(auto_now=True)),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="push_registrations",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Notification",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ("title", models.TextField()),
                ("body", models.TextField()),
                (
                    "target",
                    models.CharField(
                        choices=[
                            ("requestor_request", "Requestor Request"),
                            ("planner_queue", "Planner Queue"),
                            ("planner_trip", "Planner Trip"),
                            ("planner_journey", "Planner Journey"),
                            ("driver_home", "Driver Home"),
                            ("driver_trip", "Driver Trip"),
                            ("driver_journey", "Driver Journey"),
                            ("clerk_loads", "Clerk Loads"),
                            ("inspector_home", "Inspector Home"),
                            ("owner_campaign", "Owner Campaign"),
                            ("owner_vehicle", "Owner Vehicle"),
                        ],
                        max_length=30,
                    ),
                ),
                ("target_id", models.UUIDField(null=True)),
                ("is_read", models.BooleanField(default=False)),
                ("is_push_pending", models.BooleanField(default=True)),
                ("is_email_pending", models.BooleanField(default=False)),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="notifications",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["user", "-created_at"], name="notification_inbox"),
                    models.Index(condition=models.Q(("is_read", False)), fields=["user"], name="notification_unread"),
                    models.Index(
                        condition=models.Q(("is_push_pending", True)),
                        fields=["created_at"],
                        name="notification_push_pending",
                    ),
                    models.Index(
                        condition=models.Q(("is_email_pending", True)),
                        fields=["created_at"],
                        name="notification_email_pending",
                    ),
                ]
            },
        ),
    ]
