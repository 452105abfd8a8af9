"""Creates the database if it is missing, and migrates it."""

import django
import psycopg
from django.core.management import call_command
from django.db import connection
from psycopg import sql


def create_database(database_name: str) -> None:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    with psycopg.connect(**parameters, autocommit=True) as maintenance_connection:
        maintenance_connection.execute(
            sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name))
        )


def ensure_database_exists(database_name: str) -> None:
    # libpq gives a failed connection no error code, so a missing database looks like any failure.
    try:
        psycopg.connect(**connection.get_connection_params()).close()
    except psycopg.OperationalError:
        create_database(database_name)


def main() -> None:
    django.setup()
    database_name = connection.settings_dict["NAME"]
    try:
        ensure_database_exists(database_name)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f'Cannot open the PostgreSQL database "{database_name}". '
            f"Start PostgreSQL, or set DATABASE_URL. ({reason})"
        ) from error
    call_command("migrate", verbosity=0)


if __name__ == "__main__":
    main()
