import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { AppText } from "@/component/AppText";
import { Button, type ButtonProps } from "@/component/Button";
import type { IconName } from "@/component/Icon";
import type { Tone } from "@/component/tone-styles";
import { ToneIcon } from "@/component/ToneIcon";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
};

export function EmptyState({
  icon,
  title,
  message,
  tone = "info",
  action,
}: EmptyStateProps): ReactElement {
  const { isShort } = useWindowLayout();
  // Keeps the action above a floating button, which in a short window is beside it.
  const bottomPadding = action && !isShort ? "pb-20" : "pb-6";
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow items-center justify-center gap-2 px-6 pt-6 ${bottomPadding}`}
    >
      {!isShort && <ToneIcon tone={tone} icon={icon} />}
      <AppText role="heading" variant="heading" className="mt-2 max-w-sm text-center">
        {title}
      </AppText>
      <AppText
        variant="bodySmall"
        tone="muted"
        className={`text-center ${isShort ? "max-w-md" : "max-w-xs"}`}
      >
        {message}
      </AppText>
      {action && <Button className="mt-3 min-w-44" {...action} />}
    </ScrollView>
  );
}
