import type { Catalog } from "@/src/domain/catalog/catalog";
import type { CustomKind } from "@/src/domain/customs/custom.types";
import { formatCount } from "@/src/utils/format.util";

export const LIMIT_REACHED_MESSAGE = "Limit reached for your plan.";

type CustomUsage = {
  count: number;
  /** Also true above the limit, which a downgrade can cause. */
  isAtLimit: boolean;
  /** Such as "7 of 10", or "7 fronts" on a plan that allows none or any number. */
  label: string;
};

/** Counts the customs of `kind` that are not deleted. `limit` is Infinity for an unlimited plan. */
export function getCustomUsage(catalog: Catalog, kind: CustomKind, limit: number): CustomUsage {
  const count = catalog.listItems(kind).filter((item) => item.isCustom).length;
  const hasQuota = limit > 0 && Number.isFinite(limit);
  const label = hasQuota ? `${count} of ${limit}` : formatCount(count, kind);
  return { count, isAtLimit: count >= limit, label };
}
