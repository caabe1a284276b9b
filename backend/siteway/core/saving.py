from collections.abc import Mapping
from typing import Any

import psycopg
from django.db import IntegrityError, models, transaction

from siteway.core.errors import RuleViolationError


def assign_fields(record: models.Model, values: Mapping[str, Any]) -> None:
    for name, value in values.items():
        setattr(record, name, value)


def save_unique(record: models.Model, field_by_constraint: Mapping[str, str]) -> None:
    """Save `record`, and report a violated unique constraint as an error on the field that it covers.

    The message is the constraint's violation_error_message.
    """
    try:
        with transaction.atomic():
            record.save()
    except IntegrityError as error:
        cause = error.__cause__
        constraint_name = cause.diag.constraint_name if isinstance(cause, psycopg.Error) else None
        for constraint in record._meta.constraints:
            if constraint.name == constraint_name and constraint.name in field_by_constraint:
                field = field_by_constraint[constraint.name]
                message = str(constraint.violation_error_message)
                raise RuleViolationError(f"duplicate_{field}", message, field=field) from error
        raise
