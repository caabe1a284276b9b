import struct

import pytest
from PIL import ExifTags, Image

from siteway.core.errors import RuleViolationError
from siteway.photos.encoding import reencode_photo
from siteway.photos.tests.factories import (
    BLUE,
    RED,
    build_png_with_declared_size,
    build_sideways_jpeg,
    encode_image,
    open_image,
)

WHITE = (255, 255, 255)
JPEG_TOLERANCE = 8


def open_reencoded(content):
    return open_image(reencode_photo(content))


def get_error_code(content):
    with pytest.raises(RuleViolationError) as error_info:
        reencode_photo(content)
    return error_info.value.code


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_accepted_format_becomes_jpeg(image_format):
    image = open_reencoded(encode_image(Image.new("RGB", (40, 20), RED), image_format))

    assert (image.format, image.size) == ("JPEG", (40, 20))
    assert image.getpixel((0, 0)) == pytest.approx(RED, abs=JPEG_TOLERANCE)


def test_large_photo_is_scaled_down_in_proportion():
    assert open_reencoded(encode_image(Image.new("RGB", (4096, 3072)))).size == (2048, 1536)


@pytest.mark.parametrize(
    ("mode", "color", "save_options", "expected_color"),
    [
        ("RGBA", (255, 0, 0, 0), {}, WHITE),
        ("RGBA", (0, 0, 0, 128), {}, (127, 127, 127)),
        ("LA", (0, 0), {}, WHITE),
        ("P", 0, {"transparency": 0}, WHITE),
    ],
)
def test_transparency_is_flattened_onto_white(mode, color, save_options, expected_color):
    image = open_reencoded(encode_image(Image.new(mode, (16, 16), color), "PNG", **save_options))

    assert image.getpixel((0, 0)) == pytest.approx(expected_color, abs=JPEG_TOLERANCE)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [("I;16", 0x8000, "PNG", (128, 128, 128)), ("CMYK", (255, 255, 0, 0), "JPEG", BLUE)],
)
def test_other_color_mode_keeps_its_color(mode, color, image_format, expected_color):
    image = open_reencoded(encode_image(Image.new(mode, (16, 16), color), image_format))

    assert image.getpixel((0, 0)) == pytest.approx(expected_color, abs=JPEG_TOLERANCE)


def test_photo_with_damaged_exif_tag_is_still_turned_upright():
    ascii_type = 2
    text_entry = struct.pack(">HH", ExifTags.Base.Make, ascii_type)
    numeric_entry_with_text = struct.pack(">HH", ExifTags.Base.ImageWidth, ascii_type)
    content = build_sideways_jpeg()
    assert text_entry in content

    image = open_reencoded(content.replace(text_entry, numeric_entry_with_text))

    assert image.size == (32, 64)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_truncated_file_is_refused(image_format):
    content = encode_image(Image.radial_gradient("L"), image_format)

    assert get_error_code(content[: len(content) // 2]) == "photo_unreadable"


@pytest.mark.parametrize("image_format", ["GIF", "TIFF", "WEBP", "PDF"])
def test_other_format_is_refused(image_format):
    assert get_error_code(encode_image(Image.new("RGB", (16, 16)), image_format)) == "photo_unreadable"


def test_fifty_megapixels_are_accepted():
    assert open_reencoded(encode_image(Image.new("L", (10_000, 5_000)))).size == (2048, 1024)


@pytest.mark.parametrize("size", [(10_000, 5_001), (60_000, 60_000)])
def test_more_than_fifty_megapixels_are_refused_before_decoding(size):
    assert get_error_code(build_png_with_declared_size(*size)) == "photo_too_many_pixels"
