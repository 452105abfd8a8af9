import type { ReactElement } from "react";

import { IconButton } from "@/component/IconButton";
import { useHasRowThumbnails } from "@/component/library/use-has-row-thumbnails";
import { LineupDiagram } from "@/component/lineup/LineupDiagram";
import { ListRow } from "@/component/ListRow";
import { Panel } from "@/component/Panel";
import { describeItem } from "@/src/domain/catalog/item-descriptions";
import { getItemPreview } from "@/src/domain/catalog/item-preview";
import type { Term } from "@/src/domain/terminology/term-list";
import { useCatalog } from "@/src/hooks/use-catalog";

type TermRowProps = { term: Term; onRename: () => void; onReset: () => void };

export function TermRow({ term, onRename, onReset }: TermRowProps): ReactElement {
  const catalog = useCatalog();
  const hasThumbnail = useHasRowThumbnails();
  const description = term.isRenamed
    ? `Default: ${term.defaultName}`
    : describeItem(catalog, term.kind, term.id);
  return (
    <Panel>
      <ListRow
        title={term.displayName}
        subtitle={term.isCustom ? `Custom · ${description}` : description}
        onPress={onRename}
        leading={
          hasThumbnail && (
            <Panel className="-ml-1.5 w-24">
              <LineupDiagram
                request={getItemPreview(catalog, term.kind, term.id)}
                aspectRatio={2}
              />
            </Panel>
          )
        }
        trailing={
          term.isRenamed ? (
            <IconButton
              icon="refresh"
              color="primary"
              label={`Reset ${term.displayName} to ${term.defaultName}`}
              onPress={onReset}
            />
          ) : undefined
        }
      />
    </Panel>
  );
}
