import { Unzip, UnzipInflate, unzipSync, type Unzipped } from "fflate";

import {
  ImportError,
  MAX_UNPACKED_BYTES,
  MAX_UNPACKED_MEGABYTES,
} from "@/src/domain/play-calls/import/import-limits";

const PART_NAME_PATTERN = /\.(xml|rels)$/;
/** A chunk inflates to about a thousand times its size at most. */
const CHUNK_BYTES = 8 * 1024;

function assertUnpackedSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_UNPACKED_BYTES) return;
  throw new ImportError(
    `This workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save the one sheet as CSV and try again.`,
  );
}

/** Reads the archive's directory, and inflates nothing. */
function sumDeclaredSizes(archive: Uint8Array): number {
  let sizeBytes = 0;
  unzipSync(archive, {
    filter: ({ name, originalSize }) => {
      if (PART_NAME_PATTERN.test(name)) sizeBytes += originalSize;
      return false;
    },
  });
  return sizeBytes;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Inflates the XML parts of a workbook in chunks, because its declared sizes may be wrong. */
export function unpackParts(archive: Uint8Array): Unzipped {
  assertUnpackedSize(sumDeclaredSizes(archive));
  const parts: Unzipped = {};
  let unpackedBytes = 0;
  const unzip = new Unzip((file) => {
    if (!PART_NAME_PATTERN.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      assertUnpackedSize(unpackedBytes);
      chunks.push(chunk);
      if (isFinal) parts[file.name] = concatenateChunks(chunks);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(archive.subarray(offset, end), end >= archive.length);
  }
  return parts;
}
