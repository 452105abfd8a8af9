import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useState, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { EntryListSheet } from "@/app/practice/EntryListSheet";
import { NotesSheet } from "@/app/practice/NotesSheet";
import { PracticeCard } from "@/app/practice/PracticeCard";
import { usePracticeView } from "@/app/practice/use-practice-view";
import { useScreenAwake } from "@/app/practice/use-screen-awake";
import { ErrorState } from "@/component/ErrorState";
import { NOTHING_TO_PLAY_MESSAGE } from "@/component/playback/playback-messages";
import { RailButton } from "@/component/rail/RailButton";
import { RailLayout } from "@/component/rail/RailLayout";
import { buildPracticeDiagram } from "@/src/domain/practice/practice-diagram";
import type { PracticeEntry } from "@/src/domain/practice/practice-entries";
import { useCatalog } from "@/src/hooks/use-catalog";
import { useDocument } from "@/src/hooks/use-documents";
import { useKeyCommands } from "@/src/hooks/use-key-commands";
import { showToast } from "@/src/stores/toast.store";

type PracticeSessionProps = {
  title: string;
  entries: PracticeEntry[];
  /** A valid index of `entries`. */
  index: number;
  onChangeIndex: (index: number) => void;
};

/** One card between two rails. It only reads documents, so it needs neither a plan nor a network. */
export function PracticeSession(props: PracticeSessionProps): ReactElement {
  const { title, entries, index, onChangeIndex } = props;
  const entry = entries[index]!;
  const navigation = useNavigation();
  const catalog = useCatalog();
  const [openSheet, setOpenSheet] = useState<"entries" | "notes">();
  const { view, isPlaybackShown, setIsPlaybackShown, ...toggles } = usePracticeView(entry.id);
  const { data: card, isError, refetch } = useDocument("card", entry.card.id);
  // The neighbors are loaded ahead, so that turning to one shows no blank card.
  useDocument("card", entries[index - 1]?.card.id);
  useDocument("card", entries[index + 1]?.card.id);
  useScreenAwake();

  const hash = entry.row?.hash ?? "M";
  const diagram = useMemo(
    () => (card ? buildPracticeDiagram(card, hash, view, catalog) : undefined),
    [card, hash, view, catalog],
  );
  const hasNothingToPlay = diagram?.timeline.durationSeconds === 0;
  const isPlaying = isPlaybackShown && diagram !== undefined && !hasNothingToPlay;

  // Play can be pressed before the card has loaded, so the request is checked when it arrives.
  useEffect(() => {
    if (!isPlaybackShown || !hasNothingToPlay) return;
    showToast({ message: NOTHING_TO_PLAY_MESSAGE });
    setIsPlaybackShown(false);
  }, [hasNothingToPlay, isPlaybackShown, setIsPlaybackShown]);

  function showEntry(nextIndex: number): void {
    const nextEntry = entries[nextIndex];
    if (!nextEntry) return;
    onChangeIndex(nextIndex);
    AccessibilityInfo.announceForAccessibility(`Play ${nextEntry.number}: ${nextEntry.card.name}`);
  }
  const showPrevious = (): void => showEntry(index - 1);
  const showNext = (): void => showEntry(index + 1);
  const closeSheet = (): void => setOpenSheet(undefined);
  const togglePlayback = (): void => setIsPlaybackShown(!isPlaybackShown);

  // Presentation remotes send Page Up and Page Down. During playback its controls take the space bar.
  const commandsByKey: Record<string, (() => void) | undefined> = {
    ArrowLeft: showPrevious,
    PageUp: showPrevious,
    ArrowRight: showNext,
    PageDown: showNext,
    f: toggles.toggleFlip,
    " ": isPlaying ? undefined : togglePlayback,
  };
  useKeyCommands(({ key, hasCommandKey }) =>
    openSheet || hasCommandKey ? undefined : commandsByKey[key],
  );

  return (
    <>
      <RailLayout
        startRail={
          <>
            <RailButton label="Back" icon="chevron-back" onPress={navigation.goBack} />
            <RailButton label="Plays" icon="list" onPress={() => setOpenSheet("entries")} />
            <RailButton
              label="Flip"
              icon="flip"
              isOn={view.isFlipped}
              onPress={toggles.toggleFlip}
            />
            <RailButton
              label="Scout D"
              icon="swap-vertical"
              isOn={view.isScoutDefense}
              onPress={toggles.toggleScoutDefense}
            />
            <RailButton
              label="7-on-7"
              icon="american-football-outline"
              isOn={view.isSevenOnSeven}
              onPress={toggles.toggleSevenOnSeven}
            />
          </>
        }
        endRail={
          <>
            <RailButton
              label="Previous"
              icon="arrow-back"
              isLarge
              isDisabled={index === 0}
              onPress={showPrevious}
            />
            <RailButton
              label={isPlaying ? "Stop" : "Play"}
              icon={isPlaying ? "stop" : "play-outline"}
              variant={isPlaying ? "active" : "plain"}
              isLarge
              onPress={togglePlayback}
            />
            <RailButton
              label="Next"
              icon="arrow-forward"
              variant="primary"
              isLarge
              isDisabled={index === entries.length - 1}
              onPress={showNext}
            />
          </>
        }
      >
        <PracticeCard
          entry={entry}
          entryCount={entries.length}
          diagram={diagram}
          view={view}
          errorState={isError && <ErrorState title="Could not open this card" onRetry={refetch} />}
          isPlaybackShown={isPlaying}
          onClosePlayback={togglePlayback}
          onShowNotes={() => setOpenSheet("notes")}
          onStep={(step) => showEntry(index + step)}
        />
      </RailLayout>
      <EntryListSheet
        isVisible={openSheet === "entries"}
        title={title}
        entries={entries}
        currentIndex={index}
        onSelect={showEntry}
        onClose={closeSheet}
      />
      <NotesSheet isVisible={openSheet === "notes"} entry={entry} onClose={closeSheet} />
    </>
  );
}
