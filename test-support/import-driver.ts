import { readFileSync } from "node:fs";
import { join } from "node:path";

import { screen } from "@testing-library/react-native";

import { DEFAULT_FIELD_OPTIONS } from "@/src/constants/field.constants";
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from "@/test-support/fakes/fake-services";
import { launchApp, pressControl, renderApp } from "@/test-support/render-app";

const STEP_TITLES = [
  "Check the columns",
  "Choose what to scout",
  "Review the words",
  "Pick the plays",
  "Name the script",
] as const;

const BREAKDOWN = readFileSync(join(__dirname, "import-samples/breakdown.csv"), "utf8");

const OFFENSE_PERSPECTIVE = {
  id: "settings",
  kind: "settings",
  defaultFieldOptions: DEFAULT_FIELD_OPTIONS,
  importPerspective: "offense",
} as const;

/** Opens the import's first step for a coach who has already said whose left his files mean. */
export function renderImport({ documents = [], ...options }: FakeServicesOptions = {}) {
  return renderApp({ path: "/import", documents: [OFFENSE_PERSPECTIVE, ...documents], ...options });
}

/** Like `renderImport`, on a database where SQL that matches `pattern` never returns. */
export async function renderStalledImport(pattern: RegExp) {
  const services = await createFakeServices({ documents: [OFFENSE_PERSPECTIVE] });
  const { openDatabase } = services.databases;
  const stallMatch = (sql: string) => pattern.test(sql) && new Promise<never>(() => undefined);
  services.databases.openDatabase = async (name) => {
    const connection = await openDatabase(name);
    return {
      ...connection,
      executeQuery: (sql, values) => stallMatch(sql) || connection.executeQuery(sql, values),
      executeStatement: (sql, values) =>
        stallMatch(sql) || connection.executeStatement(sql, values),
    };
  };
  await launchApp(services, "/import");
  return services;
}

export async function chooseFile(services: FakeServices, content: string | Uint8Array = BREAKDOWN) {
  services.filePicker.setFile("Week 4.csv", content);
  await pressControl(/^Choose (a|another) file$/);
}

/** Presses the footer's button until the step titled `title` is open. */
export async function continueToStep(title: (typeof STEP_TITLES)[number]) {
  await screen.findByText(/^Step [2-6] of 6/);
  for (let count = 0; count < STEP_TITLES.length; count += 1) {
    if (screen.queryByRole("heading", { name: title })) return;
    await pressControl(/^(Continue|Skip the rest)$/);
  }
  throw new Error(`The step "${title}" did not open.`);
}

export async function openStep(
  title: (typeof STEP_TITLES)[number],
  content: string | Uint8Array = BREAKDOWN,
  options?: FakeServicesOptions,
) {
  const services = await renderImport(options);
  await chooseFile(services, content);
  await continueToStep(title);
  return services;
}

export async function createScript() {
  await continueToStep("Name the script");
  await pressControl("Create script");
  await screen.findByRole("button", { name: "Undo import" });
}

/** The rows of the most recent script, each with the name of its card. */
export function listScriptPlays(services: FakeServices) {
  const cards = services.listDeviceDocuments("card");
  const [script] = services.listDeviceDocuments("script");
  return script!.rows.map(({ cardId, hash, situation }) => ({
    name: cards.find((card) => card.id === cardId)?.name,
    hash,
    situation,
  }));
}
