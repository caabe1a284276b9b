import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("notifications", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="PendingDelivery",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("channel", models.CharField(choices=[("push", "Push"), ("email", "Email")], max_length=10)),
            ],
        ),
        migrations.RemoveIndex(
            model_name="notification",
            name="notification_push_pending",
        ),
        migrations.RemoveIndex(
            model_name="notification",
            name="notification_email_pending",
        ),
        migrations.RemoveField(
            model_name="notification",
            name="is_email_pending",
        ),
        migrations.RemoveField(
            model_name="notification",
            name="is_push_pending",
        ),
        migrations.AddField(
            model_name="pendingdelivery",
            name="notification",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="pending_deliveries",
                to="notifications.notification",
            ),
        ),
    ]
