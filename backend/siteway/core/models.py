import uuid

from django.db import models
from django.utils import timezone


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class IdempotencyKey(models.Model):
    """The fingerprint of the call that created the record with this id."""

    id = models.UUIDField(primary_key=True)
    fingerprint = models.CharField(max_length=64)

    def __str__(self) -> str:
        return str(self.id)


class ReferenceNumber(models.Model):
    """Draws numbers from a database sequence, which does not block concurrent transactions."""

    def __str__(self) -> str:
        return str(self.pk)
