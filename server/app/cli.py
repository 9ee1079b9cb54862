"""Operator commands. They work on the database that DATABASE_URL names."""

import json
import sys
from argparse import ArgumentParser, Namespace
from contextlib import closing
from datetime import UTC, date, datetime, time
from pathlib import Path
from typing import get_args

from app.database import Database
from app.errors import DomainError, NotFoundError
from app.main import create_api
from app.models.subscription import PlanName, SubscriptionStatus
from app.repositories.users import find_user_by_email
from app.schemas.billing import SubscriptionState
from app.services.backups import copy_data, locate_backup
from app.services.subscriptions import set_subscription
from app.settings import StorageSettings


def export_openapi(_arguments: Namespace) -> None:
    print(json.dumps(create_api().openapi(), indent=2))


def set_plan(arguments: Namespace) -> None:
    settings = StorageSettings()
    if not settings.database_path.is_file():
        raise FileNotFoundError(f"{settings.database_path} does not exist; check DATABASE_URL")

    with closing(Database(settings.database_url)) as database, database.begin_write() as session:
        user = find_user_by_email(session, arguments.email.strip().lower())
        if user is None:
            raise NotFoundError(f"no account has email={arguments.email}")

        subscription = set_subscription(
            session,
            user_id=user.id,
            plan=arguments.plan,
            status=arguments.status,
            period_end=arguments.period_end,
            provider_ref=arguments.provider_ref,
        )
    print(SubscriptionState.model_validate(subscription).model_dump_json())


def create_backup(arguments: Namespace) -> None:
    copy_data(source=StorageSettings(), target=locate_backup(arguments.backup_directory))


def restore_backup(arguments: Namespace) -> None:
    copy_data(source=locate_backup(arguments.backup_directory), target=StorageSettings())


def parse_utc_date(text: str) -> datetime:
    return datetime.combine(date.fromisoformat(text), time.min, UTC)


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m app.cli", description=__doc__)
    commands = parser.add_subparsers(required=True, metavar="command")

    command = commands.add_parser("export-openapi", help="print the OpenAPI document")
    command.set_defaults(run=export_openapi)

    command = commands.add_parser("set-plan", help="set a user's subscription")
    command.add_argument("email")
    command.add_argument("plan", choices=get_args(PlanName))
    command.add_argument("--status", choices=get_args(SubscriptionStatus), default="active")
    command.add_argument("--period-end", type=parse_utc_date, help="YYYY-MM-DD, at 00:00 UTC")
    command.add_argument("--provider-ref", help="your own reference, such as an invoice number")
    command.set_defaults(run=set_plan)

    command = commands.add_parser("backup", help="copy the database and avatars to a directory")
    command.add_argument("backup_directory", type=Path)
    command.set_defaults(run=create_backup)

    command = commands.add_parser("restore", help="create the database and avatars from a backup")
    command.add_argument("backup_directory", type=Path)
    command.set_defaults(run=restore_backup)
    return parser


def run_command(argument_list: list[str]) -> None:
    arguments = build_parser().parse_args(argument_list)
    try:
        arguments.run(arguments)
    except (DomainError, OSError) as error:
        sys.exit(f"error: {error}")


if __name__ == "__main__":
    run_command(sys.argv[1:])
