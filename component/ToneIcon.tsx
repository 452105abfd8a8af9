import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/component/Icon";
import { TONE_STYLES, type Tone } from "@/component/tone-styles";

type ToneIconProps = { tone: Tone; icon?: IconName };

export function ToneIcon({ tone, icon }: ToneIconProps): ReactElement {
  const styles = TONE_STYLES[tone];
  return (
    <View className={`h-16 w-16 items-center justify-center rounded-full ${styles.background}`}>
      <Icon name={icon ?? styles.icon} size={32} color={styles.foreground} />
    </View>
  );
}
