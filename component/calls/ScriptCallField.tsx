import { useMutation } from "@tanstack/react-query";
import { useRef, type ReactElement, type ReactNode } from "react";
import { TextInput, View } from "react-native";

import { MAX_BAR_FONT_SCALE } from "@/component/AppText";
import { Banner } from "@/component/Banner";
import { Button } from "@/component/Button";
import { CallPreview } from "@/component/calls/CallPreview";
import { useTypedCall, type TypedCall } from "@/component/calls/use-typed-call";
import { Icon } from "@/component/Icon";
import { IconButton } from "@/component/IconButton";
import { ScrollContent } from "@/component/ScrollContent";
import { COLORS } from "@/src/constants/theme.constants";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { getSaveErrorMessage } from "@/src/hooks/use-save-change";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

const FIELD_LABEL = "Type a call to add a play";

type ScriptCallFieldProps = {
  text: string;
  onChangeText: (text: string) => void;
  onAdd: (cardIds: string[]) => Promise<void>;
  /** The script's rows. The preview covers them while the field holds a call. */
  children: ReactNode;
};

/** A script's add-row field. It keeps the focus after each call, ready for the next. */
export function ScriptCallField(props: ScriptCallFieldProps): ReactElement {
  const { text, onChangeText, onAdd, children } = props;
  const typedCall = useTypedCall(text);
  const guardEdit = useEditGuard();
  const { isShort } = useWindowLayout();
  const hasText = text !== "";
  const inputRef = useRef<TextInput>(null);
  const addition = useMutation({
    // Mutations of one scope run in order, so rows keep the order of typing.
    scope: { id: "addTypedCall" },
    mutationFn: async ({ findOrCreateCard }: TypedCall) => onAdd([await findOrCreateCard()]),
    onError: (_error, failedCall) => onChangeText(failedCall.text),
  });

  function replaceText(nextText: string): void {
    onChangeText(nextText);
    inputRef.current?.focus();
  }

  // The field clears before the save ends, so the first letters of the next call are kept.
  function handleAdd(): void {
    if (!typedCall) return;
    guardEdit(() => {
      addition.mutate(typedCall);
      replaceText("");
    });
  }

  return (
    <>
      <View className="border-b border-border bg-paper">
        <View
          className={`w-full max-w-3xl flex-row gap-2 self-center px-4 ${isShort ? "py-1" : "py-2"}`}
        >
          <View className="flex-1 justify-center">
            <TextInput
              ref={inputRef}
              aria-label={FIELD_LABEL}
              placeholder={FIELD_LABEL}
              placeholderTextColor={COLORS.muted}
              value={text}
              onChangeText={onChangeText}
              onSubmitEditing={handleAdd}
              submitBehavior="submit"
              // react-native-web reads only this older form of `submitBehavior`.
              blurOnSubmit={false}
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="next"
              disableFullscreenUI
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className={`rounded-xl border border-borderStrong bg-background py-2 pl-10 font-body text-[16px] text-ink ${isShort ? "min-h-11" : "min-h-[50px]"} ${hasText ? "pr-11" : "pr-2"}`}
            />
            <View className="pointer-events-none absolute left-3">
              <Icon name="flash-outline" size={18} color="primary" />
            </View>
            {hasText && (
              <View className="absolute right-0">
                <IconButton
                  icon="close-circle"
                  label="Clear call"
                  onPress={() => replaceText("")}
                />
              </View>
            )}
          </View>
          {typedCall && <Button label="Add" onPress={handleAdd} />}
        </View>
      </View>
      <View className="flex-1">
        <View className="flex-1" aria-hidden={typedCall !== undefined}>
          {children}
        </View>
        {typedCall && (
          <View className="absolute inset-0 bg-background">
            <ScrollContent>
              {addition.isError && addition.variables.text === text && (
                <Banner tone="danger" message={getSaveErrorMessage(addition.error)} />
              )}
              <CallPreview typedCall={typedCall} onChangeText={replaceText} />
            </ScrollContent>
          </View>
        )}
      </View>
    </>
  );
}
