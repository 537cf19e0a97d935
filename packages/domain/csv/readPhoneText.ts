import { getCellAt, isBlankValue, splitGoogleValues } from "./getCell";
import type { CsvColumns } from "./mapColumns";

const MOBILE_LABEL = /mobil|cell|iphone|handy|móvil|portable|мобильный/i;
/** These numbers take neither a call nor a message. */
const UNUSABLE_LABEL = /fax|pager|факс/i;

/** Returns the indexes of Google's phone columns for this row, mobile numbers first. */
function listLabelledIndexes(cells: string[], columns: CsvColumns): number[] {
  const mobileIndexes: number[] = [];
  const otherIndexes: number[] = [];
  for (const { labelIndex, valueIndex } of columns.phoneColumns) {
    const label = getCellAt(cells, labelIndex);
    if (UNUSABLE_LABEL.test(label)) continue;
    (MOBILE_LABEL.test(label) ? mobileIndexes : otherIndexes).push(valueIndex);
  }
  return [...mobileIndexes, ...otherIndexes];
}

/** Returns the row's preferred phone number as written, or "". */
export function readPhoneText(cells: string[], columns: CsvColumns): string {
  const indexes = columns.indexesByField.get("phone") ?? listLabelledIndexes(cells, columns);
  for (const index of indexes) {
    const [text = ""] = splitGoogleValues(getCellAt(cells, index));
    if (!isBlankValue(text)) return text;
  }
  return "";
}
