"""The release entry of the API: `uvicorn curbsight.main:app`."""

import logging

from curbsight.api import create_app
from curbsight.config import Settings
from curbsight.services import create_services

logging.basicConfig()
app = create_app(create_services(Settings()))
