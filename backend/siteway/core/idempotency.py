import hashlib
import json
from collections.abc import Callable, Mapping
from typing import Any
from uuid import UUID

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models, transaction

from siteway.core.errors import ConflictError
from siteway.core.models import IdempotencyKey


def compute_fingerprint(content: Mapping[str, Any]) -> str:
    return hashlib.sha256(json.dumps(content, sort_keys=True, cls=DjangoJSONEncoder).encode()).hexdigest()


@transaction.atomic
def create_idempotently(
    *, model: type[models.Model], record_id: UUID, content: Mapping[str, Any], create: Callable[[], object]
) -> bool:
    """Call `create` unless `record_id` was already created with the same `content`. Return whether it ran.

    A concurrent repeat blocks on the key's primary index until the first transaction ends.
    """
    fingerprint = compute_fingerprint({"model": model._meta.label, **content})
    key, is_new_key = IdempotencyKey.objects.get_or_create(id=record_id, defaults={"fingerprint": fingerprint})
    is_id_taken = is_new_key and model._default_manager.filter(pk=record_id).exists()
    if is_id_taken or key.fingerprint != fingerprint:
        raise ConflictError("id_conflict", "This was already saved with other values. Check the saved record.")
    if is_new_key:
        create()
    return is_new_key
