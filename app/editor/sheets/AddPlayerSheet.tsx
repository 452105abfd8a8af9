import type { ReactElement } from "react";
import { View } from "react-native";

import {
  useApplyEdit,
  useEditorState,
  useEditorStore,
  useSheetProps,
} from "@/app/editor/EditorContext";
import { AppText } from "@/component/AppText";
import { ListRow } from "@/component/ListRow";
import { Sheet } from "@/component/modal/Sheet";
import { MAX_PLAYERS_PER_TEAM } from "@/src/constants/field.constants";
import { addPlayer, canAddPlayer, createExtraPlayer } from "@/src/domain/card/edit-player";
import { listRemovedPlayers } from "@/src/domain/editor/removed-players";
import { useCatalog } from "@/src/hooks/use-catalog";
import type { CardPlayer, Team } from "@/src/types/document.types";
import { capitalizeText } from "@/src/utils/format.util";

const NEW_PLAYER_TITLES: Record<Team, string> = {
  offense: "New offensive player",
  defense: "New defender",
};

function PlayerBadge({ player }: { player: CardPlayer }): ReactElement {
  return (
    <View
      className="-mx-[3px] h-7 w-7 items-center justify-center rounded-full"
      style={{ backgroundColor: player.color }}
    >
      <AppText variant="labelTiny" tone="paper" maxFontSizeMultiplier={1}>
        {player.letter}
      </AppText>
    </View>
  );
}

function PlayerRows(): ReactElement {
  const store = useEditorStore();
  const card = useEditorState((state) => state.card);
  const lockedTeam = useEditorState((state) => state.lockedTeam);
  const catalog = useCatalog();
  const applyEdit = useApplyEdit();
  const teams = (["offense", "defense"] as const).filter((team) => team !== lockedTeam);

  function handleAdd(player: CardPlayer): void {
    applyEdit((current) => addPlayer(current, player));
    store.setState({
      openSheet: null,
      tool: "select",
      selection: { type: "player", id: player.slotId },
    });
  }

  return (
    <>
      {listRemovedPlayers(card, catalog).map((player) => (
        <ListRow
          key={player.slotId}
          title={`Put ${player.letter} back`}
          subtitle={capitalizeText(player.team)}
          leading={<PlayerBadge player={player} />}
          trailing={null}
          onPress={() => handleAdd(player)}
        />
      ))}
      {teams.map((team) => (
        <ListRow
          key={team}
          title={NEW_PLAYER_TITLES[team]}
          subtitle={
            canAddPlayer(card, team)
              ? undefined
              : `The ${team} already has ${MAX_PLAYERS_PER_TEAM}.`
          }
          icon="person-add-outline"
          trailing={null}
          isDisabled={!canAddPlayer(card, team)}
          onPress={() => handleAdd(createExtraPlayer(card, team))}
        />
      ))}
    </>
  );
}

export function AddPlayerSheet(): ReactElement {
  return (
    <Sheet title="Add a player" layout="menu" {...useSheetProps("addPlayer")}>
      <PlayerRows />
    </Sheet>
  );
}
