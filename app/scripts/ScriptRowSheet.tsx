import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import type { ScriptRowSummary } from "@/app/scripts/ScriptRowContent";
import { ScriptRowFields } from "@/app/scripts/ScriptRowFields";
import type { ScriptActions } from "@/app/scripts/use-script-actions";
import { Banner } from "@/component/Banner";
import { Button } from "@/component/Button";
import { IconButton } from "@/component/IconButton";
import { Sheet } from "@/component/modal/Sheet";
import {
  getChangedDetails,
  getRowDetails,
  rowDetailsSchema,
} from "@/src/domain/scripts/row-details";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { getSaveErrorMessage } from "@/src/hooks/use-save-change";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

export type ScriptRowSheetProps = {
  isVisible: boolean;
  /** The row as it was when the sheet showed it. Mount the sheet anew for each opening. */
  row: ScriptRowSummary;
  nextRow: ScriptRowSummary | undefined;
  /** The calls that the script already uses. */
  ownCalls: string[];
  actions: ScriptActions;
  onShowRow: (row: ScriptRowSummary) => void;
  onClose: () => void;
  onHidden: () => void;
};

export function ScriptRowSheet(props: ScriptRowSheetProps): ReactElement {
  const { isVisible, row, nextRow, ownCalls, actions, onShowRow, onClose, onHidden } = props;
  const guardEdit = useEditGuard();
  const { isLargeFont } = useWindowLayout();
  const initialDetails = getRowDetails(row);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(rowDetailsSchema),
    defaultValues: initialDetails,
  });
  const pendingAction = useRef<(row: ScriptRowSummary) => void>(undefined);

  function saveDetails(onSaved: () => void): void {
    void handleSubmit(async (details) => {
      const changes = getChangedDetails(initialDetails, details);
      try {
        if (Object.keys(changes).length > 0) {
          await guardEdit(() => actions.updateDetails(row.id, changes));
        }
        onSaved();
      } catch (error) {
        setError("root", { message: getSaveErrorMessage(error) });
      }
    })();
  }

  /** `action` runs once the sheet has closed. */
  function saveAndClose(action?: (row: ScriptRowSummary) => void): void {
    saveDetails(() => {
      pendingAction.current = action;
      onClose();
    });
  }

  function saveAndAdvance(): void {
    if (!nextRow) return saveAndClose();
    saveDetails(() => {
      reset(getRowDetails(nextRow));
      onShowRow(nextRow);
    });
  }

  function handleHidden(): void {
    onHidden();
    pendingAction.current?.(row);
  }

  const handleRepeat = (): void => saveAndClose(actions.repeatRow);
  const footer = (
    <View className="flex-1 flex-row items-center gap-2">
      <IconButton
        icon="trash-outline"
        color="dangerStrong"
        label="Remove from script"
        onPress={() => saveAndClose(actions.removeRow)}
      />
      {isLargeFont ? (
        <IconButton icon="repeat" label="Repeat" onPress={handleRepeat} />
      ) : (
        <Button variant="secondary" label="Repeat" onPress={handleRepeat} />
      )}
      {nextRow && <Button variant="secondary" label="Next" onPress={saveAndAdvance} />}
      <Button
        label="Save"
        isBusy={formState.isSubmitting}
        onPress={saveAndClose}
        className="flex-1"
      />
    </View>
  );
  const errorMessage = formState.errors.root?.message;
  return (
    <Sheet
      isVisible={isVisible}
      title={`${row.seq}. ${row.card.name}`}
      footer={footer}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      onHidden={handleHidden}
    >
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <ScriptRowFields
        cardId={row.cardId}
        control={control}
        ownCalls={ownCalls}
        onSubmit={saveAndAdvance}
        onOpenCard={() => saveAndClose(actions.openCard)}
      />
    </Sheet>
  );
}
