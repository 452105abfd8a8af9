import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Icon, type IconName } from "@/component/Icon";
import { IconButton } from "@/component/IconButton";
import { TONE_STYLES, type Tone } from "@/component/tone-styles";

type BannerProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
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
  return (
    <View className={`min-h-11 flex-row items-center rounded-xl pl-3 ${styles.background}`}>
      <Icon name={icon ?? styles.icon} size={20} color={styles.foreground} />
      <AppText aria-live="polite" variant="bodySmall" className="flex-1 px-2.5 py-2.5">
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 justify-center pl-1 pr-3 hover:opacity-80 active:opacity-60"
        >
          <AppText variant="labelSmall" tone="primary">
            {action.label}
          </AppText>
        </Pressable>
      )}
      {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}
