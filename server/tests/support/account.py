from functools import cached_property, partialmethod
from uuid import UUID, uuid4

from dev.sign_in import TEST_LOGIN_CODE
from tests.support.clock import TIMEZONE
from tests.support.photos import BLANK_PHOTO

LOCATION = {"lat": 40.712776, "lng": -74.005974, "address": "418 Alder Street"}


class Account:
    """Signs in through `client`, then sends requests with the session's token."""

    def __init__(self, client, clock, email):
        self.client = client
        self._clock = clock
        self.email = email
        client.post("/auth/code", json={"email": email}).raise_for_status()
        response = client.post("/auth/verify", json={"email": email, "code": TEST_LOGIN_CODE})
        self.token = response.raise_for_status().json()["token"]
        self.headers = {"Authorization": f"Bearer {self.token}"}

    @cached_property
    def id(self):
        return UUID(self.get("/me").json()["id"])

    def send_request(self, method, path, **options):
        return self.client.request(method, path, headers=self.headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def upload_scan(self, *, scan_id=None, photo=BLANK_PHOTO, taken_at=None, **fields):
        form = {
            "id": str(scan_id or uuid4()),
            "takenAt": (taken_at or self._clock()).isoformat(),
            "timezone": TIMEZONE,
            **fields,
        }
        return self.post("/scans", data=form, files={"photo": ("photo.jpg", photo)})

    def create_scan(self, **fields):
        return self.upload_scan(**fields).raise_for_status().json()

    def get_scan(self, scan_id):
        return self.get(f"/scans/{scan_id}").raise_for_status().json()

    def list_scans(self):
        return self.get("/scans").raise_for_status().json()["items"]

    def get_usage(self, timezone=TIMEZONE):
        return self.get("/usage", params={"timezone": timezone}).raise_for_status().json()

    def buy_premium(self):
        body = {"store": "app_store", "receipt": f"fake:monthly:active:{uuid4()}"}
        self.post("/subscription/verify", json=body).raise_for_status()

    def save_reminder(self, scan, **fields):
        body = {"deadline": scan["parkUntil"], "leadMinutes": 15, "localNotificationId": "first"}
        return self.put(f"/scans/{scan['id']}/reminder", json=body | fields)
