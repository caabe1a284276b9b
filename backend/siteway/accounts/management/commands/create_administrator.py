import os
from getpass import getpass
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from siteway.accounts.serializers.users import UserCreateSerializer
from siteway.accounts.services.users import create_user
from siteway.core.errors import RuleViolationError
from siteway.core.exception_handler import flatten_validation_detail
from siteway.core.roles import Role

PASSWORD_VARIABLE = "ADMINISTRATOR_PASSWORD"


class Command(BaseCommand):
    help = f"Create an administrator. The password is read from {PASSWORD_VARIABLE}, or else from a prompt."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--email", required=True)
        parser.add_argument("--name", required=True)
        parser.add_argument("--employee-number", required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        serializer = UserCreateSerializer(
            data={
                "email": options["email"],
                "name": options["name"],
                "employee_number": options["employee_number"],
                "roles": [Role.ADMINISTRATOR],
                "password": os.environ.get(PASSWORD_VARIABLE) or prompt_for_password(),
            }
        )
        if not serializer.is_valid():
            errors = flatten_validation_detail(serializer.errors)
            raise CommandError("\n".join(f"{field}: {message}" for field, message in errors))
        try:
            create_user(**serializer.validated_data)
        except RuleViolationError as error:
            raise CommandError(f"{error.field}: {error.message}") from error
        self.stdout.write(f"Created administrator {serializer.validated_data['email']}.")


def prompt_for_password() -> str:
    password = getpass("Password: ")
    if password != getpass("Password (again): "):
        raise CommandError("The two passwords differ.")
    return password
