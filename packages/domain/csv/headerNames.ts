import { foldForSearch } from "../text/foldForSearch";

/** Header names per field, separated by commas. When a file has several, the earliest wins. */
const HEADER_NAMES = {
  title: "title, event title, event name, subject, summary, what",
  name: `name, full name, display name, contact name, person, who, names, couple,
    nom, nombre, nome, naam, имя, фио`,
  firstName: "first name, given name, forename, first, vorname, prénom, voornaam",
  middleName: "middle name, additional name, middle, weitere vornamen, отчество",
  lastName: `last name, family name, surname, last, nachname, nom de famille, apellido, apellidos,
    cognome, sobrenome, achternaam, фамилия`,
  nickname: "nickname, file as",
  organization: "organization name, organization 1 name, company",
  kind: "kind",
  occasion: "type, event type, occasion, event",
  birthday: `birthday, date of birth, birth date, dob, born, born on, bday, birthdays,
    birthday date, geburtstag, geburtsdatum, date de naissance, anniversaire, cumpleaños,
    fecha de nacimiento, compleanno, data di nascita, data de nascimento, aniversário, verjaardag,
    geboortedatum, день рождения, дата рождения`,
  anniversary: `anniversary, wedding anniversary, anniversary date, wedding date, wedding day,
    wedding, married, jahrestag, hochzeitstag`,
  date: `date, event date, original date, start date, when, dates, day/month, month/day, datum,
    fecha, data, дата`,
  day: "day, day of month, day of birth, dd, jour, día, giorno, dag, день",
  month: "month, birth month, month of birth, mm, monat, mois, mes, mese, maand, месяц",
  year: `year, birth year, year of birth, year born, yob, yyyy, jahr, geburtsjahr, année, año, anno,
    jaar, год`,
  hasYear: "year matter",
  tags: `tags, tag, labels, label, group membership, groups, group, categories, category,
    relationship, relation, kategorien`,
  note: "note, notes, comment, comments, remarks, remark, memo, notiz, notizen, notas, заметки",
  description: "description, details",
  phone: `mobile phone, mobile, mobile number, cell phone, cell, phone, phone number, phone no,
    telephone, telephone number, tel, contact number, contact phone, phone 1 value, phone 2 value,
    phone 3 value, primary phone, home phone, business phone, work phone, other phone,
    mobiltelefon, handy, telefon, téléphone, teléfono, телефон`,
  offsets: "reminder offsets, offsets, days before, reminder days, remind days before",
  time: "reminder time, remind at",
  customText: "custom text, custom notification text, notification text",
} as const;

export type CsvField = keyof typeof HEADER_NAMES;

/** Returns a key that ignores case, accents, spaces, punctuation and a remark in brackets. */
export function getHeaderKey(headerName: string): string {
  return foldForSearch(headerName).replace(/\([^()]*\)|\[[^[\]]*\]|[\s_.:*'?#/-]/g, "");
}

export const HEADER_KEYS_BY_FIELD = new Map(
  Object.entries(HEADER_NAMES).map(([field, names]) => [
    field as CsvField,
    names.split(",").map(getHeaderKey),
  ]),
);

/** Match qualified names such as "Employee name" or "Child's DOB" when no listed name does. */
export const QUALIFIED_KEY_PATTERNS: ReadonlyMap<CsvField, RegExp> = new Map([
  ["firstName", /FIRSTNAME$/],
  ["lastName", /(LAST|SUR)NAME$/],
  ["name", /^(?!USER|FILE).*NAME$|^NAMEOF|^(CONTACT|FRIEND|MEMBER|EMPLOYEE|STUDENT|CLIENT)S?$/],
  ["birthday", /^(?!NEXT|DAYS|UPCOMING).*(BIRTHDAY|BIRTHDATE|DATEOFBIRTH|BDAY|DOB)/],
]);

/** Columns that only Google Contacts writes. */
export const GOOGLE_KEY_PATTERN = /^(GROUPMEMBERSHIP|ADDITIONALNAME|(PHONE|EMAIL|EVENT)\d+VALUE)$/;

/** Columns that, beside a first name, mark the export of an address book. */
export const ADDRESS_BOOK_KEY_PATTERN =
  /^((MIDDLE|GIVEN)NAME|LABELS|CATEGORIES|ANNIVERSARY|EMAILADDRESS|(MOBILE|HOME|BUSINESS)PHONE|WEITEREVORNAMEN)$/;
