"""Calls the sync routes through Django's test client."""


def push(client, *documents, device_id=None):
    response = client.post("/sync/push", {"deviceId": device_id, "documents": documents})
    assert response.status_code == 200, response.content
    return response.json()["results"]


def push_one(client, document, device_id=None):
    return push(client, document, device_id=device_id)[0]


def pull(client, since=None):
    response = client.get("/sync/pull", {"since": since} if since else {})
    assert response.status_code == 200, response.content
    return response.json()


def pull_one(client):
    [document] = pull(client)["documents"]
    return document


def list_history(client, document_id="card-1"):
    """Return the (name, reason) of each revision, newest first."""
    revisions = client.get(f"/documents/{document_id}/revisions").json()["revisions"]
    return [(revision["document"]["name"], revision["reason"]) for revision in revisions]


def get_statuses(results):
    """Return the code of each rejected result and the status of each other one."""
    return [result.get("code", result["status"]) for result in results]
