import type { ReactElement } from "react";
import { View } from "react-native";

type ProgressBarProps = { label: string; value: number; maximum: number };

export function ProgressBar({ label, value, maximum }: ProgressBarProps): ReactElement {
  const percentage = maximum > 0 ? Math.min(100, (100 * value) / maximum) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      className="h-2 overflow-hidden rounded-full bg-control"
    >
      <View className="h-2 rounded-full bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}
