/** Prints how the app reads a file, as JSON: `npm run --silent import:preview -- FILE`. */
import { readFile, stat } from "node:fs/promises";
import path from "node:path";

import { PRESET_CATALOG } from "@/src/domain/catalog/catalog";
import { createCallContext } from "@/src/domain/play-calls/call-context";
import { ImportError } from "@/src/domain/play-calls/import/import-limits";
import { parseSheet, toPreviewRow } from "@/src/domain/play-calls/import/preview";
import { readImportFile } from "@/src/domain/play-calls/import/read-source";

async function previewFile(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new ImportError("Usage: npm run --silent import:preview -- FILE");
  // npm runs a script in the package's directory, and names the caller's in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? ".", fileArgument);
  const { size } = await stat(filePath);
  const [sheet, ...otherSheets] = await readImportFile({
    sizeBytes: size,
    readBytes: () => readFile(filePath),
  });
  const rows = parseSheet(sheet!, createCallContext(PRESET_CATALOG));
  for (const { name } of otherSheets) console.error(`Sheet “${name}” was not read.`);
  for (const { rowNumber, warnings, call } of rows.filter((row) => !row.isEmpty)) {
    for (const message of [...warnings, ...call.issues])
      console.error(`Row ${rowNumber}: ${message}`);
  }
  console.log(JSON.stringify({ rows: rows.map(toPreviewRow) }, null, 2));
}

previewFile(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
