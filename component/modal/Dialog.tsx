import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "@/component/AppText";
import { Button, type ButtonProps } from "@/component/Button";
import type { IconName } from "@/component/Icon";
import { ModalLayer } from "@/component/modal/ModalLayer";
import type { Tone } from "@/component/tone-styles";
import { ToneIcon } from "@/component/ToneIcon";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type DialogProps = {
  isVisible: boolean;
  title: string;
  message: string;
  /** The main action first. */
  actions: ButtonProps[];
  onClose: () => void;
  onHidden?: () => void;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
};

export function Dialog({
  title,
  message,
  actions,
  tone = "info",
  icon,
  children,
  ...layerProps
}: DialogProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <ModalLayer label={title} placement="center" {...layerProps}>
      <View
        className={`max-h-full w-full rounded-3xl bg-paper ${isShort ? "max-w-lg" : "max-w-sm"}`}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 p-5">
          {!isShort && (
            <View className="items-center py-1">
              <ToneIcon tone={tone} icon={icon} />
            </View>
          )}
          <AppText role="heading" variant="heading" className="text-center">
            {title}
          </AppText>
          <AppText variant="bodySmall" tone="secondary" className="text-center">
            {message}
          </AppText>
          {children ? <View className="mt-2 gap-2">{children}</View> : null}
          <View className={`mt-3 gap-2 ${isShort ? "flex-row-reverse" : ""}`}>
            {actions.map((action) => (
              <Button key={action.label} className={isShort ? "flex-1" : ""} {...action} />
            ))}
          </View>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}
