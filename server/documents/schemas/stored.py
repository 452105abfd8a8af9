"""The stored format: one schema for each document kind."""

from collections import Counter
from typing import Annotated, Literal
from uuid import NAMESPACE_OID, uuid5

from pydantic import BeforeValidator, Field, RootModel, ValidationInfo, field_validator

from common import limits
from common.schemas import Count, Identifier, Name, Schema, Text, Timestamp
from documents.schemas.drawing import (
    Alignment,
    CardPlayer,
    CoverageAssignments,
    FieldOptions,
    Lines,
    Team,
    Zones,
)

Key = Annotated[Text, Field(max_length=limits.MAX_KEY_LENGTH)]
Tag = Annotated[Text, Field(max_length=limits.MAX_TAG_LENGTH)]
AlignmentMap = Annotated[dict[str, Alignment], Field(max_length=limits.MAX_ALIGNMENTS)]
CallNumbers = Annotated[
    dict[str, Count],
    Field(
        max_length=limits.MAX_CALL_NUMBERS,
        description="Wristband number of each call key, kept so that it survives reordering.",
    ),
]


def fill_missing_ids(items: object, info: ValidationInfo) -> object:
    """Derive each missing id from `updatedAt` and the index, so that a retry gets the same ids."""
    if not isinstance(items, list):
        return items
    return [
        {**item, "id": str(uuid5(NAMESPACE_OID, f"{info.data.get('updated_at')} {index}"))}
        if isinstance(item, dict) and item.get("id") is None
        else item
        for index, item in enumerate(items)
    ]


class DocumentBase(Schema):
    id: Identifier
    kind: str
    schema_version: Literal[1] = 1
    updated_at: Timestamp
    deleted: bool = False


class PlayCard(DocumentBase):
    kind: Literal["card"]
    name: Name
    side: Literal["offense", "defense", "special"]
    formation_id: Identifier | None = None
    front_id: Identifier | None = None
    coverage_id: Identifier | None = None
    concept_id: Identifier | None = None
    play_direction: Literal["left", "right"] | None = None
    call_key: Key | None = None
    needs_drawing: bool = False
    players: list[CardPlayer] = Field(max_length=limits.MAX_CARD_PLAYERS)
    lines: Lines
    zones: Zones
    flipped: bool
    field_options: FieldOptions
    notes: Annotated[Text, Field(max_length=limits.MAX_NOTES_LENGTH)]
    tags: list[Tag] = Field(max_length=limits.MAX_TAGS)
    thumbnail: Annotated[Text, Field(max_length=limits.MAX_THUMBNAIL_LENGTH)]
    created_at: Timestamp

    @field_validator("players")
    @classmethod
    def check_players(cls, players: list[CardPlayer]) -> list[CardPlayer]:
        if len({player.slot_id for player in players}) < len(players):
            raise ValueError("slotId must be unique on a card")
        team_sizes = Counter(player.team for player in players).values()
        if any(team_size > limits.MAX_TEAM_PLAYERS for team_size in team_sizes):
            raise ValueError(f"a team has at most {limits.MAX_TEAM_PLAYERS} players")
        return players


class CustomDocumentBase(DocumentBase):
    name: Name
    is_custom: bool = True


class CustomFormation(CustomDocumentBase):
    kind: Literal["formation"]
    personnel_id: Identifier
    players: Alignment


class CustomFront(CustomDocumentBase):
    kind: Literal["front"]
    personnel_id: Identifier
    default_alignment: Alignment
    alignments_by_formation: AlignmentMap


class CustomCoverage(CustomDocumentBase):
    """`zones` and `lines` belong to `defaultAlignment`. Map keys are "formationId|frontId"."""

    kind: Literal["coverage"]
    default_alignment: Alignment
    zones: Zones
    lines: Lines = []
    alignments: AlignmentMap
    assignments: dict[str, CoverageAssignments] = Field({}, max_length=limits.MAX_ALIGNMENTS)


class TermOverride(DocumentBase):
    kind: Literal["termOverride"]
    target_kind: Literal["personnel", "formation", "front", "coverage"]
    target_id: Identifier
    display_name: Name


class TermAlias(DocumentBase):
    kind: Literal["termAlias"]
    token: Annotated[Text, Field(max_length=limits.MAX_ALIAS_TOKEN_LENGTH)]
    column_kind: Literal["call", "formation", "play", "motion", "front", "coverage"]
    target_kind: Literal["formation", "front", "coverage", "concept", "modifier", "card", "ignored"]
    target_id: Identifier | None = None


class ScriptRow(Schema):
    id: Identifier
    seq: Count
    card_id: Identifier
    hash: Literal["L", "M", "R"]
    situation: Annotated[Text, Field(max_length=limits.MAX_SITUATION_LENGTH)]
    notes: Annotated[Text, Field(max_length=limits.MAX_ROW_NOTES_LENGTH)]
    own_call: Annotated[Text, Field(max_length=limits.MAX_OWN_CALL_LENGTH)] | None = None


class PlayScript(DocumentBase):
    kind: Literal["script"]
    name: Name
    rows: Annotated[
        list[ScriptRow], Field(max_length=limits.MAX_SCRIPT_ROWS), BeforeValidator(fill_missing_ids)
    ]
    call_numbers: CallNumbers | None = None


class PlaybookSection(Schema):
    id: Identifier
    title: Annotated[Text, Field(max_length=limits.MAX_NAME_LENGTH)]
    card_ids: list[Identifier] = Field(max_length=limits.MAX_SECTION_CARDS)


class Playbook(DocumentBase):
    kind: Literal["playbook"]
    name: Name
    sections: Annotated[
        list[PlaybookSection],
        Field(max_length=limits.MAX_PLAYBOOK_SECTIONS),
        BeforeValidator(fill_missing_ids),
    ]
    call_numbers: CallNumbers | None = None


class AccountSettings(DocumentBase):
    kind: Literal["settings"]
    default_field_options: FieldOptions
    import_perspective: Team | None = Field(
        None, description="Whose left and right the directions of an imported file mean."
    )


AnyDocument = (
    PlayCard
    | CustomFormation
    | CustomFront
    | CustomCoverage
    | TermOverride
    | TermAlias
    | PlayScript
    | Playbook
    | AccountSettings
)


class StoredDocument(RootModel[AnyDocument]):
    root: AnyDocument = Field(discriminator="kind")
