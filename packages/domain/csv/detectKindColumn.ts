import type { EventKind } from "../event/event";
import { getCellAt, isBlankValue } from "./getCell";
import { getHeaderKey, HEADER_KEYS_BY_FIELD } from "./headerNames";
import type { CsvColumns } from "./mapColumns";
import { parseQualifiedKind } from "./parseKind";
import type { CsvRow } from "./readCsvTable";

/** Bounds the work for a wide or long sheet. */
const MAX_SAMPLE_ROW_COUNT = 200;
const MAX_KIND_LENGTH = 100;

/** Returns the kind of each filled cell of a column, which is null for any other text. */
function listKinds(rows: CsvRow[], index: number): (EventKind | null)[] {
  return rows
    .map(({ cells }) => getCellAt(cells, index))
    .filter((text) => !isBlankValue(text))
    .map((text) => (text.length > MAX_KIND_LENGTH ? null : parseQualifiedKind(text)));
}

function isKindColumn(columns: CsvColumns, rows: CsvRow[], index: number): boolean {
  const kinds = listKinds(rows, index);
  // Beside a birthday column, "Wedding" alone is a group of people.
  if (columns.indexesByField.has("birthday")) {
    return kinds.includes("birthday") && !kinds.includes(null);
  }
  if (!kinds.includes("birthday") && !kinds.includes("anniversary")) return false;
  const key = getHeaderKey(columns.headerNames[index] ?? "");
  const isTitleColumn = HEADER_KEYS_BY_FIELD.get("title")?.includes(key) ?? false;
  return isTitleColumn || kinds.filter(Boolean).length > kinds.length / 2;
}

/** Returns the unmapped columns, the tags column, and a title column that is beside a name. */
function listCandidateIndexes({ headerNames, indexesByField }: CsvColumns): number[] {
  const reservedIndexes = [...indexesByField].flatMap(([field, indexes]) =>
    field === "tags" || (field === "title" && indexesByField.has("name")) ? [] : indexes,
  );
  return [...headerNames.keys()].filter((index) => !reservedIndexes.includes(index));
}

/** Finds by its values a sheet's kind column with another name, such as "What" or "Category". */
export function detectKindColumn(columns: CsvColumns, rows: CsvRow[]): CsvColumns {
  const { dialect, indexesByField } = columns;
  if (dialect === "contacts" || indexesByField.has("kind")) return columns;
  const sampleRows = rows.slice(0, MAX_SAMPLE_ROW_COUNT);

  const occasionIndex = indexesByField.get("occasion")?.[0];
  if (occasionIndex !== undefined) {
    // "Type" beside "Birthday" describes the person, unless it holds kinds.
    const isAboutPerson =
      indexesByField.has("birthday") && !listKinds(rows, occasionIndex).some(Boolean);
    if (!isAboutPerson) return columns;
    const otherEntries = [...indexesByField].filter(([field]) => field !== "occasion");
    return { ...columns, indexesByField: new Map(otherEntries) };
  }

  const kindIndex = listCandidateIndexes(columns).find((index) =>
    isKindColumn(columns, sampleRows, index),
  );
  if (kindIndex === undefined) return columns;
  const otherEntries = [...indexesByField].filter(([, indexes]) => !indexes.includes(kindIndex));
  return { ...columns, indexesByField: new Map(otherEntries).set("occasion", [kindIndex]) };
}
