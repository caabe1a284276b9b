import django.contrib.postgres.indexes
import django.db.models.functions.text
import django.utils.timezone
from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_initial_privacy_notice"),
        ("locations", "0001_initial"),
    ]

    operations = [
        TrigramExtension(),
        migrations.CreateModel(
            name="PasswordCode",
            fields=[
                ("email", models.EmailField(max_length=254, primary_key=True, serialize=False)),
                ("requested_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("request_count", models.PositiveSmallIntegerField(default=0)),
                ("request_count_resets_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("next_send_at", models.DateTimeField(null=True)),
                ("send_attempt_count", models.PositiveIntegerField(default=0)),
                ("code_hash", models.CharField(blank=True, max_length=64)),
                ("expires_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("failed_attempt_count", models.PositiveSmallIntegerField(default=0)),
            ],
        ),
        migrations.AddIndex(
            model_name="user",
            index=django.contrib.postgres.indexes.GinIndex(
                django.contrib.postgres.indexes.OpClass(
                    django.db.models.functions.text.Upper("name"), name="gin_trgm_ops"
                ),
                django.contrib.postgres.indexes.OpClass(
                    django.db.models.functions.text.Upper("email"), name="gin_trgm_ops"
                ),
                django.contrib.postgres.indexes.OpClass(
                    django.db.models.functions.text.Upper("employee_number"), name="gin_trgm_ops"
                ),
                name="user_search",
            ),
        ),
        migrations.AddIndex(
            model_name="passwordcode",
            index=models.Index(
                condition=models.Q(("next_send_at__isnull", False)),
                fields=["send_attempt_count", "-requested_at"],
                name="password_code_pending",
            ),
        ),
    ]
