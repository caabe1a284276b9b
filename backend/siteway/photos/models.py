from django.db import models

from siteway.accounts.models import User
from siteway.core.models import BaseModel


class Photo(BaseModel):
    """A re-encoded JPEG. The app that attaches it to a record serves it, under that record's access check."""

    uploader = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    file = models.FileField(upload_to="photos/%Y/%m")

    def __str__(self) -> str:
        return str(self.id)
