import { useNavigation } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";
import { View } from "react-native";

import { ScriptRowPreview } from "@/app/scripts/ScriptRowPreview";
import type { ScriptRowSheetProps } from "@/app/scripts/ScriptRowSheet";
import { AppText } from "@/component/AppText";
import { Banner } from "@/component/Banner";
import { Button } from "@/component/Button";
import { ListSection } from "@/component/ListSection";
import { Sheet } from "@/component/modal/Sheet";
import { HASH_LABELS } from "@/src/domain/scripts/hash-labels";

/** Replaces `ScriptRowSheet` without a plan: the row's details in full, as text. */
export function ReadOnlyRowSheet(props: ScriptRowSheetProps): ReactElement {
  const { isVisible, row, nextRow, actions, onShowRow, onClose, onHidden } = props;
  const navigation = useNavigation();
  const pendingAction = useRef<() => void>(undefined);
  const details = [
    { label: "Hash", text: HASH_LABELS[row.hash] },
    { label: "Down and distance", text: row.situation },
    { label: "Our call", text: row.ownCall },
    { label: "Notes", text: row.notes },
  ].filter(({ text }) => text);

  /** `action` runs once the sheet has closed. */
  function closeSheet(action: () => void): void {
    pendingAction.current = action;
    onClose();
  }

  function handleHidden(): void {
    onHidden();
    pendingAction.current?.();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={`${row.seq}. ${row.card.name}`}
      onClose={onClose}
      onHidden={handleHidden}
      footer={
        nextRow ? (
          <Button label="Next" onPress={() => onShowRow(nextRow)} className="flex-1" />
        ) : (
          <Button label="Done" onPress={onClose} className="flex-1" />
        )
      }
    >
      <ScriptRowPreview
        cardId={row.cardId}
        hash={row.hash}
        onOpenCard={() => closeSheet(() => actions.openCard(row))}
      />
      <ListSection>
        {details.map(({ label, text }) => (
          <View key={label} className="px-4 py-2">
            <AppText variant="labelTiny" tone="secondary">
              {label}
            </AppText>
            <AppText>{text}</AppText>
          </View>
        ))}
      </ListSection>
      <Banner
        tone="warning"
        icon="lock-closed-outline"
        message="Changes need an active plan."
        action={{
          label: "See plans",
          onPress: () => closeSheet(() => navigation.navigate("Paywall")),
        }}
      />
    </Sheet>
  );
}
