import os
import re
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
from anyio import CapacityLimiter, to_thread
from starlette.exceptions import HTTPException
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

from swingby.media.schemas import Photo

MEDIA_URL_PREFIX = "/media"
RENDITION_NAME_PATTERN = re.compile(r"[0-9a-f]{32}\.webp")

# Decoding a large image takes several hundred MB, so a process decodes one at a time.
_decoder_limiter = CapacityLimiter(1)


async def save_photo(media_directory: Path, content: bytes) -> Photo:
    # Imported on first use, because Pillow adds about 3 MiB to a process.
    from swingby.media.image_processing import render_image

    thumbnail, header = await to_thread.run_sync(render_image, content, limiter=_decoder_limiter)
    await aiofiles.os.makedirs(media_directory, exist_ok=True)
    return Photo(
        thumbnail_path=await _write_rendition(media_directory, thumbnail),
        header_path=await _write_rendition(media_directory, header),
    )


async def _write_rendition(media_directory: Path, content: bytes) -> str:
    file_name = f"{uuid4().hex}.webp"
    async with aiofiles.open(media_directory / file_name, "wb") as file:
        await file.write(content)
    return f"{MEDIA_URL_PREFIX}/{file_name}"


class MediaFiles(StaticFiles):
    """Serves renditions as immutable: a changed photo gets a new file name."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        # Any other file in the media directory stays private.
        if not RENDITION_NAME_PATTERN.fullmatch(path):
            raise HTTPException(404)
        return await super().get_response(path, scope)

    def file_response(
        self,
        full_path: str | os.PathLike[str],
        stat_result: os.stat_result,
        scope: Scope,
        status_code: int = 200,
    ) -> Response:
        response = super().file_response(full_path, stat_result, scope, status_code)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        # The mimetypes module of Python 3.11 does not know WebP.
        response.headers["Content-Type"] = "image/webp"
        return response
