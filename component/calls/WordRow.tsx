import type { ReactElement, ReactNode } from "react";

import { formatMeaning } from "@/component/calls/meaning-labels";
import { MeaningDiagram } from "@/component/calls/MeaningDiagram";
import { ListRow } from "@/component/ListRow";
import { Panel } from "@/component/Panel";
import type { CallContext, Meaning } from "@/src/domain/play-calls/call.types";

type WordRowProps = {
  text: string;
  /** Absent for an unknown word. */
  meaning: Meaning | undefined;
  /** The last line of the row, such as where the word is used. */
  detail: string;
  context: CallContext;
  trailing?: ReactNode;
  onPress: () => void;
};

/** A word of the coach's files, with a thumbnail of what it means. */
export function WordRow(props: WordRowProps): ReactElement {
  const { text, meaning, detail, context, ...rowProps } = props;
  return (
    <ListRow
      title={text}
      subtitle={meaning ? `${formatMeaning(meaning, context)}\n${detail}` : detail}
      leading={
        <Panel className="-ml-1.5 w-24">
          <MeaningDiagram meaning={meaning} context={context} />
        </Panel>
      }
      {...rowProps}
    />
  );
}
