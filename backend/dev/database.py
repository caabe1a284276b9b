import psycopg
from django.conf import settings
from django.core.management import CommandError
from psycopg import sql


def create_database(*, is_recreated: bool = False) -> None:
    """Create the database of DATABASE_URL if it is missing. With `is_recreated`, drop it first."""
    database = settings.DATABASES["default"]
    name = sql.Identifier(database["NAME"])
    try:
        connection = psycopg.connect(
            dbname="postgres",
            host=database["HOST"],
            port=database["PORT"],
            user=database["USER"],
            password=database["PASSWORD"],
            connect_timeout=5,
            autocommit=True,
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise CommandError(f"PostgreSQL is unreachable. Start it or set DATABASE_URL ({cause}).") from error
    with connection:
        if is_recreated:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database["NAME"]]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
