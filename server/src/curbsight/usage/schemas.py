from datetime import datetime

from pydantic import Field

from curbsight.schemas import CamelModel


class Usage(CamelModel):
    used: int = Field(description="Scans completed on the current quota day.")
    limit: int | None = Field(description="Null if unlimited.")
    remaining: int | None = Field(
        description="The limit minus completed scans and scans in progress. Null if unlimited."
    )
    resets_at: datetime = Field(description="The local midnight that ends the quota day.")
