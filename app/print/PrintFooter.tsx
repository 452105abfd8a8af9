import type { ReactElement } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import type { PrintActions } from "@/app/print/use-print-actions";
import { Button } from "@/component/Button";
import { StickyFooter } from "@/component/StickyFooter";

/** The foot of the options. It is inside the screen's body, which already clears the side insets. */
export function PrintFooter({ actions }: { actions: PrintActions }): ReactElement {
  const { isDisabled, activeDestination, canSharePdf, startJob } = actions;
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, left: 0, right: 0 }}>
      <StickyFooter>
        {canSharePdf && (
          <Button
            label="Share PDF"
            icon="share-outline"
            variant="secondary"
            className="flex-1"
            isBusy={activeDestination === "pdf"}
            isDisabled={isDisabled}
            onPress={() => startJob("pdf")}
          />
        )}
        <Button
          label="Print"
          icon="print-outline"
          className="flex-1"
          isBusy={activeDestination === "printer"}
          isDisabled={isDisabled}
          onPress={() => startJob("printer")}
        />
      </StickyFooter>
    </SafeAreaInsetsContext>
  );
}
