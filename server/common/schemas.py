"""The base class and field types of every request, response and document."""

from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from common import limits

MIN_DATETIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_DATETIME = datetime(9999, 1, 1, tzinfo=UTC)
MAX_SAFE_INTEGER = 2**53 - 1


def simplify_json_schema(schema: dict[str, Any]) -> None:
    """Describe the canonical form: defaults are filled in, and an optional field is never null."""
    required_names = []
    for name, field in schema["properties"].items():
        field.pop("title", None)
        if field.pop("default", ...) is not None:
            required_names.append(name)
        elif "anyOf" in field:
            field.update(field.pop("anyOf")[0])
    schema["required"] = required_names


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        allow_inf_nan=False,
        json_schema_extra=simplify_json_schema,
        serialize_by_alias=True,
        strict=True,
        validate_by_name=True,
    )


def parse_iso_datetime(value: object) -> object:
    return datetime.fromisoformat(value) if isinstance(value, str) else value


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_DATETIME <= value < MAX_DATETIME:
        raise ValueError(f"year must be from {MIN_DATETIME.year} to {MAX_DATETIME.year - 1}")
    return value.astimezone(UTC)


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def format_cursor(value: datetime) -> str:
    return value.isoformat(timespec="microseconds").replace("+00:00", "Z")


UtcDatetime = Annotated[
    AwareDatetime,
    BeforeValidator(parse_iso_datetime),
    AfterValidator(convert_to_utc),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
# The precision and format of JavaScript's `Date.toISOString`, so that a value round-trips.
Timestamp = Annotated[
    UtcDatetime,
    AfterValidator(truncate_to_milliseconds),
    PlainSerializer(format_timestamp, when_used="json"),
]
Cursor = Annotated[UtcDatetime, PlainSerializer(format_cursor, when_used="json")]

# PostgreSQL cannot store NUL in text.
Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]
Identifier = Annotated[Text, Field(min_length=1, max_length=limits.MAX_ID_LENGTH)]
Name = Annotated[Text, Field(min_length=1, max_length=limits.MAX_NAME_LENGTH)]
Count = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: dict[str, list[str]] | None = None
