import struct
from io import BytesIO

from PIL import Image


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", color="red", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def encode_box(name, content):
    return struct.pack(">I", len(content) + 8) + name + content


def encode_recording(duration_seconds):
    """Return the smallest MPEG-4 file that declares a duration."""
    movie_header = struct.pack(">5I", 0, 0, 0, 1000, duration_seconds * 1000) + bytes(80)
    return (
        encode_box(b"ftyp", b"M4A " + bytes(4) + b"isom")
        + encode_box(b"moov", encode_box(b"mvhd", movie_header))
        + encode_box(b"mdat", bytes(64))
    )
