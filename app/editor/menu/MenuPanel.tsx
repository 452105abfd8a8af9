import { useMemo, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { useApplyEdit, useEditorState } from "@/app/editor/EditorContext";
import { MenuTile } from "@/app/editor/menu/MenuTile";
import { AppText } from "@/component/AppText";
import { ChipBar } from "@/component/ChipBar";
import { IconButton } from "@/component/IconButton";
import {
  hasAssignment,
  listAssignments,
  setAssignment,
  type AssignmentMenu,
} from "@/src/domain/editor/assignment-menu";
import { reversePresetKey, type MenuItem } from "@/src/domain/plays/menu-items";
import { useAndroidBack } from "@/src/hooks/use-android-back";
import type { CardPlayer } from "@/src/types/document.types";
import { capitalizeText } from "@/src/utils/format.util";

type MenuPanelProps = { menu: AssignmentMenu; player: CardPlayer; columnCount: number };

/** The pictures of one menu for one player. A chip brings its group to the top of the list. */
export function MenuPanel({ menu, player, columnCount }: MenuPanelProps): ReactElement {
  const closeMenu = useEditorState((state) => state.closeMenu);
  const card = useEditorState((state) => state.card);
  const applyEdit = useApplyEdit();
  const items = useMemo(() => listAssignments(card, player, menu), [card, player, menu]);
  const groups = [...new Set(items.map((item) => item.group))];
  const [firstGroup = groups[0], setFirstGroup] = useState(
    () => items.find((item) => hasAssignment(card, player, item.presetKey))?.group,
  );
  const [isReversed, setIsReversed] = useState(false);
  const orderedGroups = [firstGroup, ...groups.filter((group) => group !== firstGroup)];

  useAndroidBack(closeMenu);

  function renderTile(item: MenuItem): ReactElement {
    const presetKey = isReversed ? reversePresetKey(item.presetKey) : item.presetKey;
    function handlePress(): void {
      applyEdit((current) => setAssignment(current, player, presetKey));
      closeMenu();
    }
    return (
      <View key={item.presetKey} className="p-[3px]" style={{ width: `${100 / columnCount}%` }}>
        <MenuTile
          card={card}
          player={player}
          name={item.name}
          presetKey={presetKey}
          onPress={handlePress}
        />
      </View>
    );
  }

  return (
    <>
      <View className={`z-10 flex-row items-center pl-4 ${groups.length > 1 ? "-mb-3" : ""}`}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="flex-1"
        >
          {capitalizeText(menu)} for {player.letter}
        </AppText>
        {player.team === "offense" && (
          <IconButton
            icon="swap-horizontal"
            label={isReversed ? "Run it the usual way" : "Run it the other way"}
            color={isReversed ? "nightAction" : "muted"}
            onPress={() => setIsReversed(!isReversed)}
          />
        )}
        <IconButton icon="close" label="Close menu" onPress={closeMenu} />
      </View>
      {groups.length > 1 && (
        <ChipBar
          options={groups.map((group) => ({ value: group, label: group }))}
          value={firstGroup}
          onChange={setFirstGroup}
        />
      )}
      {items.length === 0 ? (
        <AppText variant="bodySmall" tone="secondary" className="px-4 py-2">
          {player.letter} has no {menu} from this spot. Pick a player in the front, or use Draw.
        </AppText>
      ) : (
        <ScrollView key={firstGroup} contentContainerClassName="px-[13px] pb-3">
          {orderedGroups.map((group, index) => (
            <View key={group} role="radiogroup" aria-label={group} className="flex-row flex-wrap">
              {index > 0 && (
                <AppText variant="labelTiny" tone="muted" className="w-full px-1 pb-0.5 pt-2">
                  {group}
                </AppText>
              )}
              {items.filter((item) => item.group === group).map(renderTile)}
            </View>
          ))}
        </ScrollView>
      )}
    </>
  );
}
