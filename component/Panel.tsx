import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/** A white, bordered surface. */
export function Panel({ className = "", ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-xl border border-border bg-paper ${className}`}
      {...viewProps}
    />
  );
}
