import { foldForSearch } from "../text/foldForSearch";

/** Header names per field, separated by commas. When a file has several, the earliest wins. */
const HEADER_NAMES = {
  title: "title, event title, event name, subject, summary, what, name/event, event/name",
  name: `name, full name, display name, person, who, names, couple,
    nom, nombre, nome, naam, имя, фио`,
  firstName: "first name, given name, forename, first, vorname, prénom, voornaam",
  middleName: `middle name, additional name, middle, weitere vornamen, deuxième prénom,
    segundo nombre, отчество`,
  lastName: `last name, family name, surname, last, nachname, nom de famille, apellido, apellidos,
    cognome, sobrenome, achternaam, фамилия`,
  nickname: "nickname",
  fileAs: "file as",
  organization: "organization name, organization 1 name, company",
  kind: "kind",
  occasion: "type, event type, occasion, event",
  birthday: `birthday, date of birth, birth date, dob, born, born on, bday, birthdays,
    birthday date, birth, geburtstag, geburtsdatum, geboren, geb, geb datum, date de naissance,
    anniversaire, cumpleaños, fecha de nacimiento, compleanno, data di nascita, data de nascimento,
    aniversário, verjaardag, geboortedatum, день рождения, дата рождения`,
  anniversary: `anniversary, wedding anniversary, anniversary date, wedding date, wedding day,
    wedding, married, work anniversary, jahrestag, hochzeitstag, anniversaire de mariage,
    anniversaire de mariage ou fête`,
  date: `date, event date, original date, start date, when, dates, day/month, month/day, datum,
    fecha, data, дата`,
  day: "day, day of month, day of birth, dd, jour, día, giorno, dag, день",
  month: "month, birth month, month of birth, mm, monat, mois, mes, mese, maand, месяц",
  year: `year, birth year, year of birth, year born, yob, yyyy, jahr, geburtsjahr, année, año, anno,
    jaar, год`,
  hasYear: "year matter",
  tags: `tags, tag, labels, label, group membership, groups, group, categories, category,
    relationship, relation, kategorien, categorías`,
  note: "note, notes, comment, comments, remarks, remark, memo, notiz, notizen, notas, заметки",
  description: "description, details",
  phone: `mobile phone, mobile, mobile number, cell phone, cell, phone, phone number, phone no,
    telephone, telephone number, tel, contact number, contact phone, primary phone, home phone,
    business phone, work phone, other phone, mobiltelefon, handy, telefon, tél mobile,
    téléphone mobile, téléphone, teléfono móvil, teléfono, телефон`,
  offsets: "reminder offsets, offsets, days before, reminder days, remind days before",
  time: "reminder time, remind at",
  customText: "custom text, custom notification text, notification text",
} as const;

export type CsvField = keyof typeof HEADER_NAMES;

const PUNCTUATION_AND_REMARKS = /\([^()]*\)|\[[^[\]]*\]|[\s_.:*'?#/-]/g;
const EMOJI = /[\u2190-\u2bff\u{1f000}-\u{1faff}]|\u200d|\ufe0f/gu;

/** Returns a key that ignores case, accents, spaces, punctuation, emoji and remarks in brackets. */
export function getHeaderKey(headerName: string): string {
  return foldForSearch(headerName).replace(PUNCTUATION_AND_REMARKS, "").replace(EMOJI, "");
}

export const HEADER_KEYS_BY_FIELD = new Map(
  Object.entries(HEADER_NAMES).map(([field, names]) => [
    field as CsvField,
    names.split(",").map(getHeaderKey),
  ]),
);
