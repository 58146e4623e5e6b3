from django.http import Http404, HttpResponse

from uploads.models import Upload


def serve_upload(upload: Upload) -> HttpResponse:
    """Answer with the file. The caller has checked that the viewer may see it."""
    try:
        with upload.file.open("rb") as file:
            content = file.read()
    except FileNotFoundError as error:
        raise Http404 from error
    # Access can be revoked at any time, so no cache may keep the response.
    headers = {"Cache-Control": "private, no-store", "X-Robots-Tag": "noindex"}
    return HttpResponse(content, content_type=upload.content_type, headers=headers)
