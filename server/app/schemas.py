"""The base class and field types that every feature's schemas share."""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, PlainSerializer
from pydantic.alias_generators import to_camel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
TIMESTAMP_UPPER_BOUND = datetime(2200, 1, 1, tzinfo=UTC)

Language = Literal["en", "ja", "es"]


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    """Format like JavaScript's `toISOString`, so that the app can compare timestamps as text."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


UntruncatedTimestamp = Annotated[
    AwareDatetime,
    Field(ge=EPOCH, lt=TIMESTAMP_UPPER_BOUND),
    PlainSerializer(format_timestamp, when_used="json"),
]
# Truncated on input, so that the server compares two timestamps as the app does.
Timestamp = Annotated[UntruncatedTimestamp, AfterValidator(truncate_to_milliseconds)]

# PostgreSQL cannot store NUL. Matching a pattern also rejects lone surrogates.
Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]


class ApiModel(BaseModel):
    """A JSON body with camelCase keys. A field with a default is optional in requests only."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
        validate_by_name=True,
    )
