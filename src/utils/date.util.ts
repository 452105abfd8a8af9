import { format } from "date-fns/format";

export function formatDate(time: string): string {
  return format(time, "MMM d, yyyy");
}

export function formatDateTime(time: string): string {
  return format(time, "MMM d, h:mm a");
}
