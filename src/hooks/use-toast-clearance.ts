import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { create } from "zustand";

const useBottomControlsStore = create<{ height: number }>(() => ({ height: 0 }));

function addControlHeight(addedHeight: number): void {
  useBottomControlsStore.setState(({ height }) => ({ height: height + addedHeight }));
}

/**
 * Returns an `onLayout` handler that keeps toasts above a control at the bottom of the focused
 * screen. Controls add up, as a floating button stands on the tab bar. The measured view must not
 * include the safe area inset. `bottomMargin` is the space under it.
 */
export function useToastClearance(bottomMargin = 0): (event: LayoutChangeEvent) => void {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    addControlHeight(height);
    return () => addControlHeight(-height);
  }, [isFocused, height]);

  return (event) => setHeight(Math.round(event.nativeEvent.layout.height) + bottomMargin);
}

/** The total height of the controls that `useToastClearance` measures. */
export function useBottomControlsHeight(): number {
  return useBottomControlsStore((state) => state.height);
}
