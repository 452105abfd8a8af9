import type { ReactElement } from "react";

import type { PrintActions } from "@/app/print/use-print-actions";
import { Button } from "@/component/Button";
import { StickyFooter } from "@/component/StickyFooter";

export function PrintFooter({ actions }: { actions: PrintActions }): ReactElement {
  const { isDisabled, activeDestination, canSharePdf, startJob } = actions;
  return (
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
  );
}
