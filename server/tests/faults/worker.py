"""The release worker with a BlockingSignReader in place of the models."""

import os

from curbsight.config import Settings
from curbsight.services import create_services
from curbsight.tasks import create_worker_app
from tests.faults.blocking_reader import BlockingSignReader

app = create_worker_app(
    create_services(Settings()), lambda: BlockingSignReader(int(os.environ["READER_CONTROL_PORT"]))
)
