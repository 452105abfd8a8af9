from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
import requests

from accounts.models import SignInCode, User
from documents.models import Revision
from tests.builders import EMAIL, JsonClient, build_card, build_document, format_time, set_plan
from tests.sync import get_statuses

pytestmark = pytest.mark.django_db(transaction=True)


def post_concurrently(url, bodies, headers=None):
    with ThreadPoolExecutor(len(bodies)) as executor:
        return list(
            executor.map(lambda body: requests.post(url, json=body, headers=headers), bodies)
        )


def test_paged_pull_misses_nothing_during_concurrent_pushes(server_origin, auth_header):
    def push_batches(device_index):
        for batch_index in range(8):
            cards = [build_card(id=f"{device_index}-{batch_index}-{index}") for index in range(40)]
            url = f"{server_origin}/sync/push"
            requests.post(url, json={"documents": cards}, headers=auth_header).raise_for_status()

    pulled_ids = []
    cursor = None
    with ThreadPoolExecutor() as executor:
        pushes = [executor.submit(push_batches, device_index) for device_index in range(4)]
        while True:
            have_pushes_ended = all(future.done() for future in pushes)
            url = f"{server_origin}/sync/pull"
            page = requests.get(url, {"since": cursor}, headers=auth_header).json()
            pulled_ids += [document["id"] for document in page["documents"]]
            cursor = page["cursor"]
            if have_pushes_ended and not page["hasMore"]:
                break

    assert (len(pulled_ids), len(set(pulled_ids))) == (1280, 1280)


def test_concurrent_edits_of_one_document_are_all_kept(server_origin, auth_header):
    bodies = [{"documents": [build_card(updatedAt=format_time(minute))]} for minute in range(8)]

    post_concurrently(f"{server_origin}/sync/push", bodies, auth_header)

    [current] = requests.get(f"{server_origin}/sync/pull", headers=auth_header).json()["documents"]
    assert current["updatedAt"] == "2020-09-01T12:07:00.000Z"
    assert Revision.objects.count() == 7


def test_concurrent_pushes_do_not_exceed_the_custom_limit(server_origin, auth_header):
    set_plan(User.objects.get(), "state")
    bodies = [{"documents": [build_document("front", id=str(index))]} for index in range(14)]

    responses = post_concurrently(f"{server_origin}/sync/push", bodies, auth_header)

    statuses = get_statuses(response.json()["results"][0] for response in responses)
    assert Counter(statuses) == {"stored": 10, "limit_reached": 4}


def test_code_signs_in_only_one_of_concurrent_requests(server_origin, mailoutbox):
    JsonClient().post("/auth/code", {"email": EMAIL})
    body = {"email": EMAIL, "code": mailoutbox[0].subject[:6]}

    responses = post_concurrently(f"{server_origin}/auth/verify", [body] * 8)

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 7}


def test_concurrent_wrong_codes_get_only_five_tries(server_origin):
    JsonClient().post("/auth/code", {"email": EMAIL})

    post_concurrently(f"{server_origin}/auth/verify", [{"email": EMAIL, "code": "wrong"}] * 12)

    assert SignInCode.objects.get().failure_count == 5
