import type { Hash } from "@/src/types/document.types";

export const HASH_LABELS: Record<Hash, string> = { L: "Left hash", M: "Middle", R: "Right hash" };
