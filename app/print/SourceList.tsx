import type { ReactElement } from "react";

import type { PrintSelection } from "@/app/print/use-print-source";
import { Banner } from "@/component/Banner";
import { COLLECTION_LABELS } from "@/component/library/collection-labels";
import { ListRow } from "@/component/ListRow";
import { ListSection } from "@/component/ListSection";
import { Skeleton } from "@/component/Skeleton";
import type { CollectionKind } from "@/src/domain/library/collections";
import { useDocuments } from "@/src/hooks/use-documents";

type SourceListProps = { onSelect: (selection: PrintSelection) => void; onChooseCards: () => void };

type CollectionSectionProps = Pick<SourceListProps, "onSelect"> & { kind: CollectionKind };

function CollectionSection({ kind, onSelect }: CollectionSectionProps): ReactElement | null {
  const { pluralTitle, icon } = COLLECTION_LABELS[kind];
  const { data: collections, isError, refetch } = useDocuments(kind);
  if (isError) {
    const action = { label: "Retry", onPress: refetch };
    return <Banner tone="danger" message={`Could not load your ${kind}s.`} action={action} />;
  }
  if (!collections) return <Skeleton shape="textRows" count={1} />;
  if (collections.length === 0) return null;
  return (
    <ListSection title={pluralTitle}>
      {collections.map(({ id, name }) => (
        <ListRow
          key={id}
          icon={icon}
          title={name}
          onPress={() => onSelect(kind === "script" ? { scriptId: id } : { playbookId: id })}
        />
      ))}
    </ListSection>
  );
}

/** Everything that can be printed. The parent scrolls it. */
export function SourceList({ onSelect, onChooseCards }: SourceListProps): ReactElement {
  return (
    <>
      <ListSection footnote="A script or playbook also prints as a script sheet or as wristbands.">
        <ListRow
          icon="albums-outline"
          title="Choose cards"
          subtitle="Search and filter your cards"
          onPress={onChooseCards}
        />
      </ListSection>
      <CollectionSection kind="script" onSelect={onSelect} />
      <CollectionSection kind="playbook" onSelect={onSelect} />
    </>
  );
}
