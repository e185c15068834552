from datetime import timedelta

import pytest
from PIL import Image

from curbsight.scans.images import MAX_PHOTO_BYTES
from tests.support.account import LOCATION
from tests.support.fakes import EMPTY_READING
from tests.support.photos import BLANK_PHOTO, encode_image
from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"id": "1"}, "id"),
        ({"timezone": "Mars/Olympus_Mons"}, "timezone"),
        ({"timezone": "America"}, "timezone"),
        ({"lat": 90.1, "lng": 0}, "lat"),
        ({"lat": "nan", "lng": 0}, "lat"),
        ({"lat": 0, "lng": -180.1}, "lng"),
        ({"lat": 40}, "lng"),
        ({"lng": -74}, "lat"),
        ({"takenAt": "2027-01-12T15:00:00"}, "takenAt"),
        ({"takenAt": "2027-01-12T15:06:00-05:00"}, "takenAt"),
        ({"takenAt": "0001-01-01T00:00:00+14:00"}, "takenAt"),
        ({"address": "x" * 501}, "address"),
    ],
)
def test_invalid_field_is_named(account, fields, expected_field):
    assert get_error(account.upload_scan(**fields)) == (422, "invalid_request", expected_field)


def test_phone_clock_may_be_slightly_ahead(account, clock):
    assert account.upload_scan(taken_at=clock.now + timedelta(minutes=4)).status_code == 200


def test_location_is_stored_exactly(account):
    scan = account.create_scan(**LOCATION)

    assert {name: scan[name] for name in LOCATION} == LOCATION


def test_empty_location_fields_mean_no_location(account):
    scan = account.create_scan(lat="", lng="", address="")

    assert (scan["lat"], scan["lng"], scan["address"]) == (None, None, None)


def test_address_keeps_quotes_and_emoji(account):
    address = '1 O\'Farrell "St"; 100% 🚗 東京'

    assert account.create_scan(address=address)["address"] == address


@pytest.mark.parametrize(
    "photo", [b"plain text", encode_image(Image.new("RGB", (8, 8)), "GIF")], ids=["text", "gif"]
)
def test_unsupported_file_is_refused(account, photo):
    assert get_error(account.upload_scan(photo=photo)) == (422, "invalid_photo", "photo")


def test_photo_at_the_size_limit_is_accepted(account):
    assert account.upload_scan(photo=BLANK_PHOTO.ljust(MAX_PHOTO_BYTES)).status_code == 200


def test_photo_one_byte_over_the_size_limit_is_refused(account):
    response = account.upload_scan(photo=BLANK_PHOTO.ljust(MAX_PHOTO_BYTES + 1))

    assert get_error(response) == (413, "photo_too_large", "photo")


def test_unreadable_uploads_are_rate_limited(account, settings, sign_reader):
    settings.upload_limit_per_user = "2/hour"
    sign_reader.reading = EMPTY_READING

    assert [account.upload_scan().status_code for _ in range(3)] == [200, 200, 429]


def test_upload_rate_limit_is_per_user(account, settings, sign_in):
    settings.upload_limit_per_user = "1/hour"
    account.create_scan()

    assert sign_in("other@example.com").upload_scan().status_code == 200
