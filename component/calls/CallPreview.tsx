import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/component/AppText";
import { CallDiagram } from "@/component/calls/CallDiagram";
import { CallNotes } from "@/component/calls/CallNotes";
import { CallWords } from "@/component/calls/CallWords";
import { UnknownWords } from "@/component/calls/UnknownWords";
import type { TypedCall } from "@/component/calls/use-typed-call";
import { Panel } from "@/component/Panel";

const SIDE_BY_SIDE_MIN_WIDTH = 600;
/** Shallow, so that the words under the drawing stay above a phone's keyboard. */
const STACKED_ASPECT_RATIO = 2.1;

type CallPreviewProps = {
  typedCall: TypedCall;
  onChangeText: (text: string) => void;
  /** A button beside the card's name. */
  action?: ReactNode;
  /** Shrinks the drawing to a thumbnail, to leave room for search results. */
  isCompact?: boolean;
};

/** The card of a typed call, with how each word was read. */
export function CallPreview(props: CallPreviewProps): ReactElement {
  const { typedCall, onChangeText, action, isCompact = false } = props;
  const { call, context, existingCardId } = typedCall;
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const hasThumbnail = isCompact && !isSideBySide;
  const isStacked = !isCompact && !isSideBySide;

  const diagram = (
    <CallDiagram
      call={call}
      context={context}
      existingCardId={existingCardId}
      accessibilityLabel={`Preview of ${call.name}`}
      {...(hasThumbnail && { variant: "thumbnail" })}
      {...(isStacked && { aspectRatio: STACKED_ASPECT_RATIO })}
    />
  );
  return (
    <Panel className="flex-row">
      {isSideBySide && (
        <View className={`justify-center border-r border-border ${isCompact ? "w-1/3" : "w-1/2"}`}>
          {diagram}
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row items-center gap-2 px-3 py-2">
          {hasThumbnail && <Panel className="-ml-1 w-24">{diagram}</Panel>}
          <CallTitle typedCall={typedCall} />
          {action}
        </View>
        {isStacked && <View className="mb-2 border-y border-border">{diagram}</View>}
        <View className="gap-2 px-3 pb-3">
          <UnknownWords typedCall={typedCall} onChangeText={onChangeText} />
          <CallWords words={call.words} context={context} />
          {existingCardId === undefined && (
            <CallNotes issues={call.issues} assumptions={call.assumptions} />
          )}
        </View>
      </View>
    </Panel>
  );
}

function CallTitle({ typedCall }: { typedCall: TypedCall }): ReactElement {
  const { call, existingCardId } = typedCall;
  const isNew = existingCardId === undefined;
  const newCardStatus = call.needsDrawing ? "New card · Needs drawing" : "New card";
  const newCardTone = call.needsDrawing ? "warning" : "secondary";
  return (
    <View className="flex-1">
      <AppText variant="cardTitle" numberOfLines={2}>
        {call.name}
      </AppText>
      <AppText variant="labelTiny" tone={isNew ? newCardTone : "success"}>
        {isNew ? newCardStatus : "You have this card"}
      </AppText>
    </View>
  );
}
