"""Removes scans together with their photos."""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from curbsight.scans.models import Scan
from curbsight.scans.photo_store import PhotoStore
from curbsight.scans.queries import is_accessible
from curbsight.services import Services

FREE_RETENTION = timedelta(days=7)
BATCH_SIZE = 500
# A more recent file without a row can belong to an upload that has not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)


def delete_scans(session: Session, photo_store: PhotoStore, condition: ColumnElement[bool]) -> int:
    """Delete up to BATCH_SIZE scans that match `condition`, and return how many matched."""
    scan_ids = session.scalars(select(Scan.id).where(condition).limit(BATCH_SIZE)).all()
    rows = session.execute(
        select(Scan.id, Scan.photo_path)
        # Locking through another index can deadlock with an update of that index's columns.
        .with_hint(Scan, "FORCE INDEX (PRIMARY)")
        .where(Scan.id.in_(scan_ids), condition)
        .with_for_update()
    ).all()
    # Files are deleted first: if that fails, their rows remain and a retry finds them.
    for row in rows:
        photo_store.delete_photo(row.photo_path)
    session.execute(delete(Scan).where(Scan.id.in_(row.id for row in rows)))
    return len(scan_ids)


def purge_scans(services: Services, condition: ColumnElement[bool]) -> None:
    """Delete every scan that matches `condition`, in short transactions."""
    deleted_count = BATCH_SIZE
    while deleted_count == BATCH_SIZE:
        with services.session_factory.begin() as session:
            deleted_count = delete_scans(session, services.photo_store, condition)


def purge_expired_scans(services: Services) -> None:
    purge_scans(services, ~is_accessible(services.clock()))


def purge_orphaned_photos(services: Services) -> None:
    """Delete the files of uploads whose API process died before it committed their rows."""
    cutoff = services.clock() - MIN_ORPHAN_AGE
    for shard in services.photo_store.list_shards():
        stored_paths = services.photo_store.list_photo_paths(shard, modified_before=cutoff)
        with services.session_factory() as session:
            referenced_paths = set(
                session.scalars(select(Scan.photo_path).where(Scan.photo_path.startswith(shard)))
            )
        for photo_path in stored_paths - referenced_paths:
            services.photo_store.delete_photo(photo_path)
