"""Everything outside the process that the API and the worker use."""

from collections.abc import Callable
from dataclasses import dataclass

from sqlalchemy.orm import Session, sessionmaker

from curbsight.clock import Clock
from curbsight.config import Settings


@dataclass(frozen=True, kw_only=True)
class Services:
    settings: Settings
    clock: Clock
    session_factory: sessionmaker[Session]
    generate_code: Callable[[str], str]
