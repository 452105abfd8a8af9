import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/component/Button";
import { HeaderButton } from "@/component/HeaderButton";
import { CollectionHeader } from "@/component/library/CollectionHeader";
import { useCollectionNavigation } from "@/component/library/use-collection-navigation";
import { Screen } from "@/component/Screen";
import { StickyFooter } from "@/component/StickyFooter";
import type { Collection } from "@/src/domain/library/collections";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { useScreenInsets } from "@/src/hooks/use-screen-insets";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type CollectionScreenProps = {
  collection: Collection;
  subtitle: string;
  hasCards: boolean;
  addLabel: string;
  /** Called only with a plan. */
  onAdd: () => void;
  isFooterHidden?: boolean;
  children: ReactNode;
};

/**
 * The frame of an open script or playbook. Its two main actions are in the footer, or in the header
 * of a short window, where a footer would take the height of a row.
 */
export function CollectionScreen(props: CollectionScreenProps): ReactElement {
  const { collection, subtitle, hasCards, addLabel, onAdd, isFooterHidden, children } = props;
  const { practiceCollection } = useCollectionNavigation(collection.kind);
  const guardEdit = useEditGuard();
  const insets = useScreenInsets();
  const { isShort, isLargeFont } = useWindowLayout();
  const addAction = { icon: "add", label: addLabel, onPress: () => guardEdit(onAdd) } as const;
  const practiceAction = {
    icon: "play",
    label: "Practice",
    onPress: () => practiceCollection(collection.id),
  } as const;

  const headerActions = isShort && (
    <>
      <HeaderButton isLabelVisible {...addAction} />
      {hasCards && <HeaderButton isLabelVisible {...practiceAction} />}
    </>
  );
  // Equal halves would wrap the longer label in a large font.
  const buttonClasses = `self-stretch ${isLargeFont ? "shrink grow" : "flex-1"}`;
  const footer = isShort ? (
    <View style={{ height: insets.bottom }} />
  ) : (
    <StickyFooter>
      <Button variant="secondary" className={buttonClasses} {...addAction} />
      <Button isDisabled={!hasCards} className={buttonClasses} {...practiceAction} />
    </StickyFooter>
  );
  return (
    <Screen
      header={
        <CollectionHeader collection={collection} subtitle={subtitle} actions={headerActions} />
      }
      footer={!isFooterHidden && footer}
    >
      {children}
    </Screen>
  );
}
