import { foldForSearch } from "../text/foldForSearch";

// English, German, French, Spanish, Italian, Portuguese, Dutch and Russian.
const MONTH_NAMES = [
  "january januar jänner janvier enero gennaio janeiro januari январь января",
  "february februar février febrero febbraio fevereiro februari февраль февраля",
  "march märz mrz mars marzo março maart mrt март марта",
  "april avril abril aprile апрель апреля",
  "may mai mayo maggio maio mei май мая",
  "june juni juin junio giugno junho июнь июня",
  "july juli juillet julio luglio julho июль июля",
  "august août agosto augustus август августа",
  "september septembre septiembre settembre setembro сентябрь сентября",
  "october oktober octobre octubre ottobre outubro октябрь октября",
  "november novembre noviembre novembro ноябрь ноября",
  "december dezember décembre diciembre dicembre dezembro декабрь декабря",
];

const MIN_ABBREVIATION_LENGTH = 3;

/** A prefix that two months share maps to null. */
function indexMonthsByPrefix(): Map<string, number | null> {
  const monthsByPrefix = new Map<string, number | null>();
  MONTH_NAMES.forEach((names, index) => {
    const month = index + 1;
    for (const name of foldForSearch(names).split(" ")) {
      for (let length = MIN_ABBREVIATION_LENGTH; length <= name.length; length += 1) {
        const prefix = name.slice(0, length);
        const isShared = monthsByPrefix.has(prefix) && monthsByPrefix.get(prefix) !== month;
        monthsByPrefix.set(prefix, isShared ? null : month);
      }
    }
  });
  return monthsByPrefix;
}

const MONTHS_BY_PREFIX = indexMonthsByPrefix();

/** Returns 1 to 12 for a month's name or abbreviation, or null. */
export function parseMonthName(text: string): number | null {
  return MONTHS_BY_PREFIX.get(foldForSearch(text).replace(/\.$/, "")) ?? null;
}
