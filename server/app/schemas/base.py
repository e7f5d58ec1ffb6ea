from collections.abc import Iterable

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class WireModel(BaseModel):
    """A request or response body. JSON keys are camelCase."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ErrorBody(WireModel):
    code: str
    message: str


def describe_validation_error(field_path: Iterable[int | str], error_type: str) -> str:
    """Name the field and the violated rule. Pydantic's own message can contain the value."""
    return f"{'.'.join(str(segment) for segment in field_path)}: {error_type}"
