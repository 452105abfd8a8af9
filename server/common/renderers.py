from collections.abc import Mapping
from typing import Any

from rest_framework.renderers import BaseRenderer

from common.schemas import Schema


class SchemaRenderer(BaseRenderer):
    """Renders a `Schema` as JSON, omitting the optional fields that have no value."""

    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Schema | None,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else data.model_dump_json(exclude_none=True).encode()
