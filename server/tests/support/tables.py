from sqlalchemy import func, select

from curbsight.database import Base


def count_rows(services):
    """Return the row count of each table that is not empty."""
    with services.session_factory() as session:
        return {
            name: row_count
            for name, table in Base.metadata.tables.items()
            if (row_count := session.scalar(select(func.count()).select_from(table)))
        }
