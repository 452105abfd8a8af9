import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/component/AppText";
import { Sheet } from "@/component/modal/Sheet";
import { listEntryNotes, type PracticeEntry } from "@/src/domain/practice/practice-entries";

const NOTE_TEXT_STYLE = { fontSize: 20, lineHeight: 28 };

type NotesSheetProps = { isVisible: boolean; entry: PracticeEntry; onClose: () => void };

export function NotesSheet({ isVisible, entry, onClose }: NotesSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={`Notes for play ${entry.number}`} onClose={onClose}>
      {/* A keyboard can scroll the sheet only from something in it that takes the focus. */}
      <View tabIndex={0} className="gap-4">
        {listEntryNotes(entry).map((note, index) => (
          <AppText key={index} style={NOTE_TEXT_STYLE}>
            {note}
          </AppText>
        ))}
      </View>
    </Sheet>
  );
}
