import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { AppText } from "@/component/AppText";
import { Button, type ButtonProps } from "@/component/Button";
import { Logo } from "@/component/Logo";

type LaunchMessageProps = { title: string; message: string; action?: ButtonProps };

/** A full screen for when the app itself cannot be shown. */
export function LaunchMessage({ title, message, action }: LaunchMessageProps): ReactElement {
  return (
    <ScrollView
      className="bg-night"
      contentContainerClassName="grow items-center justify-center gap-3 p-6"
    >
      <Logo size={72} />
      <AppText role="heading" variant="title" tone="paper" className="max-w-[312px] text-center">
        {title}
      </AppText>
      <AppText tone="headerMuted" className="max-w-sm text-center">
        {message}
      </AppText>
      {action && <Button variant="night" className="mt-3 min-w-44" {...action} />}
    </ScrollView>
  );
}
