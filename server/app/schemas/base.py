from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class WireModel(BaseModel):
    """A request or response body. JSON keys are camelCase."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ErrorBody(WireModel):
    code: str
    message: str
