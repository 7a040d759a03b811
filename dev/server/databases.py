"""Creates and drops the databases of the dev runner and the end-to-end tests."""

import sys

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not reachable; start it or set DATABASE_URL ({cause})")


def create_database(database_url: str, template_name: str = "template1") -> None:
    """Create the database unless it exists."""
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE {}")
        connection.execute(statement.format(sql.Identifier(name), sql.Identifier(template_name)))


def drop_database(database_url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_cluster(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


if __name__ == "__main__":
    {"create": create_database, "drop": drop_database}[sys.argv[1]](sys.argv[2])
