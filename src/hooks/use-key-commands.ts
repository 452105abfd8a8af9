import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/src/context/ServicesContext";
import type { KeyPress } from "@/src/types/services.types";

/** While the screen is focused, runs the command that `findCommand` returns for a key press. */
export function useKeyCommands(
  findCommand: (keyPress: KeyPress) => (() => void) | undefined,
): void {
  const { keyboardShortcuts } = useServices();
  const isFocused = useIsFocused();

  const handleKeyPress = useEffectEvent((keyPress: KeyPress) => {
    const command = findCommand(keyPress);
    command?.();
    return command !== undefined;
  });

  useEffect(
    () =>
      isFocused ? keyboardShortcuts.subscribe((keyPress) => handleKeyPress(keyPress)) : undefined,
    [keyboardShortcuts, isFocused],
  );
}
