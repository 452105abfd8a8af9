"""The parts of a drawing. Coordinates are yards from the ball: x is lateral and y is depth."""

from typing import Annotated, Literal

from pydantic import Field

from common import limits
from common.schemas import Identifier, Schema, Text

Team = Literal["offense", "defense"]
Coordinate = Annotated[float, Field(ge=-limits.MAX_COORDINATE, le=limits.MAX_COORDINATE)]
Extent = Annotated[float, Field(ge=0, le=2 * limits.MAX_COORDINATE)]
Color = Annotated[str, Field(pattern=r"^#(?:[0-9a-fA-F]{3}){1,2}$")]


class PlayerSlot(Schema):
    slot_id: Identifier
    role: Annotated[Text, Field(max_length=limits.MAX_ROLE_LENGTH)]
    x: Coordinate
    y: Coordinate
    letter: Annotated[Text, Field(min_length=1, max_length=limits.MAX_LETTER_LENGTH)]
    number: Annotated[int, Field(ge=0, le=limits.MAX_PLAYER_NUMBER)] | None = None
    color: Color


class CardPlayer(PlayerSlot):
    shaded: Literal["none", "left", "right"]
    team: Team


class LinePoint(Schema):
    x: Coordinate
    y: Coordinate
    is_corner: bool | None = Field(
        None,
        description="`false` curves the line through this point. Otherwise it is a sharp break.",
    )


class ActionLine(Schema):
    id: Identifier
    player_slot_id: Identifier | None = None
    target_slot_id: Identifier | None = None
    kind: Literal["route", "block", "coverage", "blitz", "stunt", "motion"]
    purpose: Literal["carry", "fake", "ballFlight"] | None = None
    points: list[LinePoint] = Field(
        min_length=2,
        max_length=limits.MAX_LINE_POINTS,
        description="Absolute yards, starting at the player's center or at the end of his motion.",
    )
    style: Literal["solid", "dashed"]
    end: Literal["arrow", "tee", "none"]
    color: Color
    preset_key: Identifier | None = Field(
        None, description="Names the preset rule that drew the line. Absent on a freehand line."
    )


class Zone(Schema):
    id: Identifier
    player_slot_id: Identifier | None = None
    shape: Literal["ellipse", "rect"]
    cx: Coordinate
    cy: Coordinate
    w: Extent
    h: Extent
    label: Annotated[Text, Field(max_length=limits.MAX_ZONE_LABEL_LENGTH)]


class FieldOptions(Schema):
    hash_marks: bool
    yard_lines: bool
    numbers: bool
    card_info: bool
    hash_level: Literal["hs", "college", "pro"]


Alignment = Annotated[list[PlayerSlot], Field(max_length=limits.MAX_TEAM_PLAYERS)]
Lines = Annotated[list[ActionLine], Field(max_length=limits.MAX_LINES)]
Zones = Annotated[list[Zone], Field(max_length=limits.MAX_ZONES)]


class CoverageAssignments(Schema):
    zones: Zones
    lines: Lines
