import pytest

from tests.builders import build_card, build_document, format_time, set_plan
from tests.sync import get_statuses, push, push_one


def build_customs(kind, count):
    return [build_document(kind, id=f"{kind}-{index}") for index in range(count)]


def build_front(index, minute, **fields):
    return build_document("front", id=f"front-{index}", updatedAt=format_time(minute), **fields)


@pytest.fixture
def client_at_limit(api_client, coach):
    set_plan(coach, "state")
    push(api_client, *build_customs("front", 10))
    return api_client


@pytest.mark.parametrize("kind", ["formation", "front", "coverage"])
@pytest.mark.parametrize(
    ("tier", "expected_count"), [("division", 0), ("state", 10), ("national", 20), ("world", 25)]
)
def test_tier_limits_the_stored_count(api_client, coach, kind, tier, expected_count):
    set_plan(coach, tier)

    results = push(api_client, *build_customs(kind, 25))

    assert get_statuses(results).count("stored") == expected_count


def test_limit_applies_to_each_kind_separately(client_at_limit):
    results = push(client_at_limit, build_front(10, 11), build_document("coverage"), build_card())

    assert get_statuses(results) == ["limit_reached", "stored", "stored"]


def test_limit_ignores_the_is_custom_flag(client_at_limit):
    assert push_one(client_at_limit, build_front(10, 11, isCustom=False))["code"] == "limit_reached"


def test_deletion_makes_room_in_the_same_batch(client_at_limit):
    results = push(client_at_limit, build_front(0, 11, deleted=True), build_front(10, 11))

    assert get_statuses(results) == ["stored", "stored"]


def test_undeletion_counts_toward_the_limit(client_at_limit):
    push(client_at_limit, build_front(0, 11, deleted=True), build_front(10, 11))

    assert push_one(client_at_limit, build_front(0, 12))["code"] == "limit_reached"


def test_existing_custom_is_editable_after_a_downgrade(client_at_limit, coach):
    set_plan(coach, "division")

    assert push_one(client_at_limit, build_front(0, 11, name="Mint"))["status"] == "stored"


def test_rejected_edit_is_stored_when_sent_again_after_an_upgrade(client_at_limit, coach):
    front = build_front(10, 11, editNumber=1)
    push_one(client_at_limit, front, "phone")
    set_plan(coach, "national")

    assert push_one(client_at_limit, front, "phone")["status"] == "stored"
