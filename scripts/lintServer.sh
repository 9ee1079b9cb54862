#!/usr/bin/env bash
# Lints and type-checks the server, and checks that its migrations and openapi.json are current.
set -euo pipefail
cd "$(dirname "$0")/../server"

poetry run ruff check .
poetry run ruff format --check .
poetry run mypy

data_directory=$(mktemp -d)
trap 'rm -r "$data_directory"' EXIT
export DATABASE_URL="sqlite:///$data_directory/daytile.db"
poetry run alembic upgrade head
poetry run alembic check

if ! poetry run python -m app.cli export-openapi | cmp --silent - openapi.json; then
  echo 'server/openapi.json is stale: run `npm run generate:api`' >&2
  exit 1
fi
