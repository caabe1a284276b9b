import io
from contextlib import suppress

from PIL import Image, ImageOps

from siteway.core.errors import RuleViolationError

# The app sends JPEG. WebP is excluded because its decoder allocates 12 bytes for each pixel.
ACCEPTED_FORMATS = ["JPEG", "PNG"]
MAX_PIXEL_COUNT = 50_000_000
MAX_STORED_SIZE_PX = (2048, 2048)
THUMBNAIL_SIZE_PX = (320, 320)
JPEG_QUALITY = 85


def reencode_photo(content: bytes) -> bytes:
    """Return `content` as an upright JPEG without metadata."""
    image = decode_image(content)
    # Damaged EXIF data raises many exception types in Pillow, and is no reason to refuse readable pixels.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)
    return encode_jpeg(flatten_image(image))


def build_thumbnail(jpeg_content: bytes) -> bytes:
    """Scale a stored photo down to fit THUMBNAIL_SIZE_PX."""
    image = Image.open(io.BytesIO(jpeg_content))
    image.thumbnail(THUMBNAIL_SIZE_PX)
    return encode_jpeg(image)


def encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_image(content: bytes) -> Image.Image:
    """Decode `content`, scaled down to fit MAX_STORED_SIZE_PX."""
    try:
        image = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise build_pixel_limit_error()
        downscale_image(image)
        # An image that already fits is not decoded yet.
        image.load()
    except Image.DecompressionBombError as error:
        raise build_pixel_limit_error() from error
    except (OSError, ValueError, SyntaxError) as error:
        raise RuleViolationError(
            "photo_unreadable", "This file is not a readable JPEG or PNG photo.", field="file"
        ) from error
    return image


def downscale_image(image: Image.Image) -> None:
    # Any other filter first copies the whole image to premultiply its alpha channel.
    resample = Image.Resampling.NEAREST if image.has_transparency_data else Image.Resampling.BICUBIC
    # With the default reducing_gap of 2, a JPEG of up to 8,191 pixels a side is decoded at full size.
    image.thumbnail(MAX_STORED_SIZE_PX, resample, reducing_gap=1)


def build_pixel_limit_error() -> RuleViolationError:
    return RuleViolationError("photo_too_many_pixels", "This photo is larger than 50 megapixels.", field="file")


def flatten_image(image: Image.Image) -> Image.Image:
    """Copy the pixels, and none of the metadata, onto a white RGB background."""
    if image.mode == "I;16":
        # convert clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    rgba_image = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(rgba_image, mask=rgba_image)
    return background
