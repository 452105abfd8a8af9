import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon, type IconName } from "@/component/Icon";
import { IconButton } from "@/component/IconButton";
import { TONE_STYLES, type Tone } from "@/component/tone-styles";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type BannerAction = { label: string; onPress: () => void };

type BannerProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: BannerAction;
  onDismiss?: () => void;
};

export function Banner({
  message,
  tone = "info",
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const styles = TONE_STYLES[tone];
  const { isLargeFont, isLandscape } = useWindowLayout();
  // Beside the message, a large action label would leave it one or two words a line.
  const isActionBelow = isLargeFont && !isLandscape;
  const actionButton = action && <BannerActionButton {...action} />;
  return (
    <View className={`rounded-xl ${styles.background}`}>
      <View className="min-h-11 flex-row items-center pl-3">
        <Icon name={icon ?? styles.icon} size={20} color={styles.foreground} />
        <AppText aria-live="polite" variant="bodySmall" className="flex-1 px-2.5 py-2.5">
          {message}
        </AppText>
        {!isActionBelow && actionButton}
        {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
      </View>
      {isActionBelow && actionButton && <View className="-mt-3 items-end">{actionButton}</View>}
    </View>
  );
}

function BannerActionButton({ label, onPress }: BannerAction): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 justify-center pl-1 pr-3 hover:opacity-80 active:opacity-60"
    >
      <AppText variant="labelSmall" tone="primary">
        {label}
      </AppText>
    </Pressable>
  );
}
