import type { CsvField } from "./headerNames";
import type { IndexesByField } from "./mapColumns";

/** `owner` is the qualifier of a key: "CHILD" in "Child's first name" and in "Child DOB". */
type NameColumn = { index: number; field: CsvField; owner: string };

// The patterns apply to the result of getHeaderKey. A first group captures the owner.
const BIRTHDAY_KEY =
  /^(?!NEXT|DAYS|UPCOMING|AGE)(.*?)S?(?:BIRTHDAY|BIRTHDATE|DATEOFBIRTH|BDAY|DOB)/;
const BIRTHDAY_SUFFIX = /(BIRTHDAY|BIRTHDATE|DATEOFBIRTH|BDAY|DOB)$/;
const BIRTHDAY_OR_ANNIVERSARY_KEY = /^(?=.*(BIRTHDAY|BDAY))(?=.*ANNIV)/;

const SUBJECT_ROLES =
  "CHILD|GRANDCHILD|KID|STUDENT|PUPIL|EMPLOYEE|COLLEAGUE|CLIENT|CUSTOMER|FRIEND|RELATIVE|(?:FAMILY|TEAM|STAFF)?MEMBER";
/** The person whom a row is about. */
const SUBJECT_OWNER = new RegExp(`^(${SUBJECT_ROLES})$`);
/** A person whom a row mentions beside its subject. */
const RELATED_OWNER =
  /PARENT|GUARDIAN|MOTHER|FATHER|^(MUM|MOM|DAD)$|SPOUSE|PARTNER|WIFE|HUSBAND|MANAGER|TEACHER|EMERGENCY/;
const NON_PERSON_OWNER = /^(USER|FILE|COMPANY|DEPARTMENT|SCHOOL|TEAM|GROUP|STREET|MAIDEN)$/;

/** In order of preference. */
const NAME_KEY_PATTERNS: [CsvField, RegExp][] = [
  ["firstName", /^(.+?)S?(?:FIRST|GIVEN)NAME$/],
  ["lastName", /^(.+?)S?(?:LAST|SUR|FAMILY)NAME$/],
  ["name", /^(.+?)S?(?:FULL)?NAME$/],
  ["name", /^NAMEOF(.+?)S?$/],
  ["name", new RegExp(`^(${SUBJECT_ROLES}|CONTACT|SPOUSE|PARTNER)S?$`)],
];

function getBirthdayOwner(key: string): string | undefined {
  return BIRTHDAY_KEY.exec(key)?.[1];
}

/** Matches keys such as "Employee DOB" and "Birthday or anniversary" that no listed name does. */
export function matchQualifiedDates(indexesByField: IndexesByField, keys: string[]): void {
  if (indexesByField.has("birthday")) return;
  if (indexesByField.has("day") && indexesByField.has("month")) return;

  const hasDate = indexesByField.has("date");
  const birthdayKeys = keys.filter(
    (key) => BIRTHDAY_KEY.test(key) && !BIRTHDAY_OR_ANNIVERSARY_KEY.test(key),
  );
  // "Birthday gift" and "Spouse's birthday" do not replace a date column.
  const subjectKey = birthdayKeys.find(
    (key) => BIRTHDAY_SUFFIX.test(key) && !RELATED_OWNER.test(getBirthdayOwner(key) ?? ""),
  );
  const birthdayKey = subjectKey ?? (hasDate ? undefined : birthdayKeys[0]);
  const mixedIndex = keys.findIndex((key) => BIRTHDAY_OR_ANNIVERSARY_KEY.test(key));
  if (birthdayKey) indexesByField.set("birthday", [keys.indexOf(birthdayKey)]);
  else if (!hasDate && mixedIndex >= 0) indexesByField.set("date", [mixedIndex]);
}

function listNameColumns(indexesByField: IndexesByField, keys: string[]): NameColumn[] {
  const matchedIndexes = new Set([...indexesByField.values()].flat());
  return NAME_KEY_PATTERNS.flatMap(([field, pattern]) =>
    keys.flatMap((key, index) => {
      const owner = matchedIndexes.has(index) ? undefined : pattern.exec(key)?.[1];
      if (!owner || NON_PERSON_OWNER.test(owner)) return [];
      matchedIndexes.add(index);
      return { index, field, owner };
    }),
  );
}

/** Returns the likeliest subject among `owners`, unless a listed column already names it. */
function selectOwner(
  owners: string[],
  indexesByField: IndexesByField,
  keys: string[],
): string | undefined {
  // "Title" can be an honorific beside a birthday, and "What" can be a kind.
  const hasEventTitle =
    indexesByField.has("title") && !indexesByField.has("birthday") && !keys.includes("WHAT");
  if (hasEventTitle || indexesByField.has("name") || indexesByField.has("firstName")) return;
  return (
    owners.find((owner) => SUBJECT_OWNER.test(owner)) ??
    owners.find((owner) => owner === "CONTACT") ??
    owners.find((owner) => !RELATED_OWNER.test(owner)) ??
    (indexesByField.has("lastName") ? undefined : owners[0])
  );
}

/** Matches keys such as "Child's name" or "Student", taking every name part from one person. */
export function matchQualifiedNames(indexesByField: IndexesByField, keys: string[]): void {
  const nameColumns = listNameColumns(indexesByField, keys);
  const owners = nameColumns.map(({ owner }) => owner);
  const birthdayOwner = getBirthdayOwner(keys[indexesByField.get("birthday")?.[0] ?? -1] ?? "");
  const selectedOwner =
    owners.find((owner) => owner === birthdayOwner) ?? selectOwner(owners, indexesByField, keys);
  if (!selectedOwner) return;

  // Beside "Child name" and "Child DOB", an unqualified name is another person's.
  if (indexesByField.has("name") || indexesByField.has("firstName")) {
    for (const field of ["name", "firstName", "middleName", "lastName"] as const) {
      indexesByField.delete(field);
    }
  }
  for (const { index, field, owner } of nameColumns) {
    const isMatched =
      indexesByField.has(field) || (field === "name" && indexesByField.has("firstName"));
    if (owner === selectedOwner && !isMatched) indexesByField.set(field, [index]);
  }
}
