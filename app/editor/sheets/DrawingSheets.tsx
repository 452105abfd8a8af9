import type { ReactElement } from "react";

import { AddPlayerSheet } from "@/app/editor/sheets/AddPlayerSheet";
import { LineSheet } from "@/app/editor/sheets/LineSheet";
import { PlayerSheet } from "@/app/editor/sheets/PlayerSheet";
import { ZoneSheet } from "@/app/editor/sheets/ZoneSheet";
import {
  useSelectedLine,
  useSelectedPlayer,
  useSelectedZone,
} from "@/app/editor/use-selected-item";

/** The sheets that edit one item of a drawing. Cards and custom items share them. */
export function DrawingSheets(): ReactElement {
  const player = useSelectedPlayer();
  const line = useSelectedLine();
  const zone = useSelectedZone();
  return (
    <>
      {player && <PlayerSheet player={player} />}
      {line && <LineSheet line={line} />}
      {zone && <ZoneSheet zone={zone} />}
      <AddPlayerSheet />
    </>
  );
}
