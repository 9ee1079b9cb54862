"""Decides, field by field, whether a change is newer than what is stored.

A version is the text `<updatedAt> <changeId>`, so text order is the order of precedence. A
record's `FieldVersions` holds the version of its latest create, and of each field edited since.
"""

from collections.abc import Set

FieldVersions = dict[str, str]

CREATE_KEY = "create"
DELETION_FIELD = "deleted_at"


def format_version(updated_at: str, change_id: str) -> str:
    return f"{updated_at} {change_id}"


def list_edited_names(versions: FieldVersions) -> Set[str]:
    return versions.keys() - {CREATE_KEY, DELETION_FIELD}


def is_newer(versions: FieldVersions, field_name: str, *, version: str, is_create: bool) -> bool:
    create_version = versions.get(CREATE_KEY, "")
    if field_name == DELETION_FIELD:
        return version > versions.get(field_name, create_version)

    # On every other field an edit beats a create, whichever is later.
    if is_create:
        return field_name not in versions and version > create_version
    return version > versions.get(field_name, "")


def merge_versions(
    versions: FieldVersions, field_names: Set[str], *, version: str, is_create: bool
) -> tuple[set[str], FieldVersions]:
    """Returns those of `field_names` that the change wins, and the versions after it."""
    winning_names = {
        name
        for name in field_names
        if is_newer(versions, name, version=version, is_create=is_create)
    }
    if not is_create:
        return winning_names, versions | dict.fromkeys(winning_names, version)

    merged_versions = versions | {CREATE_KEY: max(version, versions.get(CREATE_KEY, ""))}
    if DELETION_FIELD in winning_names:
        merged_versions[DELETION_FIELD] = version
    return winning_names, merged_versions
