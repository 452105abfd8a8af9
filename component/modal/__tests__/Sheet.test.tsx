import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { Platform } from "react-native";

import { ActionSheet } from "@/component/modal/ActionSheet";
import { NameSheet } from "@/component/modal/NameSheet";
import { InstantModal } from "@/test-support/InstantModal";
import { enterText, pressControl } from "@/test-support/render-app";

function RenameFlow({ onSubmit = jest.fn() }) {
  const [isMenuOpen, setIsMenuOpen] = useState(true);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ActionSheet
        isVisible={isMenuOpen}
        title="Menu"
        onClose={() => setIsMenuOpen(false)}
        actions={[{ title: "Rename", icon: "pencil", onPress: () => setIsRenaming(true) }]}
      />
      <NameSheet
        isVisible={isRenaming}
        title="New name"
        initialName="Power"
        maxLength={60}
        onSubmit={onSubmit}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}

async function enterNewName(name: string, onSubmit = jest.fn()) {
  render(<RenameFlow onSubmit={onSubmit} />);
  await pressControl("Rename");
  await enterText("Name", name);
}

it("opens a sheet only after the previous one has closed", async () => {
  await enterNewName("Iso");
  expect(screen.queryByText("Menu", { includeHiddenElements: true })).toBeNull();
});

it("submits the trimmed name", async () => {
  const onSubmit = jest.fn();
  await enterNewName(" Iso ", onSubmit);
  await pressControl("Save");
  expect(onSubmit).toHaveBeenCalledWith("Iso");
});

it("rejects a blank name", async () => {
  await enterNewName("  ");
  await pressControl("Save");
  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
});

it("keeps the typed name when saving fails", async () => {
  await enterNewName("Iso", jest.fn().mockRejectedValue(new Error("Disk full")));
  await pressControl("Save");
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Iso");
});

it("closes with typed text only after a confirmation", async () => {
  await enterNewName("Iso");
  await pressControl("Close");
  await pressControl("Discard");
  await waitFor(() => expect(screen.queryByText("New name")).toBeNull());
});

describe("a menu that the system has shown", () => {
  async function chooseRename() {
    render(<RenameFlow />);
    fireEvent(await screen.findByText("Menu"), "show");
    await pressControl("Rename");
  }

  it("delays the chosen action only on iOS, which has yet to dismiss it", async () => {
    await chooseRename();
    expect(screen.queryAllByText("New name")).toHaveLength(Platform.OS === "ios" ? 0 : 1);
  });

  it("runs the chosen action once it is dismissed", async () => {
    await chooseRename();
    fireEvent(screen.UNSAFE_getByType(InstantModal), "dismiss");
    expect(await screen.findByText("New name")).toBeOnTheScreen();
  });
});
