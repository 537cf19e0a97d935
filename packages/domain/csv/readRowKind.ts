import type { EventKind } from "../event/event";
import { isBirdayExport } from "./detectDialect";
import { getCell, isBlankValue } from "./getCell";
import { parseKind, parseQualifiedKind } from "./parseKind";
import type { RowContext } from "./readRowFields";

/** Turns "NAME_DAY" into "Name day". */
function formatBirdayType(type: string): string {
  return type.slice(0, 1) + type.slice(1).toLowerCase().replaceAll("_", " ");
}

/** Returns the kind of the row's main date. `label` is the cell's text when it says more. */
export function readRowKind(row: RowContext): { kind: EventKind; label: string } {
  const { cells, columns } = row;
  const text = getCell(cells, columns, "kind") || getCell(cells, columns, "occasion");
  const exactKind = text === "" ? "birthday" : parseKind(text);
  if (exactKind) return { kind: exactKind, label: "" };
  if (columns.dialect === "candleday") {
    row.errors.push({ code: "kindInvalid", value: text });
    return { kind: "other", label: "" };
  }
  if (isBlankValue(text)) return { kind: "birthday", label: "" };
  if (isBirdayExport(columns)) return { kind: "other", label: formatBirdayType(text) };

  const qualifiedKind = parseQualifiedKind(text);
  if (qualifiedKind) return { kind: qualifiedKind, label: text };
  // "Colleague" beside a birthday column describes the person, not the date.
  if (columns.indexesByField.has("birthday")) return { kind: "birthday", label: text };
  row.warnings.push({ code: "kindUnknown", value: text });
  return { kind: "other", label: text };
}
