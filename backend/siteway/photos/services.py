import hashlib
from typing import TYPE_CHECKING
from uuid import UUID

from django.core.files.base import ContentFile

from siteway.accounts.models import User
from siteway.core.constants import MAX_FILE_BYTES
from siteway.core.errors import PayloadTooLargeError, RuleViolationError
from siteway.core.idempotency import create_idempotently
from siteway.photos.encoding import reencode_photo
from siteway.photos.models import Photo

if TYPE_CHECKING:
    from django.core.files import File


def upload_photo(*, record_id: UUID, uploader: User, file: "File[bytes]") -> bool:
    """Store `file` and return True, or return False if this call repeats an earlier upload."""
    if file.size > MAX_FILE_BYTES:
        raise PayloadTooLargeError("photo_too_large", "This photo is larger than 10 MB.", field="file")
    content = file.read()

    def create_photo() -> None:
        jpeg_file = ContentFile(reencode_photo(content), name=f"{record_id}.jpg")
        Photo.objects.create(id=record_id, uploader=uploader, file=jpeg_file)

    return create_idempotently(
        model=Photo,
        record_id=record_id,
        content={"user_id": uploader.id, "sha256": hashlib.sha256(content).hexdigest()},
        create=create_photo,
    )


def get_own_photo(photo_id: UUID, *, uploader: User, field: str) -> Photo:
    """Resolve an id from a request body. Attaching another user's photo would expose it, so that is refused."""
    photo = Photo.objects.filter(id=photo_id, uploader=uploader).first()
    if photo is None:
        raise RuleViolationError("photo_missing", "The photo was not uploaded. Attach it again.", field=field)
    return photo
