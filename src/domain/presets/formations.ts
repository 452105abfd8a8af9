import { LINE_OF_SCRIMMAGE_PLAYER_Y } from "@/src/constants/field.constants";
import { PLAYER_COLORS } from "@/src/constants/theme.constants";
import { OFFENSIVE_PERSONNELS } from "@/src/domain/presets/personnels";
import type { OffensivePersonnel, SkillLetter } from "@/src/domain/presets/personnels";
import { FORMATION_LAYOUTS } from "@/src/domain/presets/formation-layouts";
import type { FormationLayout } from "@/src/domain/presets/formation-layouts";
import type { PlayerRole } from "@/src/types/card.types";
import type { Direction, PlayerSlot } from "@/src/types/document.types";

export type Formation = {
  id: string;
  name: string;
  personnelId: string;
  players: PlayerSlot[];
  /** The call, "Rt" or "Lt", that `players` shows. The other call is its mirror image. */
  listedDirection: Direction;
  isCustom: boolean;
};

const SKILL_PLAYER_COLORS: Record<SkillLetter, string> = {
  X: PLAYER_COLORS.blue,
  Z: PLAYER_COLORS.red,
  Y: PLAYER_COLORS.orange,
  H: PLAYER_COLORS.green,
  U: PLAYER_COLORS.green,
  F: PLAYER_COLORS.purple,
  R: PLAYER_COLORS.teal,
};

function createSlot(
  letter: string,
  role: PlayerRole,
  [x, y]: [number, number],
  color: string = PLAYER_COLORS.black,
): PlayerSlot {
  return { slotId: letter, role, x, y, letter, color };
}

export const OFFENSIVE_LINE: PlayerSlot[] = [
  createSlot("LT", "tackle", [-4, LINE_OF_SCRIMMAGE_PLAYER_Y]),
  createSlot("LG", "guard", [-2, LINE_OF_SCRIMMAGE_PLAYER_Y]),
  createSlot("C", "center", [0, LINE_OF_SCRIMMAGE_PLAYER_Y]),
  createSlot("RG", "guard", [2, LINE_OF_SCRIMMAGE_PLAYER_Y]),
  createSlot("RT", "tackle", [4, LINE_OF_SCRIMMAGE_PLAYER_Y]),
];

function createFormation(layout: FormationLayout, personnel: OffensivePersonnel): Formation {
  const createGroup = (letters: SkillLetter[], role: PlayerRole): PlayerSlot[] =>
    letters.map((letter) => {
      const position = layout.positions[letter];
      if (!position) throw new Error(`Formation "${layout.id}" has no position for ${letter}.`);
      return createSlot(letter, role, position, SKILL_PLAYER_COLORS[letter]);
    });
  return {
    id: layout.id,
    name: layout.name,
    personnelId: personnel.id,
    players: [
      ...OFFENSIVE_LINE,
      createSlot("Q", "quarterback", layout.quarterback),
      ...createGroup(personnel.runningBacks, "runningBack"),
      ...createGroup(personnel.tightEnds, "tightEnd"),
      ...createGroup(personnel.wideReceivers, "wideReceiver"),
    ],
    listedDirection: layout.listedDirection ?? "right",
    isCustom: false,
  };
}

export const PRESET_FORMATIONS: Formation[] = OFFENSIVE_PERSONNELS.flatMap((personnel) =>
  (FORMATION_LAYOUTS[personnel.id] ?? []).map((layout) => createFormation(layout, personnel)),
);
