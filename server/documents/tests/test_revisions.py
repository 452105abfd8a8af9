from datetime import timedelta

import pytest
from django.utils import timezone

from documents.models import Revision
from documents.tasks import prune_expired_revisions
from tests.builders import build_card, format_time
from tests.sync import list_history, push


def push_versions(client, count, **fields):
    for number in range(1, count + 1):
        card = build_card(name=f"v{number}", updatedAt=format_time(number), **fields)
        push(client, {**card, "editNumber": number}, device_id="phone")


def test_history_is_newest_first_without_the_current_version(api_client):
    push_versions(api_client, 3)

    assert list_history(api_client) == [("v2", "replaced"), ("v1", "replaced")]


def test_revision_holds_the_whole_document(api_client):
    push_versions(api_client, 2)

    [revision] = api_client.get("/documents/card-1/revisions").json()["revisions"]

    assert revision["document"] == build_card(name="v1", updatedAt="2020-09-01T12:01:00.000Z")


def test_history_continues_before_the_last_revision_of_a_page(api_client):
    push_versions(api_client, 4, thumbnail="x" * 900_000)
    first_page = api_client.get("/documents/card-1/revisions").json()

    query = {"before": first_page["revisions"][-1]["id"]}
    second_page = api_client.get("/documents/card-1/revisions", query).json()

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert [revision["document"]["name"] for revision in second_page["revisions"]] == ["v1"]


def test_history_of_another_account_is_not_found(api_client, other_api_client):
    push_versions(api_client, 2)

    assert other_api_client.get("/documents/card-1/revisions").status_code == 404


def test_same_id_in_another_account_has_its_own_history(api_client, other_api_client):
    push_versions(api_client, 2)
    push_versions(other_api_client, 1)

    assert list_history(other_api_client) == []


def test_id_with_nul_returns_400(api_client):
    assert api_client.get("/documents/a%00b/revisions").status_code == 400


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_pruning_keeps_revisions_for_30_days(api_client, age_days, expected_count):
    push_versions(api_client, 2)
    Revision.objects.update(archived_at=timezone.now() - timedelta(days=age_days))

    prune_expired_revisions()

    assert Revision.objects.count() == expected_count
