"""The release entry of the worker and the scheduler: `celery --app curbsight.worker ...`."""

from curbsight.config import Settings
from curbsight.pipeline import SignReader
from curbsight.services import create_services
from curbsight.tasks import create_worker_app

settings = Settings()
app = create_worker_app(create_services(settings), lambda: SignReader(settings.reader_thread_count))
