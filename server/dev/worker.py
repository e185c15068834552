"""The development worker and scheduler."""

from curbsight.pipeline import SignReader
from curbsight.tasks import create_worker_app
from dev.services import create_dev_services
from dev.settings import DevSettings

settings = DevSettings()
app = create_worker_app(
    create_dev_services(settings), lambda: SignReader(settings.reader_thread_count)
)
