import re
import resource
import sys
from pathlib import Path

import pytest

from curbsight.clock import get_system_time
from tests.support.account import Account
from tests.support.invalid_photos import INVALID_PHOTOS
from tests.support.responses import get_error
from tests.support.servers import run_api

# Less than the pixels of the smallest oversized image need.
MEMORY_HEADROOM_BYTES = 50 * 1024 * 1024

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit needs Linux")


@pytest.fixture(scope="module")
def account(environment):
    """An account on an API process that can allocate little more than it holds when idle."""
    with run_api(environment) as (process, client):
        account = Account(client, get_system_time, "uploader@example.com")
        status = Path(f"/proc/{process.pid}/status").read_text()
        limit = int(re.search(r"VmData:\s+(\d+) kB", status)[1]) * 1024 + MEMORY_HEADROOM_BYTES
        resource.prlimit(process.pid, resource.RLIMIT_DATA, (limit, limit))
        yield account


@pytest.mark.parametrize(
    ("name", "expected_error"),
    [
        ("empty", (422, "invalid_photo", "photo")),
        ("truncated", (422, "invalid_photo", "photo")),
        ("64 MB", (413, "request_too_large", None)),
        ("64 megapixels", (413, "photo_too_large", "photo")),
        ("decompression bomb", (413, "photo_too_large", "photo")),
    ],
)
def test_invalid_photo_is_refused_under_a_memory_cap(account, name, expected_error):
    assert get_error(account.upload_scan(photo=INVALID_PHOTOS[name]())) == expected_error
