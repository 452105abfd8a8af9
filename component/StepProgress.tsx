import type { ReactElement } from "react";
import { View } from "react-native";

type StepProgressProps = { stepNumber: number; stepCount: number };

export function StepProgress({ stepNumber, stepCount }: StepProgressProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${stepCount}`}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index < stepNumber ? "bg-progress" : "bg-headerMuted/20"}`}
        />
      ))}
    </View>
  );
}
