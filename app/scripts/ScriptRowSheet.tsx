import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, type ReactElement } from "react";
import { useForm } from "react-hook-form";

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
  listOwnCalls,
  rowDetailsSchema,
} from "@/src/domain/scripts/row-details";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useEntitlement } from "@/src/hooks/use-entitlement";
import { getSaveErrorMessage } from "@/src/hooks/use-save-change";

type ScriptRowSheetProps = {
  isVisible: boolean;
  /** The row as it was when the sheet showed it. Mount the sheet anew for each opening. */
  row: ScriptRowSummary;
  rows: readonly ScriptRowSummary[];
  actions: ScriptActions;
  onShowRow: (row: ScriptRowSummary) => void;
  onClose: () => void;
  onHidden: () => void;
};

export function ScriptRowSheet(props: ScriptRowSheetProps): ReactElement {
  const { isVisible, row, rows, actions, onShowRow, onClose, onHidden } = props;
  const guardEdit = useEditGuard();
  const { canEdit } = useEntitlement();
  const initialDetails = getRowDetails(row);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(rowDetailsSchema),
    defaultValues: initialDetails,
  });
  const nextAction = useRef<(row: ScriptRowSummary) => void>(undefined);
  const rowIndex = rows.findIndex(({ id }) => id === row.id);
  const nextRow = rowIndex === -1 ? undefined : rows[rowIndex + 1];

  function saveDetails(onSaved: () => void): void {
    void handleSubmit(async (details) => {
      const changes = getChangedDetails(initialDetails, details);
      try {
        if (Object.keys(changes).length > 0)
          await guardEdit(() => actions.updateDetails(row.id, changes));
        onSaved();
      } catch (error) {
        setError("root", { message: getSaveErrorMessage(error) });
      }
    })();
  }

  /** `action` runs once the sheet has closed. */
  function saveAndClose(action?: (row: ScriptRowSummary) => void): void {
    saveDetails(() => {
      nextAction.current = action;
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
    nextAction.current?.(row);
  }

  const footer = (
    <>
      <IconButton
        icon="trash-outline"
        color="dangerStrong"
        label="Remove from script"
        onPress={() => saveAndClose(actions.remove)}
      />
      <Button variant="secondary" label="Repeat" onPress={() => saveAndClose(actions.repeat)} />
      {nextRow && <Button variant="secondary" label="Next" onPress={saveAndAdvance} />}
      <Button
        label="Save"
        isBusy={formState.isSubmitting}
        onPress={saveAndClose}
        className="flex-1"
      />
    </>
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
      {!canEdit && (
        <Banner tone="warning" icon="lock-closed-outline" message="Changes need an active plan." />
      )}
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <ScriptRowFields
        cardId={row.cardId}
        control={control}
        isReadOnly={!canEdit}
        ownCalls={listOwnCalls(rows)}
        onSubmit={saveAndAdvance}
        onOpenCard={() => saveAndClose(actions.openCard)}
      />
    </Sheet>
  );
}
