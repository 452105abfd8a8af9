import gzip
import json
from datetime import timedelta

import pytest
from django.core.management import call_command
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from documents.models import Document
from tests.builders import build_card, format_time
from tests.sync import pull, pull_one, push


def build_cards(count, first_index=0, **fields):
    return [build_card(id=str(first_index + index), **fields) for index in range(count)]


def get_ids(page):
    return [document["id"] for document in page["documents"]]


def count_queries(operation):
    with CaptureQueriesContext(connection) as queries:
        operation()
    return len(queries)


def test_new_account_has_no_documents(api_client):
    page = pull(api_client)

    assert (page["documents"], page["hasMore"], page["remainingCount"]) == ([], False, 0)


def test_pull_without_changes_keeps_the_cursor(api_client):
    push(api_client, build_card())
    cursor = pull(api_client)["cursor"]

    page = pull(api_client, cursor)

    assert (page["documents"], page["cursor"]) == ([], cursor)


def test_old_offline_edit_reaches_a_device_that_synced_later(api_client):
    push(api_client, build_card(id="today", updatedAt=format_time(50)))
    cursor = pull(api_client)["cursor"]

    push(api_client, build_card(id="yesterday", updatedAt=format_time(1)))

    assert get_ids(pull(api_client, cursor)) == ["yesterday"]


def test_cursor_increases_when_the_server_clock_goes_back(api_client):
    push(api_client, build_card(id="first"))
    Document.objects.update(cursor=timezone.now() + timedelta(hours=1))
    cursor = pull(api_client)["cursor"]

    push(api_client, build_card(id="second"))

    assert get_ids(pull(api_client, cursor)) == ["second"]


def test_page_holds_200_documents(api_client):
    push(api_client, *build_cards(200))
    push(api_client, *build_cards(2, first_index=200))

    page = pull(api_client)

    assert (len(page["documents"]), page["hasMore"], page["remainingCount"]) == (200, True, 2)
    assert get_ids(pull(api_client, page["cursor"])) == ["200", "201"]


def test_page_is_limited_by_bytes(api_client):
    push(api_client, *build_cards(3, thumbnail="x" * 900_000))

    assert get_ids(pull(api_client)) == ["0", "1"]


def test_document_larger_than_a_page_comes_alone(api_client):
    push(api_client, *build_cards(1, thumbnail="é" * 1_000_000))
    push(api_client, build_card())

    assert get_ids(pull(api_client)) == ["0"]


def test_page_is_compressed_for_a_client_that_accepts_gzip(api_client):
    push(api_client, *build_cards(2))

    response = api_client.get("/sync/pull", headers={"Accept-Encoding": "br, gzip"})

    assert response["Content-Encoding"] == "gzip"
    assert get_ids(json.loads(gzip.decompress(response.content))) == ["0", "1"]


@pytest.mark.parametrize("since", ["2020-09-01T12:30:00Z", "2020-09-01T14:30:00.000+02:00"])
def test_since_takes_an_ordinary_timestamp(api_client, since):
    push(api_client, build_card())

    assert get_ids(pull(api_client, since)) == ["card-1"]


@pytest.mark.parametrize(
    "since", ["", "yesterday", "2020-09-01T12:00:00", "0001-01-01T00:00+14:00"]
)
def test_invalid_since_returns_400(api_client, since):
    assert api_client.get("/sync/pull", {"since": since}).status_code == 400


def test_sync_epoch_changes_with_each_restore(api_client):
    epochs = [pull(api_client)["syncEpoch"]]
    for _ in range(2):
        call_command("start_sync_epoch")
        epochs += [pull(api_client)["syncEpoch"], pull(api_client)["syncEpoch"]]

    assert len(set(epochs)) == 3


def test_same_id_in_two_accounts_is_two_documents(api_client, other_api_client):
    push(api_client, build_card(name="Mine"))

    push(other_api_client, build_card(name="Theirs", updatedAt=format_time(50)))

    assert (pull_one(api_client)["name"], pull_one(other_api_client)["name"]) == ("Mine", "Theirs")


def test_owner_in_the_body_is_ignored(api_client, other_api_client, coach):
    push(other_api_client, build_card(userId=str(coach.id), ownerId=str(coach.id)))

    assert pull(api_client)["documents"] == []
    assert "userId" not in pull_one(other_api_client)


def test_push_query_count_does_not_depend_on_batch_size(api_client):
    push(api_client, *build_cards(101))
    small_batch = build_cards(2, first_index=100, name="Edited")
    large_batch = build_cards(100, name="Edited") + build_cards(100, first_index=200)

    small_count = count_queries(lambda: push(api_client, *small_batch))

    assert count_queries(lambda: push(api_client, *large_batch)) == small_count


def test_pull_query_count_does_not_depend_on_page_size(api_client):
    push(api_client, build_card())
    small_count = count_queries(lambda: pull(api_client))
    push(api_client, *build_cards(200))

    assert count_queries(lambda: pull(api_client)) == small_count
