import json

import pytest

from tests.builders import KIND_FIELDS, build_card, build_document, build_line, build_player
from tests.sync import get_statuses, pull_one, push, push_one


def build_team(player_count):
    return [build_player(slotId=str(index)) for index in range(player_count)]


def build_card_of_size(byte_count):
    card = build_card(padding="")
    card["padding"] = "x" * (byte_count - len(json.dumps(card, separators=(",", ":"))))
    return card


INVALID_FIELDS = {
    "empty name": {"name": ""},
    "61-character name": {"name": "x" * 61},
    "NUL in text": {"notes": "a\x00b"},
    "NUL in id": {"id": "a\x00b"},
    "lone surrogate in text": {"name": "\ud83c"},
    "lone surrogate in id": {"id": "\ud83c"},
    "numeric id": {"id": 7},
    "NaN string": {"players": [build_player(x="NaN")]},
    "NaN literal": {"players": [build_player(x=float("nan"))]},
    "number 100": {"players": [build_player(number=100)]},
    "markup in color": {"players": [build_player(color='"><script>')]},
    "12 players on a team": {"players": build_team(12)},
    "repeated slotId": {"players": [build_player(), build_player()]},
    "one-point line": {"lines": [build_line(points=[{"x": 0, "y": 0}])]},
    "201-point line": {"lines": [build_line(points=[{"x": 0, "y": 0}] * 201)]},
    "naive timestamp": {"updatedAt": "2020-09-01T12:00:00"},
    "numeric timestamp": {"updatedAt": 1598961600},
    "timestamp that overflows in UTC": {"updatedAt": "0001-01-01T00:00:00+14:00"},
    "negative editNumber": {"editNumber": -1},
    "deep nesting": {"extra": json.loads("[" * 400 + "]" * 400)},
}


@pytest.mark.parametrize("kind", KIND_FIELDS)
def test_document_round_trips(api_client, kind):
    document = build_document(kind)

    push(api_client, document)

    assert pull_one(api_client) == {**document, "conflictCount": 0}


@pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS)
def test_invalid_document_does_not_block_the_batch(api_client, fields):
    results = push(api_client, build_card(**fields), build_card(id="valid"))

    assert get_statuses(results) == ["invalid_document", "stored"]


def test_value_that_is_not_an_object_is_rejected(api_client):
    assert get_statuses(push(api_client, None, 7, [])) == ["invalid_document"] * 3


def test_rejection_names_the_field(api_client):
    result = push_one(api_client, build_card(players=[build_player(number=100)]))

    assert result["message"] == "card.players.0.number: Input should be less than or equal to 99"


def test_unknown_kind_is_rejected(api_client):
    assert push_one(api_client, {**build_card(), "kind": "drill"})["code"] == "unknown_kind"


def test_newer_schema_version_is_rejected(api_client):
    assert push_one(api_client, build_card(schemaVersion=2))["code"] == "unsupported_schema_version"


def test_repeated_id_is_rejected(api_client):
    assert get_statuses(push(api_client, build_card(), build_card())) == ["stored", "duplicate_id"]


def test_document_cannot_change_kind(api_client):
    push(api_client, build_card(id="shared"))

    assert push_one(api_client, build_document("front", id="shared"))["code"] == "invalid_document"


def test_null_optional_field_comes_back_absent(api_client):
    push(api_client, build_card(frontId=None, players=[build_player(number=None)]))

    card = pull_one(api_client)
    assert "frontId" not in card
    assert "number" not in card["players"][0]


def test_player_number_zero_is_kept(api_client):
    push(api_client, build_card(players=[build_player(number=0)]))

    assert pull_one(api_client)["players"][0]["number"] == 0


def test_needs_drawing_defaults_to_false(api_client):
    card = build_card()
    del card["needsDrawing"]

    push(api_client, card)

    assert pull_one(api_client)["needsDrawing"] is False


@pytest.mark.parametrize(("kind", "list_name"), [("script", "rows"), ("playbook", "sections")])
def test_retry_of_a_document_without_item_ids_is_not_a_conflict(api_client, kind, list_name):
    [item] = KIND_FIELDS[kind][list_name]
    item_without_id = {name: value for name, value in item.items() if name != "id"}
    document = build_document(kind, **{list_name: [item_without_id]})
    push(api_client, document)

    result = push_one(api_client, document)

    assert (result["status"], result["conflictCount"]) == ("stored", 0)


def test_equal_sections_without_ids_get_distinct_ids(api_client):
    push(api_client, build_document("playbook", sections=[{"title": "Runs", "cardIds": []}] * 2))

    assert len({section["id"] for section in pull_one(api_client)["sections"]}) == 2


def test_timestamp_is_normalized_to_utc_milliseconds(api_client):
    push(api_client, build_card(updatedAt="2020-09-01T07:00:00.123456-05:00"))

    assert pull_one(api_client)["updatedAt"] == "2020-09-01T12:00:00.123Z"


def test_text_comes_back_as_typed(api_client):
    push(api_client, build_card(notes="<b>&\"'); -- \\ 🏈\n"))

    assert pull_one(api_client)["notes"] == "<b>&\"'); -- \\ 🏈\n"


def test_card_with_100_lines_of_200_points_is_stored(api_client):
    line = build_line(points=[{"x": -1 / 3, "y": 1 / 3, "isCorner": False}] * 200)

    result = push_one(api_client, build_card(lines=[line] * 100, thumbnail="x" * 1_000_000))

    assert result["status"] == "stored"


def test_document_at_the_byte_limit_is_stored_with_its_sync_fields(api_client):
    sync_fields = {"editNumber": 2**53 - 1, "baseUpdatedAt": "2020-09-01T12:00:00.000Z"}

    result = push_one(api_client, {**build_card_of_size(4_000_000), **sync_fields}, "phone")

    assert result["status"] == "stored"


def test_document_over_the_byte_limit_is_rejected(api_client):
    assert push_one(api_client, build_card_of_size(4_001_000))["code"] == "document_too_large"


def test_batch_of_201_returns_400(api_client):
    response = api_client.post("/sync/push", {"documents": [build_card()] * 201})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["documents"])
