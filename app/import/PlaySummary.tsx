import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { CallDiagram } from "@/component/calls/CallDiagram";
import { CallNotes } from "@/component/calls/CallNotes";
import { NeedsDrawingPill } from "@/component/library/NeedsDrawingPill";
import { Panel } from "@/component/Panel";
import { StatusPill } from "@/component/StatusPill";
import type { CallContext } from "@/src/domain/play-calls/call.types";
import type { ImportRow } from "@/src/domain/play-calls/import/import.types";
import { HASH_LABELS } from "@/src/domain/scripts/hash-labels";

type Play = Pick<ImportRow, "call" | "hash" | "situation" | "isEmpty" | "warnings">;

export function getPlayTitle({ call, isEmpty }: Pick<Play, "call" | "isEmpty">): string {
  return isEmpty ? "No call" : call.name;
}

type PlaySummaryProps = {
  play: Play;
  /** Where the play is in the file, such as "Row 4". */
  origin: string;
  context: CallContext;
  existingCardId?: string;
  trailing?: ReactNode;
};

/** A play of the file as it will be drawn, with what was assumed or could not be read. */
export function PlaySummary(props: PlaySummaryProps): ReactElement {
  const { play, origin, context, existingCardId, trailing } = props;
  const { call, hash, situation, isEmpty, warnings } = play;
  const isNewCard = !isEmpty && existingCardId === undefined;
  // No-break spaces keep a detail such as "1st & 10" on one line.
  const details = [origin, hash ? HASH_LABELS[hash] : "", situation]
    .filter(Boolean)
    .map((detail) => detail.replaceAll(" ", "\u00a0"));
  return (
    <View className="gap-2 p-2.5">
      <View className="flex-row items-center gap-3">
        <Panel className="w-24">
          <CallDiagram
            variant="thumbnail"
            call={call}
            context={context}
            existingCardId={existingCardId}
          />
        </Panel>
        <View className="flex-1 items-start gap-0.5">
          <AppText variant="labelSmall" tone={isEmpty ? "muted" : "ink"} numberOfLines={3}>
            {getPlayTitle(play)}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {details.join(" · ")}
          </AppText>
          {isNewCard && call.needsDrawing && <NeedsDrawingPill />}
          {existingCardId !== undefined && <StatusPill label="You have this card" tone="success" />}
        </View>
        {trailing}
      </View>
      <CallNotes
        issues={isNewCard ? [...warnings, ...call.issues] : warnings}
        assumptions={isNewCard ? call.assumptions : []}
      />
    </View>
  );
}
