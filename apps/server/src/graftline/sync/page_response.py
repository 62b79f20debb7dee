"""Compresses a pull page further than the app's gzip middleware can."""

import zlib

from fastapi import Request, Response

GZIP_LEVEL = 8
GZIP_CONTAINER_BITS = 16 + zlib.MAX_WBITS


def build_page_response(request: Request, page_json: str) -> Response:
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(page_json, media_type="application/json")
    # Z_FILTERED skips short matches, which in random ids take more bits than the digits that they replace.
    compressor = zlib.compressobj(GZIP_LEVEL, wbits=GZIP_CONTAINER_BITS, strategy=zlib.Z_FILTERED)
    return Response(
        compressor.compress(page_json.encode()) + compressor.flush(),
        headers={"Content-Encoding": "gzip", "Vary": "Accept-Encoding"},
        media_type="application/json",
    )
