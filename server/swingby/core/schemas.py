from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

# The default of a PATCH field that may be left out but must not be null.
OMITTED: Any = None


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )

    def get_provided_fields(self) -> dict[str, Any]:
        """Return the fields present in the request, with nested models left as models."""
        return {name: getattr(self, name) for name in self.model_fields_set}

    @classmethod
    def read_fields(cls, source: object) -> dict[str, Any]:
        """Return this schema's fields read from source, to construct a subclass that adds computed ones."""
        return {name: getattr(source, name) for name in cls.model_fields}


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: dict[str, Any] = {}
