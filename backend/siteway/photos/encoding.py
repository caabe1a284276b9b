import io

from PIL import Image, ImageOps

from siteway.core.errors import RuleViolationError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 50_000_000
MAX_STORED_SIZE_PX = (2048, 2048)
JPEG_QUALITY = 85


def build_pixel_limit_error() -> RuleViolationError:
    return RuleViolationError("photo_too_many_pixels", "This photo is larger than 50 megapixels.", field="file")


def reencode_photo(content: bytes) -> bytes:
    """Return `content` as an upright JPEG without metadata."""
    try:
        with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise build_pixel_limit_error()
            image.thumbnail(MAX_STORED_SIZE_PX)
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise build_pixel_limit_error() from error
    except (OSError, ValueError, SyntaxError) as error:
        raise RuleViolationError(
            "photo_unreadable", "This file is not a readable JPEG, PNG or WebP photo.", field="file"
        ) from error
    # Pillow would copy the JPEG comment from `info`.
    upright_image.info.clear()
    output = io.BytesIO()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
