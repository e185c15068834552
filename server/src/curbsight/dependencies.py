"""Gives routes the services that the app was created with."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from curbsight.services import Services


async def _get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


AppServices = Annotated[Services, Depends(_get_services)]
