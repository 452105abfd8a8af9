"""Schemathesis sends valid and invalid requests derived from openapi.yaml to a server process."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from accounts.models import RateLimitCounter
from accounts.services import start_session
from tests.builders import build_bearer_header, create_coach

schema = schemathesis.openapi.from_path("openapi.yaml")
schema.config.phases.coverage.enabled = False


@pytest.mark.django_db(transaction=True)
@schema.parametrize()
@settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_and_is_not_a_server_error(case, server_origin):
    # An earlier case may have signed out, deleted the account or reached a rate limit.
    RateLimitCounter.objects.all().delete()
    headers = build_bearer_header(start_session(create_coach()))

    case.call_and_validate(
        base_url=server_origin,
        headers=headers,
        checks=[not_a_server_error, response_schema_conformance],
    )
