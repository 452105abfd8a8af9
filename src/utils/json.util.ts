import { replaceEqualDeep } from "@tanstack/react-query";
import type { ZodType } from "zod";

/** Returns `null` when `json` is absent, malformed or does not match `schema`. */
export function parseJson<Value>(schema: ZodType<Value>, json: string | null): Value | null {
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Compares two JSON values, ignoring the order of keys. */
export function isEqualJson(first: unknown, second: unknown): boolean {
  return replaceEqualDeep(first, second) === first;
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
