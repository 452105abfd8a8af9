import { z } from "zod";

import { zUser } from "@/src/generated/zod.gen";
import type { TokenStorage } from "@/src/types/services.types";
import { parseJson } from "@/src/utils/json.util";

const credentialsSchema = z.object({ token: z.string(), user: zUser, issuedAt: z.number() });

/** Stored as one value, so that a crash cannot pair one user's token with another's database. */
export type Credentials = z.infer<typeof credentialsSchema>;

export async function readCredentials(storage: TokenStorage): Promise<Credentials | null> {
  return parseJson(credentialsSchema, await storage.read());
}

export function writeCredentials(storage: TokenStorage, credentials: Credentials): Promise<void> {
  return storage.write(JSON.stringify(credentials));
}
