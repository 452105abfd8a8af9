/** The fixtures stand for data on coaches' devices. Add new ones for a new version; never edit these. */
import { readFileSync } from "node:fs";
import path from "node:path";

import documents from "@/src/services/storage/__tests__/fixtures/documents-version-1.json";
import { getDatabaseName } from "@/src/services/storage/document-store.service";
import { documentSchema, validateDocument } from "@/src/services/storage/document-validation";
import { createFakeServices, startSession } from "@/test-support/fakes/fake-services";

async function installDatabase() {
  const services = await createFakeServices();
  const name = getDatabaseName(services.server.getAccount().user.id);
  const bytes = readFileSync(path.join(__dirname, "fixtures/device-version-1.db"));
  services.databases.importFile(name, new Uint8Array(bytes));
  return { services, database: services.databases.files.get(name) };
}

async function openOffline() {
  const { services } = await installDatabase();
  services.network.setOnline(false);
  return (await startSession(services)).getAccount();
}

it("has a document of every kind", () => {
  const kinds = documentSchema.options.map((schema) => schema.shape.kind.value);
  expect(documents.map((document) => document.kind)).toEqual(kinds);
});

it.each(documents)("accepts the $kind without dropping a field", (document) => {
  expect(validateDocument(document)).toEqual(document);
});

it("reads every document from the database", async () => {
  const account = await openOffline();
  const storedDocuments = await account.documents.getDocuments(documents.map(({ id }) => id));
  expect(storedDocuments).toEqual(expect.arrayContaining(documents));
});

it("lists the database's cards", async () => {
  const summaries = await (await openOffline()).documents.listCardSummaries();
  expect(summaries.map((summary) => summary.name)).toEqual(["Drawn offline", "Trips Rt Wheel"]);
});

it("pushes the database's pending card", async () => {
  const { services } = await installDatabase();
  await startSession(services);
  expect(services.server.listDocuments("card")).toMatchObject([{ name: "Drawn offline" }]);
});

it("leaves a database of a newer version closed and unchanged", async () => {
  const { services, database } = await installDatabase();
  database.run("PRAGMA user_version = 99");
  expect((await startSession(services)).state.getState().status).toBe("failed");
  expect(database.exec("PRAGMA user_version")[0].values).toEqual([[99]]);
});
