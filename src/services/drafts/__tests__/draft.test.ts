import { toCardContent } from "@/src/domain/card/card-content";
import { createDraftService } from "@/src/services/drafts/draft.service";
import { createFakeClock } from "@/test-support/fakes/fake-clock";
import { FakeKeyValueStorage } from "@/test-support/fakes/fake-device";
import { buildCard, completeDocument } from "@/test-support/fakes/sample-documents";

function setUpDrafts() {
  const storage = new FakeKeyValueStorage();
  const clock = createFakeClock();
  return { storage, clock, drafts: createDraftService(storage, clock) };
}

it("returns a draft whose name is still empty", async () => {
  const { drafts } = setUpDrafts();
  await drafts.saveDraft({ cardId: "new", content: { ...buildCard(), name: "" } });
  expect(await drafts.loadDraft("new")).toMatchObject({
    content: { name: "", players: [{ slotId: "Q" }] },
    savedAt: "2026-09-01T12:00:00.000Z",
  });
});

it("lists the most recent draft first", async () => {
  const { drafts, clock } = setUpDrafts();
  await drafts.saveDraft({ cardId: "older", content: buildCard() });
  await clock.advance(1000);
  await drafts.saveDraft({ cardId: "newer", content: buildCard() });
  expect((await drafts.listDrafts()).map((draft) => draft.cardId)).toEqual(["newer", "older"]);
});

it("reads a card's draft as version 1.0 stored it", async () => {
  const { drafts, storage } = setUpDrafts();
  const storedDraft = {
    cardId: "card-1",
    content: toCardContent(completeDocument(buildCard())),
    baseUpdatedAt: "2026-08-30T08:00:00.000Z",
    savedAt: "2026-08-31T08:00:00.000Z",
  };
  storage.items.set("draft:card-1", JSON.stringify(storedDraft));
  expect(await drafts.loadDraft("card-1")).toEqual(storedDraft);
});

it("omits corrupt drafts", async () => {
  const { drafts, storage } = setUpDrafts();
  storage.items.set("draft:truncated", '{"cardId":');
  await drafts.saveDraft({ cardId: "invalid", content: { ...buildCard(), players: null } });
  expect(await drafts.listDrafts()).toEqual([]);
});

it("discards a draft whose save is still running", async () => {
  const { drafts, storage } = setUpDrafts();
  const { setItem } = storage;
  storage.setItem = (key, value) => Promise.resolve().then(() => setItem(key, value));
  await Promise.all([
    drafts.saveDraft({ cardId: "new", content: buildCard() }),
    drafts.discardDraft("new"),
  ]);
  expect(await drafts.loadDraft("new")).toBeNull();
});
