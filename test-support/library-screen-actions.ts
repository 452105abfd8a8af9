import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State, type PanGesture } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { flushUpdates, pressControl } from "@/test-support/render-app";

/** Presses the buttons one after another, as through a menu. */
export async function pressButtons(...names: string[]) {
  for (const name of names) await pressControl(name);
}

/** The accessibility labels that match `pattern`, in the order in which the list shows them. */
export function listLabels(pattern: RegExp, role = "button") {
  return screen
    .queryAllByRole(role, { name: pattern })
    .map((element) => ({ label: element.props.accessibilityLabel as string, ...getCell(element) }))
    .sort((first, second) => first.index - second.index)
    .map(({ label }) => label);
}

/** FlashList keeps recycled cells in their mounting order, so the order comes from their index. */
function getCell(element: ReturnType<typeof screen.getByRole>): { index: number } {
  const { index, layout } = element.props;
  if (layout !== undefined && index !== undefined) return { index };
  return element.parent ? getCell(element.parent) : { index: 0 };
}

/** Drags the handle at `index` by `distance` points, and lets go or is interrupted. */
export async function dragRow(index: number, distance: number, endState: State = State.END) {
  const list = await screen.findByTestId("reorderable-list");
  fireEvent(list, "layout", { nativeEvent: { layout: { height: 900 } } });
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId(`drag-row-${index}`), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY: distance },
      { state: endState, translationY: distance },
    ]),
  );
  await waitFor(() =>
    expect(screen.queryByTestId("lifted-row", { includeHiddenElements: true })).toBeNull(),
  );
  await flushUpdates();
}

/** Performs a screen reader's action on a drag handle, without waiting for the save. */
export function fireMoveAction(handleName: string, actionName: string) {
  const handle = screen.getByRole("button", { name: handleName });
  fireEvent(handle, "accessibilityAction", { nativeEvent: { actionName } });
}
