import io

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from siteway.accounts.tests.factories import UserFactory
from siteway.photos.models import Photo


def build_image_file(*, size=(40, 20), mode="RGB", image_format="JPEG", **save_options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return SimpleUploadedFile(f"photo.{image_format.lower()}", output.getvalue())


class PhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Photo

    uploader = factory.SubFactory(UserFactory)
    file = factory.LazyFunction(build_image_file)
