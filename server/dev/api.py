"""The development API, which the browser preview may also call."""

from fastapi.middleware.cors import CORSMiddleware

from curbsight.api import create_app
from dev.services import create_dev_services
from dev.settings import DevSettings

# Wrapping the whole app puts the CORS headers on 500 responses too.
app = CORSMiddleware(
    create_app(create_dev_services(DevSettings())),
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)
