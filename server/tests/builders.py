"""Builds accounts, clients and documents for the tests."""

import json
from datetime import timedelta

from django.test import Client
from django.utils import timezone

from accounts.services import get_or_create_user, start_session
from entitlements.models import Subscription

EMAIL = "coach@example.test"
FIELD_OPTIONS = {
    "hashMarks": True,
    "yardLines": True,
    "numbers": True,
    "cardInfo": True,
    "hashLevel": "hs",
}


class JsonClient(Client):
    def post(self, path, data=None, **options):
        body = data if isinstance(data, bytes) else json.dumps(data or {})
        return super().post(path, body, **{"content_type": "application/json", **options})


def set_plan(user, tier="world", expires_in=timedelta(days=30), is_trial=False):
    fields = {"tier": tier, "period": "monthly", "is_trial": is_trial}
    Subscription.objects.update_or_create(
        user=user, defaults={**fields, "expires_at": timezone.now() + expires_in}
    )


def create_coach(email=EMAIL):
    user = get_or_create_user(email)
    set_plan(user)
    return user


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def build_api_client(user=None):
    return JsonClient(headers=build_bearer_header(start_session(user)) if user else None)


def format_time(minute):
    return f"2020-09-01T12:{minute:02}:00.000Z"


def build_slot(**fields):
    slot = {"slotId": "X", "role": "receiver", "x": -18.5, "y": -1, "letter": "X"}
    return {**slot, "color": "#111111", **fields}


def build_player(**fields):
    return build_slot(**{"shaded": "none", "team": "offense", **fields})


def build_line(**fields):
    points = [{"x": -18.5, "y": -1}, {"x": -18.5, "y": 10, "isCorner": False}]
    line = {"id": "X:route", "kind": "route", "points": points, "style": "solid", "end": "arrow"}
    return {**line, "color": "#111111", **fields}


def build_document(kind, **fields):
    envelope = {"id": f"{kind}-1", "kind": kind, "schemaVersion": 1, "deleted": False}
    return {**envelope, "updatedAt": format_time(10), **KIND_FIELDS[kind], **fields}


def build_card(**fields):
    return build_document("card", **fields)


KIND_FIELDS = {
    "card": {
        "name": "Flood",
        "side": "offense",
        "needsDrawing": False,
        "players": [build_player()],
        "lines": [build_line()],
        "zones": [],
        "flipped": False,
        "fieldOptions": FIELD_OPTIONS,
        "notes": "",
        "tags": ["pass"],
        "thumbnail": "<svg/>",
        "createdAt": format_time(0),
    },
    "formation": {
        "name": "Trey",
        "personnelId": "11",
        "players": [build_slot()],
        "isCustom": True,
    },
    "front": {
        "name": "Tite",
        "personnelId": "base",
        "defaultAlignment": [build_slot()],
        "alignmentsByFormation": {"trips": [build_slot()]},
        "isCustom": True,
    },
    "coverage": {
        "name": "Palms",
        "defaultAlignment": [build_slot()],
        "zones": [{"id": "z", "shape": "rect", "cx": 0, "cy": 9, "w": 8, "h": 4, "label": "Hook"}],
        "lines": [],
        "alignments": {"trips|tite": [build_slot()]},
        "assignments": {"trips|tite": {"zones": [], "lines": [build_line()]}},
        "isCustom": True,
    },
    "termOverride": {"targetKind": "formation", "targetId": "trips", "displayName": "Trio"},
    "termAlias": {"token": "trio", "columnKind": "formation", "targetKind": "ignored"},
    "script": {
        "name": "Tuesday",
        "rows": [{"id": "r", "seq": 1, "cardId": "c", "hash": "L", "situation": "", "notes": ""}],
        "callNumbers": {"flood": 1},
    },
    "playbook": {"name": "Week 1", "sections": [{"id": "s", "title": "Runs", "cardIds": ["c"]}]},
    "settings": {"defaultFieldOptions": FIELD_OPTIONS},
}
