from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from common.schemas import format_timestamp
from tests.builders import build_card, format_time
from tests.sync import list_history, pull, pull_one, push_one


def push_edit(client, device_id, edit_number, name, minute, base_minute=None):
    card = build_card(name=name, updatedAt=format_time(minute), editNumber=edit_number)
    if base_minute is not None:
        card["baseUpdatedAt"] = format_time(base_minute)
    return push_one(client, card, device_id)


@pytest.fixture(autouse=True)
def _store_original(api_client):
    push_edit(api_client, "phone", 1, "Original", minute=10)


def test_edit_of_the_current_version_is_stored_without_conflict(api_client):
    result = push_edit(api_client, "tablet", 1, "Edited", minute=11, base_minute=10)

    assert result == {
        "id": "card-1",
        "status": "stored",
        "updatedAt": "2020-09-01T12:11:00.000Z",
        "conflictCount": 0,
    }
    assert list_history(api_client) == [("Original", "replaced")]


def test_edit_from_a_slow_clock_is_raised_above_its_base(api_client):
    result = push_edit(api_client, "tablet", 1, "Edited", minute=5, base_minute=10)

    assert (result["status"], result["updatedAt"]) == ("stored", "2020-09-01T12:10:00.001Z")


def test_device_replaces_its_own_version_without_a_base(api_client):
    result = push_edit(api_client, "phone", 2, "Edited", minute=5)

    assert (result["status"], result["conflictCount"]) == ("stored", 0)


def test_later_edit_wins_a_conflict(api_client):
    result = push_edit(api_client, "tablet", 1, "Later", minute=11, base_minute=1)

    assert (result["status"], result["conflictCount"]) == ("stored", 1)
    assert list_history(api_client) == [("Original", "superseded")]


def test_earlier_edit_loses_a_conflict(api_client):
    result = push_edit(api_client, "tablet", 1, "Earlier", minute=9, base_minute=1)

    assert (result["status"], result["document"]["name"]) == ("superseded", "Original")
    assert list_history(api_client) == [("Earlier", "superseded")]


def test_tie_keeps_the_stored_version(api_client):
    push_edit(api_client, "tablet", 1, "Tied", minute=10)

    assert pull_one(api_client)["name"] == "Original"


def test_lost_conflict_reaches_the_other_devices(api_client):
    cursor = pull(api_client)["cursor"]

    push_edit(api_client, "tablet", 1, "Earlier", minute=9)

    assert pull(api_client, cursor)["documents"][0]["conflictCount"] == 1


def test_retry_of_the_current_version_changes_nothing(api_client):
    first_result = push_edit(api_client, "phone", 2, "Edited", minute=5)
    cursor = pull(api_client)["cursor"]

    assert push_edit(api_client, "phone", 2, "Edited", minute=5) == first_result
    assert pull(api_client, cursor)["documents"] == []


def test_stale_retry_does_not_replace_a_newer_edit_of_the_device(api_client):
    push_edit(api_client, "phone", 2, "Edited", minute=11)

    result = push_edit(api_client, "phone", 1, "Original", minute=10)

    assert (result["status"], result["document"]["name"]) == ("superseded", "Edited")


def test_retry_after_an_edit_of_another_device_is_not_a_conflict(api_client):
    push_edit(api_client, "tablet", 1, "Edited", minute=11, base_minute=10)

    result = push_edit(api_client, "phone", 1, "Original", minute=10)

    assert (result["status"], result["conflictCount"]) == ("superseded", 0)


def test_retry_of_a_lost_conflict_is_archived_once(api_client):
    for _ in range(2):
        push_edit(api_client, "tablet", 1, "Earlier", minute=9)

    assert list_history(api_client) == [("Earlier", "superseded")]


def test_same_version_from_another_device_is_not_a_conflict(api_client):
    result = push_edit(api_client, "tablet", 1, "Original", minute=10)

    assert (result["status"], result["conflictCount"]) == ("stored", 0)


@pytest.mark.parametrize(("minute", "expected_name"), [(9, "Original"), (11, "Plain")])
def test_push_without_edit_number_is_plain_last_writer_wins(api_client, minute, expected_name):
    push_one(api_client, build_card(name="Plain", updatedAt=format_time(minute)), "phone")

    assert pull_one(api_client)["name"] == expected_name


def test_clock_over_five_minutes_ahead_is_clamped_to_server_time(api_client):
    updated_at = format_timestamp(timezone.now() + timedelta(hours=1))

    result = push_one(api_client, build_card(updatedAt=updated_at))

    assert datetime.fromisoformat(result["updatedAt"]) <= timezone.now()


def test_clock_under_five_minutes_ahead_is_kept(api_client):
    updated_at = format_timestamp(timezone.now() + timedelta(minutes=4))

    assert push_one(api_client, build_card(updatedAt=updated_at))["updatedAt"] == updated_at


def test_deletion_syncs_with_the_content(api_client):
    push_one(api_client, build_card(deleted=True, updatedAt=format_time(11)))

    document = pull_one(api_client)
    assert (document["deleted"], document["name"]) == (True, "Flood")
