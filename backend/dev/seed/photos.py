"""Illustrations that stand in for camera photos in the sample data."""

import io
import math
import uuid
from collections.abc import Callable
from functools import cache
from typing import Literal

from django.core.files.base import ContentFile
from PIL import Image
from PIL.ImageDraw import ImageDraw

from siteway.accounts.models import User
from siteway.photos.models import Photo

PhotoSubject = Literal["cargo", "vehicle_part"]

CANVAS_SIZE_PX = (1600, 1200)
# ImageDraw does not antialias, so the canvas is scaled down.
OUTPUT_SIZE_PX = (1024, 768)


def create_sample_photo(*, uploader: User, subject: PhotoSubject) -> Photo:
    photo_id = uuid.uuid4()
    file = ContentFile(render_jpeg(subject), name=f"{photo_id}.jpg")
    return Photo.objects.create(id=photo_id, uploader=uploader, file=file)


@cache
def render_jpeg(subject: PhotoSubject) -> bytes:
    image = Image.new("RGB", CANVAS_SIZE_PX)
    DRAW_FUNCTION_BY_SUBJECT[subject](ImageDraw(image))
    output = io.BytesIO()
    image.resize(OUTPUT_SIZE_PX, Image.Resampling.LANCZOS).save(output, "JPEG", quality=88)
    return output.getvalue()


def draw_cargo(canvas: ImageDraw) -> None:
    """Draw cement bags on a pallet in a yard, with one torn bag beside it."""
    draw_yard(canvas)
    canvas.ellipse((170, 960, 1190, 1070), fill="#a3947c")
    for left in (270, 630, 990):
        canvas.rectangle((left, 950, left + 100, 1000), fill="#7d5632")
    for top in (920, 995):
        canvas.rounded_rectangle((250, top, 1110, top + 34), 6, fill="#b07d48")
    for row_index, bag_count in enumerate((3, 3, 3, 2)):
        for column_index in range(bag_count):
            draw_bag(canvas, left=680 - bag_count * 135 + column_index * 270, top=805 - row_index * 112)
    canvas.ellipse((1300, 1035, 1570, 1115), fill="#8f9398")
    draw_bag(canvas, left=1160, top=965)
    torn_corner = [(1432, 990), (1385, 1010), (1405, 1028), (1360, 1046), (1378, 1082), (1480, 1082)]
    canvas.polygon(torn_corner, fill="#8f9398")


def draw_yard(canvas: ImageDraw) -> None:
    canvas.rectangle((0, 0, 1600, 720), fill="#b5dcf0")
    canvas.circle((260, 200), 90, fill="#fff2c2")
    canvas.rounded_rectangle((520, 170, 860, 240), 35, fill="#f2f9fd")
    canvas.rounded_rectangle((600, 125, 780, 220), 45, fill="#f2f9fd")
    canvas.polygon([(900, 720), (900, 370), (1270, 240), (1600, 355), (1600, 720)], fill="#7794a8")
    canvas.rectangle((1150, 450, 1450, 720), fill="#4f6879")
    canvas.rectangle((0, 510, 400, 720), fill="#d9784a")
    for left in range(25, 400, 45):
        canvas.line((left, 530, left, 700), fill="#bd6238", width=12)
    canvas.rectangle((0, 720, 1600, 1200), fill="#c2b397")


def draw_bag(canvas: ImageDraw, *, left: int, top: int) -> None:
    canvas.rounded_rectangle((left, top, left + 270, top + 116), 40, fill="#f0e6d2", outline="#c4b493", width=5)
    canvas.rectangle((left + 85, top + 5, left + 185, top + 111), fill="#2f8f6f")
    canvas.circle((left + 135, top + 58), 24, fill="#f0e6d2")


def draw_vehicle_part(canvas: ImageDraw) -> None:
    """Draw a wheel in its arch, with a crack in the tyre circled."""
    center_x, center_y = center = (800, 650)
    canvas.rectangle((0, 0, 1600, 740), fill="#e9eef3")
    canvas.rectangle((0, 40, 1600, 105), fill="#2f8f6f")
    canvas.circle(center, 500, fill="#181b21")
    canvas.rectangle((0, 740, 1600, 940), fill="#181b21")
    canvas.rectangle((0, 940, 1600, 1200), fill="#9aa0a8")
    canvas.ellipse((340, 1015, 1260, 1115), fill="#747a83")
    for radius, color in ((420, "#2d3139"), (365, "#3a3f49"), (270, "#cfd5dc"), (238, "#a9b1bb"), (112, "#dde2e8")):
        canvas.circle(center, radius, fill=color)
    for index in range(8):
        cosine, sine = math.cos(index * math.tau / 8), math.sin(index * math.tau / 8)
        canvas.circle((center_x + 176 * cosine, center_y + 176 * sine), 34, fill="#2d3139")
        canvas.circle((center_x + 80 * cosine, center_y + 80 * sine), 12, fill="#6f7883")
    canvas.circle(center, 44, fill="#8d96a1")
    canvas.line([(1010, 385), (1052, 410), (1040, 438), (1088, 462), (1092, 500)], fill="#0c0d10", width=12)
    canvas.circle((1056, 442), 105, outline="#ffb84a", width=14)


DRAW_FUNCTION_BY_SUBJECT: dict[PhotoSubject, Callable[[ImageDraw], None]] = {
    "cargo": draw_cargo,
    "vehicle_part": draw_vehicle_part,
}
