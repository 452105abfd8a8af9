import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";

import { AppText } from "@/component/AppText";
import { ToneIcon } from "@/component/ToneIcon";
import { COLORS } from "@/src/constants/theme.constants";

type FileButtonProps = { fileName: string | undefined; isReading: boolean; onPress: () => void };

export function FileButton({ fileName, isReading, onPress }: FileButtonProps): ReactElement {
  const label = fileName === undefined ? "Choose a file" : "Choose another file";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isReading}
      disabled={isReading}
      onPress={() => onPress()}
      className="flex-row items-center gap-4 rounded-xl border border-dashed border-primary bg-paper p-4 hover:bg-primaryTint active:opacity-70"
    >
      <ToneIcon tone="info" icon="document-text-outline" />
      <View className="flex-1 gap-0.5">
        <AppText variant="heading" tone="primary">
          {label}
        </AppText>
        <AppText variant="bodySmall" tone="secondary" numberOfLines={3}>
          {fileName ?? "A Hudl breakdown or any spreadsheet: .xlsx, .csv or .tsv"}
        </AppText>
      </View>
      {isReading && <ActivityIndicator color={COLORS.primary} aria-hidden />}
    </Pressable>
  );
}
