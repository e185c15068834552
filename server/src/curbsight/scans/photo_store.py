"""Photo files, on a directory that every API process and worker shares."""

import tempfile
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

from curbsight.errors import ApiError, ErrorCode

# A file's subdirectory, or shard, is the start of its random hexadecimal name.
SHARD_NAME_LENGTH = 2


def generate_photo_path() -> str:
    name = uuid4().hex
    return f"{name[:SHARD_NAME_LENGTH]}/{name}.jpg"


class PhotoStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def write_photo(self, photo_path: str, content: bytes) -> None:
        path = self._directory / photo_path
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(path, "wb") as file:
            await file.write(content)

    def read_photo(self, photo_path: str) -> bytes:
        try:
            return (self._directory / photo_path).read_bytes()
        except FileNotFoundError as error:
            raise ApiError(ErrorCode.NOT_FOUND, "The scan's photo does not exist.") from error

    def delete_photo(self, photo_path: str) -> None:
        (self._directory / photo_path).unlink(missing_ok=True)

    def list_shards(self) -> list[str]:
        return [path.name for path in self._directory.glob("[0-9a-f]" * SHARD_NAME_LENGTH)]

    def list_photo_paths(self, shard: str, *, modified_before: datetime) -> set[str]:
        photo_paths = set()
        for path in (self._directory / shard).glob("*.jpg"):
            # Its scan can be deleted between the listing and the stat call.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < modified_before.timestamp():
                    photo_paths.add(f"{shard}/{path.name}")
        return photo_paths

    def check_writable(self) -> None:
        """Raise OSError if a file cannot be created."""
        self._directory.mkdir(parents=True, exist_ok=True)
        tempfile.TemporaryFile(dir=self._directory).close()
