import type { ReactElement } from "react";

import { useApplyEdit, useEditorState, useSheetProps } from "@/app/editor/EditorContext";
import { CoverageGrid } from "@/component/lineup/CoverageGrid";
import { FormationGrid } from "@/component/lineup/FormationGrid";
import { FrontGrid } from "@/component/lineup/FrontGrid";
import { PlayGrid, type PlaySelection } from "@/component/lineup/PlayGrid";
import { ActionSheet, type SheetAction } from "@/component/modal/ActionSheet";
import { Sheet } from "@/component/modal/Sheet";
import { applyConcept } from "@/src/domain/card/apply-concept";
import { getCardRequest } from "@/src/domain/card/card-name";
import { changeLineup } from "@/src/domain/card/change-lineup";
import { getConcept } from "@/src/domain/card/concepts";
import { useCatalog } from "@/src/hooks/use-catalog";
import type { CardRequest } from "@/src/types/card.types";

/** The part of the lineup that a play of the card's side needs, if the card lacks it. */
function findMissingPart({ side, formationId, frontId }: CardRequest): string | undefined {
  if (side === "offense" && !formationId) return "formation";
  if (side === "defense" && !frontId) return "front";
  return undefined;
}

function LineupMenu({ request }: { request: CardRequest }): ReactElement {
  const catalog = useCatalog();
  const showSheet = useEditorState((state) => state.showSheet);
  const { side, formationId, frontId, coverageId, conceptId } = request;
  const missingPart = findMissingPart(request);

  const lineupActions: SheetAction[] = [
    {
      title: "Formation",
      subtitle: catalog.getDisplayName("formation", formationId) || "None",
      icon: "ellipse-outline",
      onPress: () => showSheet("formation"),
    },
    {
      title: "Front",
      subtitle: catalog.getDisplayName("front", frontId) || "None",
      icon: "shield-outline",
      onPress: () => showSheet("front"),
    },
    {
      title: "Coverage",
      subtitle: frontId
        ? catalog.getDisplayName("coverage", coverageId) || "None"
        : "Add a front first.",
      icon: "umbrella-outline",
      isDisabled: !frontId,
      onPress: () => showSheet("coverage"),
    },
  ];
  const actions: SheetAction[] = [
    ...(side === "special" ? [] : lineupActions),
    {
      title: "Apply play",
      subtitle: missingPart
        ? `Add a ${missingPart} first.`
        : (getConcept(conceptId)?.name ?? "Draws every assignment at once."),
      icon: "git-branch-outline",
      isDisabled: Boolean(missingPart),
      onPress: () => showSheet("play"),
    },
    { title: "Add a player", icon: "person-add-outline", onPress: () => showSheet("addPlayer") },
  ];
  return <ActionSheet title="Lineup" actions={actions} {...useSheetProps("lineup")} />;
}

/** Changes the formation, front, coverage or play of the open card. */
export function LineupSheets(): ReactElement {
  const catalog = useCatalog();
  const applyEdit = useApplyEdit();
  const closeSheet = useEditorState((state) => state.closeSheet);
  const request = getCardRequest(
    useEditorState((state) => state.card),
    catalog,
  );

  function handleChange(changes: Partial<CardRequest>): void {
    closeSheet();
    applyEdit((card) => changeLineup(card, { ...request, ...changes }, catalog));
  }

  function handleSelectPlay({ conceptId, playDirection }: PlaySelection): void {
    closeSheet();
    applyEdit((card) => applyConcept(card, conceptId, catalog, playDirection));
  }

  return (
    <>
      <LineupMenu request={request} />
      <Sheet title="Formation" layout="list" {...useSheetProps("formation")}>
        <FormationGrid
          request={request}
          onSelect={(formationId) => handleChange({ formationId })}
          onSelectNone={
            request.frontId ? () => handleChange({ formationId: undefined }) : undefined
          }
        />
      </Sheet>
      <Sheet title="Front" layout="list" {...useSheetProps("front")}>
        <FrontGrid
          request={request}
          onSelect={(frontId) => handleChange({ frontId })}
          onSelectNone={
            request.formationId
              ? () => handleChange({ frontId: undefined, coverageId: undefined })
              : undefined
          }
        />
      </Sheet>
      <Sheet title="Coverage" layout="list" {...useSheetProps("coverage")}>
        <CoverageGrid
          request={request}
          onSelect={(coverageId) => handleChange({ coverageId })}
          onSelectNone={() => handleChange({ coverageId: undefined })}
        />
      </Sheet>
      <Sheet title="Apply play" layout="list" {...useSheetProps("play")}>
        <PlayGrid request={request} onSelect={handleSelectPlay} />
      </Sheet>
    </>
  );
}
