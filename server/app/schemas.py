"""The base class and field types that every feature's schemas share."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, BaseModel, ConfigDict, PlainSerializer
from pydantic.alias_generators import to_camel

Language = Literal["en", "ja", "es"]


def format_timestamp(value: datetime) -> str:
    """Format like JavaScript's `toISOString`, so that the app can compare timestamps as text."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[AwareDatetime, PlainSerializer(format_timestamp, when_used="json")]


class ApiModel(BaseModel):
    """A JSON body with camelCase keys. A field with a default is optional in requests only."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
        validate_by_name=True,
    )
