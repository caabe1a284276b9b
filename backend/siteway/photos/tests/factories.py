import io
import struct
import zlib

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from siteway.accounts.tests.factories import UserFactory
from siteway.photos.models import Photo

RED = (255, 0, 0)
BLUE = (0, 0, 255)


def encode_image(image, image_format="JPEG", **save_options):
    output = io.BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def open_image(content):
    return Image.open(io.BytesIO(content))


def build_image_file(size=(40, 20)):
    return SimpleUploadedFile("photo.jpg", encode_image(Image.new("RGB", size)))


def build_sideways_jpeg():
    """Build a 64 x 32 JPEG with EXIF orientation 6, GPS tags, XMP and a comment. Upright, it is red above blue."""
    image = Image.new("RGB", (64, 32), BLUE)
    image.paste(RED, (0, 0, 32, 32))
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Phone maker"})
    exif.get_ifd(ExifTags.IFD.GPSInfo).update({ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (4, 48, 5)})
    return encode_image(image, exif=exif, xmp=b"<x:xmpmeta/>", comment="Pipe Yard")


def build_png_with_declared_size(width, height):
    """Build a one-pixel PNG whose header declares another size."""
    content = encode_image(Image.new("1", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


class PhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Photo

    uploader = factory.SubFactory(UserFactory)
    file = factory.LazyFunction(build_image_file)
