import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { DiscardTextDialog } from "@/app/import/DiscardTextDialog";
import { FileButton } from "@/app/import/FileButton";
import { createDraft, EMPTY_DRAFT, type ImportSource } from "@/app/import/import-draft";
import { getImportErrorMessage } from "@/app/import/import-errors";
import type { StepProps } from "@/app/import/step.types";
import { StepScreen } from "@/app/import/StepScreen";
import { useStepNavigation } from "@/app/import/use-step-navigation";
import { Banner } from "@/component/Banner";
import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { ScrollContent } from "@/component/ScrollContent";
import { StatusBanners } from "@/component/StatusBanners";
import { TextField } from "@/component/TextField";
import { useServices } from "@/src/context/ServicesContext";
import { readImportFile, readPastedText } from "@/src/domain/play-calls/import/read-source";
import { useEditGuard } from "@/src/hooks/use-edit-guard";

const EXAMPLE_CALLS = "Trips Rt Flood vs Over Cover 3\nI Pro Lt Power vs Okie\nDoubles Mesh";

export function SourceStep({ draft, context, onChange }: StepProps): ReactElement {
  const { filePicker } = useServices();
  const { goForward } = useStepNavigation();
  const guardEdit = useEditGuard();
  const [text, setText] = useState("");
  /** The content of the field when the draft was made. While it is unchanged, the draft is kept. */
  const [draftText, setDraftText] = useState("");
  const hasText = text.trim() !== "";
  const hasNewText = hasText && text !== draftText;

  function startDraft(source: ImportSource): void {
    onChange(createDraft(source, context));
    setDraftText(text);
    goForward();
  }

  const fileReading = useMutation({
    mutationFn: async () => {
      const file = await filePicker.pickFile();
      if (file) startDraft({ fileName: file.name, sheets: await readImportFile(file) });
    },
  });
  const textReading = useMutation({
    mutationFn: async () => startDraft({ sheets: readPastedText(text) }),
  });

  function handleChangeText(nextText: string): void {
    setText(nextText);
    textReading.reset();
  }

  return (
    <StepScreen
      button={{
        isDisabled: !hasText && draft.source.fileName === undefined,
        isBusy: textReading.isPending,
        onPress: () =>
          guardEdit(hasNewText || draft === EMPTY_DRAFT ? textReading.mutate : goForward),
      }}
    >
      <View className="w-full max-w-3xl self-center">
        <StatusBanners />
      </View>
      <ScrollContent>
        <View className="gap-2">
          <FileButton
            fileName={draft.source.fileName}
            isReading={fileReading.isPending}
            onPress={() => guardEdit(fileReading.mutate)}
          />
          {fileReading.isError && (
            <Banner tone="danger" message={getImportErrorMessage(fileReading.error)} />
          )}
        </View>
        <TextField
          multiline
          numberOfLines={6}
          label="Or paste calls or cells"
          placeholder={EXAMPLE_CALLS}
          autoCorrect={false}
          value={text}
          onChangeText={handleChangeText}
          errorMessage={textReading.isError ? getImportErrorMessage(textReading.error) : undefined}
        />
        <ListSection
          title="How it works"
          footnote="Your file is read on this device, also offline."
        >
          <ListRow
            icon="chatbox-ellipses-outline"
            title="Answer each new word once"
            subtitle="Next week's file needs no answers."
          />
          <ListRow
            icon="albums-outline"
            title="Get a script of drawn cards"
            subtitle="Cards that you already have are reused."
          />
        </ListSection>
      </ScrollContent>
      <DiscardTextDialog hasText={hasText} />
    </StepScreen>
  );
}
