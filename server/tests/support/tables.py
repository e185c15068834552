from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, insert, select

from curbsight.database import Base
from curbsight.scans.models import Scan
from curbsight.scans.photo_store import generate_photo_path


def count_rows(services):
    """Return the row count of each table that is not empty."""
    with services.session_factory() as session:
        return {
            name: row_count
            for name, table in Base.metadata.tables.items()
            if (row_count := session.scalar(select(func.count()).select_from(table)))
        }


def copy_scan(engine, scan_id, copy_count):
    """Insert copies of the scan's row at hourly intervals before it."""
    with engine.begin() as connection:
        row = (
            connection.execute(select(Scan.__table__).where(Scan.id == UUID(scan_id)))
            .mappings()
            .one()
        )
        copies = [
            {
                **row,
                "id": uuid4(),
                "photo_path": generate_photo_path(),
                "taken_at": row["taken_at"] - timedelta(hours=index + 1),
            }
            for index in range(copy_count)
        ]
        connection.execute(insert(Scan), copies)
