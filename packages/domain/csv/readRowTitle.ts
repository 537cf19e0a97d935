import { getCell } from "./getCell";
import type { CsvField } from "./headerNames";
import type { CsvColumns } from "./mapColumns";

const PARTS_WITH_FIRST_NAME: CsvField[] = ["firstName", "middleName", "name", "lastName"];
const PARTS_WITHOUT_FIRST_NAME: CsvField[] = ["name", "middleName", "lastName"];

function isPartOfName(part: string, name: string): boolean {
  return part !== name && name.split(/[\s,]+/).includes(part);
}

function readPersonName(cells: string[], columns: CsvColumns): string {
  const { indexesByField } = columns;
  const name = getCell(cells, columns, "name");
  const hasFirstName = indexesByField.has("firstName");
  const hasLastName = indexesByField.has("lastName");
  // Beside exactly one of those columns, "Name" can be the other part of the name.
  if (name !== "" && hasFirstName === hasLastName) return name;
  return (hasFirstName ? PARTS_WITH_FIRST_NAME : PARTS_WITHOUT_FIRST_NAME)
    .map((field) => getCell(cells, columns, field))
    .filter((part) => part !== "" && !isPartOfName(part, name))
    .join(" ");
}

/** Returns "" when every title column of the row is empty. */
export function readRowTitle(cells: string[], columns: CsvColumns): string {
  return (
    readPersonName(cells, columns) ||
    getCell(cells, columns, "title") ||
    getCell(cells, columns, "nickname") ||
    getCell(cells, columns, "fileAs") ||
    getCell(cells, columns, "organization")
  );
}
