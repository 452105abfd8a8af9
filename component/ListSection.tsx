import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { Panel } from "@/component/Panel";

type ListSectionProps = { title?: string; footnote?: string; children: ReactNode };

/** A titled panel of rows with separators. */
export function ListSection({ title, footnote, children }: ListSectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title !== undefined && (
        <AppText role="heading" variant="labelSmall" tone="secondary" className="px-1">
          {title}
        </AppText>
      )}
      <Panel>
        {rows.map((row, index) => (
          <View key={row.key} className={index > 0 ? "border-t border-border" : ""}>
            {row}
          </View>
        ))}
      </Panel>
      {footnote !== undefined && (
        <AppText variant="caption" tone="muted" className="px-1">
          {footnote}
        </AppText>
      )}
    </View>
  );
}
