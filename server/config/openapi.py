"""Adds to the OpenAPI file what drf-spectacular cannot derive from the views."""

from typing import Any

from common import limits
from entitlements import plans


def add_limits(result: dict[str, Any], **_: Any) -> dict[str, Any]:
    """Publish the limits as `x-limits`, from which the app's constants are generated."""
    result["x-limits"] = {
        **{name: value for name, value in vars(limits).items() if name.isupper()},
        "GRACE_DAYS": plans.GRACE_DAYS,
        "CUSTOM_LIMITS": {tier.value: limit for tier, limit in plans.CUSTOM_LIMITS.items()},
    }
    return result
