import { applyDateOrder, listValidOrders } from "../csv/dateOrder";
import { parseDateCell } from "../csv/parseDateCell";
import type { EventDate } from "../event/event";

/**
 * Reads a date that Android stores as free text, in whatever format the syncing app chose.
 * Returns null when the text is no date, or can mean two different days.
 */
export function parseContactDate(text: string, currentYear: number): EventDate | null {
  const value = parseDateCell(text.trim(), currentYear);
  if (value?.type !== "unordered") return value?.type === "ordered" ? value.date : null;
  const [order, otherOrder] = listValidOrders(value);
  const isAmbiguous = otherOrder !== undefined && value.numbers[0] !== value.numbers[1];
  return order && !isAmbiguous ? applyDateOrder(value, order) : null;
}
