import type { ReactElement, ReactNode } from "react";

import { BackButton } from "@/app/editor/bars/EditorButtons";
import { RailLayout } from "@/component/rail/RailLayout";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type EditorLayoutProps = {
  tools?: ReactNode;
  actions?: ReactNode;
  saveButton?: ReactNode;
  children: ReactNode;
};

/** The tools are on the left in landscape, and at the bottom, under the thumb, in portrait. */
export function EditorLayout({
  tools,
  actions,
  saveButton,
  children,
}: EditorLayoutProps): ReactElement {
  const { isLandscape } = useWindowLayout();
  return (
    <RailLayout
      startRail={
        <>
          <BackButton />
          {isLandscape ? tools : actions}
          {!isLandscape && saveButton}
        </>
      }
      endRail={
        <>
          {isLandscape && saveButton}
          {isLandscape ? actions : tools}
        </>
      }
    >
      {children}
    </RailLayout>
  );
}
