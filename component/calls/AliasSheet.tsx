import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/component/Banner";
import { AliasCardGrid } from "@/component/calls/AliasCardGrid";
import { AliasTargetGrid } from "@/component/calls/AliasTargetGrid";
import { Button } from "@/component/Button";
import { Chip } from "@/component/Chip";
import { ChipBar } from "@/component/ChipBar";
import { Sheet } from "@/component/modal/Sheet";
import type {
  AliasTarget,
  CallContext,
  CallWord,
  Meaning,
} from "@/src/domain/play-calls/call.types";
import {
  createAlias,
  listTargetKinds,
  TARGET_KIND_LABELS,
  toAliasTarget,
} from "@/src/domain/play-calls/term-aliases";
import { useDocumentStore } from "@/src/hooks/use-documents";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import { getErrorMessage } from "@/src/services/error-messages";
import type { AliasColumnKind } from "@/src/types/document.types";

const IGNORED_TARGET: AliasTarget = { targetKind: "ignored" };

type AliasSheetProps = {
  /** The sheet is open while this is defined. */
  word: Pick<CallWord, "text" | "token" | "columnKind"> | undefined;
  /** What the word means now. */
  meaning?: Meaning;
  context: CallContext;
  onClose: () => void;
};

/** Asks what a word means, and saves the answer as a `termAlias`. */
export function AliasSheet({ word, meaning, context, onClose }: AliasSheetProps): ReactElement {
  const store = useDocumentStore();
  const { isShort } = useWindowLayout();
  const saving = useMutation({
    mutationFn: async (target: AliasTarget) =>
      word && store.saveDocument(createAlias(word, target)),
    onSuccess: () => onClose(),
  });
  return (
    <Sheet
      layout="list"
      isVisible={word !== undefined}
      title={`What is “${word?.text}”?`}
      onClose={onClose}
      onHidden={saving.reset}
      footer={
        !isShort && (
          <Button
            variant="secondary"
            icon="eye-off-outline"
            label="Ignore this word"
            onPress={() => saving.mutate(IGNORED_TARGET)}
            className="grow"
          />
        )
      }
    >
      {word && (
        <TargetPicker
          columnKind={word.columnKind}
          currentTarget={meaning && toAliasTarget(meaning)}
          context={context}
          onSelect={saving.mutate}
        />
      )}
      {saving.isError && (
        <View className="px-4 py-2">
          <Banner tone="danger" message={getErrorMessage(saving.error)} />
        </View>
      )}
    </Sheet>
  );
}

export type TargetPickerProps = {
  columnKind: AliasColumnKind;
  currentTarget: AliasTarget | undefined;
  context: CallContext;
  onSelect: (target: AliasTarget) => void;
};

function TargetPicker(props: TargetPickerProps): ReactElement {
  const { isShort } = useWindowLayout();
  const targetKinds = listTargetKinds(props.columnKind);
  const [targetKind, setTargetKind] = useState(
    targetKinds.find((kind) => kind === props.currentTarget?.targetKind) ??
      targetKinds[0] ??
      "card",
  );
  return (
    <>
      <ChipBar
        options={targetKinds.map((kind) => ({ value: kind, label: TARGET_KIND_LABELS[kind] }))}
        value={targetKind}
        onChange={setTargetKind}
      >
        {isShort && (
          <Chip
            role="button"
            isSelected={false}
            label="Ignore"
            onPress={() => props.onSelect(IGNORED_TARGET)}
          />
        )}
      </ChipBar>
      {targetKind === "card" ? (
        <AliasCardGrid currentTarget={props.currentTarget} onSelect={props.onSelect} />
      ) : (
        <AliasTargetGrid key={targetKind} targetKind={targetKind} {...props} />
      )}
    </>
  );
}
