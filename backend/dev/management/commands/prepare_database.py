from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import transaction

from dev.database import create_database
from dev.seed.company import seed_company
from dev.seed.inspections import seed_inspections
from dev.seed.journeys import seed_journeys
from dev.seed.rides import seed_rides
from siteway.accounts.models import User
from siteway.core.health import is_redis_reachable
from siteway.notifications.models import PendingDelivery


class Command(BaseCommand):
    help = "Create and migrate the development database, and seed it if it has no users."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        if not is_redis_reachable():
            raise CommandError("Redis is unreachable. Start it or set REDIS_URL.")
        create_database(is_recreated=options["reset"])
        call_command("migrate", verbosity=0)
        if not User.objects.exists():
            self.stdout.write("Seeding the sample company.")
            seed_database()


@transaction.atomic
def seed_database() -> None:
    company = seed_company()
    seed_rides(company)
    seed_journeys(company)
    seed_inspections(company)
    PendingDelivery.objects.all().delete()
