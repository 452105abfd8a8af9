/** An edit would exceed a list's size limit. The message is written for the coach. */
export class CapacityError extends Error {
  override name = "CapacityError";
}
