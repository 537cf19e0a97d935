/** Returns a personal sheet of `rowCount` valid rows with distinct names. */
export function buildLargeCsv(rowCount: number): string {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Guest ${index + 1},${(index % 28) + 1} May`,
  );
  return ["Name,Birthday", ...rows].join("\n");
}
