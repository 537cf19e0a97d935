import type { EventDate } from "../event/event";
import { isExistingDate } from "../event/eventSchema";
import type { DateOrder } from "./csvImport";
import type { UnorderedDate } from "./parseDateCell";

export const DATE_ORDERS: DateOrder[] = ["dayFirst", "monthFirst"];

export function applyDateOrder(
  { numbers: [first, second], year }: Pick<UnorderedDate, "numbers" | "year">,
  order: DateOrder,
): EventDate {
  return order === "dayFirst"
    ? { day: first, month: second, year }
    : { day: second, month: first, year };
}

/** Returns the orders in which `date` exists: none for "31/13", both for "03/04". */
export function listValidOrders(date: UnorderedDate): DateOrder[] {
  return DATE_ORDERS.filter((order) => {
    const { day, month } = applyDateOrder(date, order);
    return isExistingDate(day, month);
  });
}

/**
 * Returns the order that the values imply, per separator: "24.12.1970" does not determine
 * "03/04/1995", which may have another author. Contradictory values give null.
 */
export function detectDateOrders(dates: readonly UnorderedDate[]): Map<string, DateOrder | null> {
  const ordersBySeparator = new Map<string, DateOrder | null>();
  for (const date of dates) {
    const [order, otherOrder] = listValidOrders(date);
    if (!order || otherOrder) continue;
    const previousOrder = ordersBySeparator.get(date.separator);
    const isConsistent = previousOrder === undefined || previousOrder === order;
    ordersBySeparator.set(date.separator, isConsistent ? order : null);
  }
  return ordersBySeparator;
}

/** False for "05/05" and "31/13", whose result is the same in either order. */
export function dependsOnOrder(date: UnorderedDate): boolean {
  return date.numbers[0] !== date.numbers[1] && listValidOrders(date).length > 0;
}
