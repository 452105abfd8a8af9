import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useMemo, useState, type ReactElement } from "react";

import { PlanSummary } from "@/app/import/PlanSummary";
import { SaveProgressBar } from "@/app/import/SaveProgressBar";
import type { StepProps } from "@/app/import/step.types";
import { StepScreen } from "@/app/import/StepScreen";
import { useSaveImport } from "@/app/import/use-save-import";
import { Banner } from "@/component/Banner";
import { ScrollContent } from "@/component/ScrollContent";
import { TextField } from "@/component/TextField";
import { useServices } from "@/src/context/ServicesContext";
import { planImport } from "@/src/domain/play-calls/import/import-plan";
import { MAX_NAME_LENGTH } from "@/src/generated/limits.gen";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { getSaveErrorMessage } from "@/src/hooks/use-save-change";

type SaveStepProps = StepProps & { onSaved: (scriptId: string) => void };

export function SaveStep(props: SaveStepProps): ReactElement {
  const { draft, results, context, cards, onChange, onSaved } = props;
  const { createId } = useServices();
  const guardEdit = useEditGuard();
  const { saving, progressStore } = useSaveImport(context);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = draft.scriptName.trim();
  const items = results.getSelectedItems();
  // The name joins the plan on save, so that typing it does not plan thousands of rows again.
  const plan = useMemo(
    () => planImport({ items, scriptName: "", cards, createId }, context),
    [items, cards, createId, context],
  );
  const keptRowCount = results.filteredTable.rows.length;
  const selectedRowCount = items.reduce((count, item) => count + item.rows.length, 0);
  const isBusy = saving.isPending || saving.isSuccess;
  // Once the new cards are saved, `plan` counts them as reused.
  const shownPlan = isBusy ? saving.variables : plan;

  usePreventRemove(saving.isPending, () => undefined);
  useEffect(() => {
    if (saving.data !== undefined) onSaved(saving.data);
  }, [saving.data, onSaved]);

  function handleCreate(): void {
    setIsSubmitted(true);
    if (name === "" || isBusy) return;
    guardEdit(() => saving.mutate({ ...plan, script: { ...plan.script, name } }));
  }

  return (
    <StepScreen
      button={{ label: "Create script", isBusy, onPress: handleCreate }}
      footerContent={
        isBusy && (
          <SaveProgressBar progressStore={progressStore} cardCount={shownPlan.newCards.length} />
        )
      }
    >
      <ScrollContent>
        {saving.isError && (
          <Banner
            tone="danger"
            message={`Nothing was imported. ${getSaveErrorMessage(saving.error)}`}
          />
        )}
        <TextField
          label="Script name"
          placeholder="Week 4 Scout Offense"
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          enterKeyHint="done"
          selectTextOnFocus
          readOnly={isBusy}
          value={draft.scriptName}
          errorMessage={isSubmitted && name === "" ? "Enter a name." : undefined}
          onChangeText={(scriptName) => onChange({ scriptName })}
          onSubmitEditing={handleCreate}
        />
        <PlanSummary
          plan={shownPlan}
          filteredOutRowCount={draft.table.rows.length - keptRowCount}
          unselectedRowCount={keptRowCount - selectedRowCount}
        />
      </ScrollContent>
    </StepScreen>
  );
}
