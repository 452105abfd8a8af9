import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSharedValue, type SharedValue } from "react-native-reanimated";

import { CALL_BAR_HEIGHT, CallBar } from "@/app/practice/CallBar";
import { NotesBar } from "@/app/practice/NotesBar";
import { PagingArea, type PagingStep } from "@/app/practice/PagingArea";
import { MAX_BAR_FONT_SCALE } from "@/component/AppText";
import { PlayableScene } from "@/component/playback/PlayableScene";
import { PlaybackControls } from "@/component/playback/PlaybackControls";
import { getCardInfo } from "@/src/domain/card/card-info";
import { flipName } from "@/src/domain/card/flip-card";
import { clampValue } from "@/src/domain/geometry/geometry.util";
import {
  buildPracticeScene,
  type PracticeDiagram,
  type PracticeView,
} from "@/src/domain/practice/practice-diagram";
import { listEntryNotes, type PracticeEntry } from "@/src/domain/practice/practice-entries";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useWindowLayout } from "@/src/hooks/use-window-layout";
import type { Size } from "@/src/types/card.types";

/** The short side of the window, in points, at which the card's text has its base size. */
const PHONE_SHORT_SIDE = 400;
const MAX_TEXT_SCALE = 1.6;
const FOOTER_HEIGHT = 48;

type DiagramProps = {
  diagram: PracticeDiagram;
  size: Size;
  isScoutDefense: boolean;
  isPlaybackShown: boolean;
  elapsedSeconds: SharedValue<number>;
};

function Diagram({ diagram, size: { width, height }, ...sceneProps }: DiagramProps): ReactElement {
  const { isScoutDefense } = sceneProps;
  const scene = useMemo(
    () => buildPracticeScene(diagram, isScoutDefense, width / height),
    [diagram, isScoutDefense, width, height],
  );
  return <PlayableScene scene={scene} timeline={diagram.timeline} width={width} {...sceneProps} />;
}

/** Text grows with the window and with the system font, as far as leaves room for the drawing. */
function useTextScale(): number {
  const { width, height, fontScale } = useWindowDimensions();
  const windowScale = Math.min(width, height) / PHONE_SHORT_SIDE;
  const maxScale = useWindowLayout().isShort ? MAX_BAR_FONT_SCALE : MAX_TEXT_SCALE;
  return clampValue(Math.max(windowScale, fontScale), 1, maxScale);
}

type PracticeCardProps = {
  entry: PracticeEntry;
  entryCount: number;
  /** Undefined until the card has loaded. */
  diagram: PracticeDiagram | undefined;
  view: PracticeView;
  /** Takes the place of the drawing. */
  errorState: ReactNode;
  isPlaybackShown: boolean;
  onClosePlayback: () => void;
  onShowNotes: () => void;
  onStep: (step: PagingStep) => void;
};

/**
 * The call, the drawing and the notes. A phone in landscape gives all the height that it can to the
 * drawing: it has no footer without notes, and its playback controls lie on the call.
 */
export function PracticeCard(props: PracticeCardProps): ReactElement {
  const { entry, entryCount, diagram, view, errorState, isPlaybackShown } = props;
  const catalog = useCatalog();
  const { isShort } = useWindowLayout();
  const textScale = useTextScale();
  const elapsedSeconds = useSharedValue(0);
  const [isHalfSpeed, setIsHalfSpeed] = useState(false);
  const [diagramSize, setDiagramSize] = useState<Size>();
  const call = view.isFlipped ? flipName(entry.card.name) : entry.card.name;
  const cardInfo = diagram?.drawing.fieldOptions?.cardInfo ? getCardInfo(entry.card, catalog) : "";
  const notes = listEntryNotes(entry);
  const { needsDrawing } = entry.card;
  const hasFooter = !isShort || notes.length > 0 || needsDrawing;

  return (
    <View className="flex-1 overflow-hidden rounded-xl bg-paper">
      <CallBar entry={entry} entryCount={entryCount} call={call} textScale={textScale} />
      {errorState || (
        <PagingArea label={`Diagram of ${call}`} onResize={setDiagramSize} onStep={props.onStep}>
          {diagram && diagramSize && (
            <Diagram
              diagram={diagram}
              size={diagramSize}
              isScoutDefense={view.isScoutDefense}
              isPlaybackShown={isPlaybackShown}
              elapsedSeconds={elapsedSeconds}
            />
          )}
        </PagingArea>
      )}
      {hasFooter && (
        <View style={{ height: FOOTER_HEIGHT * textScale }}>
          <NotesBar
            notes={notes}
            cardInfo={cardInfo}
            needsDrawing={needsDrawing}
            textScale={textScale}
            onPress={props.onShowNotes}
          />
        </View>
      )}
      {diagram && isPlaybackShown && (
        <View
          className={`absolute inset-x-0 ${isShort ? "top-0" : "bottom-0"}`}
          style={{ height: (isShort ? CALL_BAR_HEIGHT : FOOTER_HEIGHT) * textScale }}
        >
          <PlaybackControls
            timeline={diagram.timeline}
            elapsedSeconds={elapsedSeconds}
            isHalfSpeed={isHalfSpeed}
            onChangeHalfSpeed={setIsHalfSpeed}
            onClose={props.onClosePlayback}
          />
        </View>
      )}
    </View>
  );
}
