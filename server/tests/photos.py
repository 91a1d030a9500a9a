from io import BytesIO

from PIL import Image


def build_image(image_format="JPEG"):
    content = BytesIO()
    Image.new("RGB", (8, 8)).save(content, image_format)
    return content.getvalue()


def upload_photo(device, media_id, content):
    return device.request("POST", "/media", data={"id": media_id}, files={"file": ("photo.jpg", content, "image/jpeg")})


def download_photo(device, media_id):
    return device.request("GET", f"/media/{media_id}")
