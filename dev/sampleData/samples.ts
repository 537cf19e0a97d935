import type { Sample } from "./buildSampleDraft";

export const TYPICAL_SAMPLES: Sample[] = [
  {
    title: "Anna K.",
    daysLeft: 0,
    year: 1990,
    tagNames: ["Family"],
    note: "Loves tulips",
    phone: "+447700900461",
  },
  {
    title: "Marcus Okafor",
    daysLeft: 3,
    year: 1986,
    tagNames: ["Friends"],
    note: "Training for a half marathon. Wants the green trail flask.",
    phone: "+447700900123",
  },
  { title: "Tomás Lindqvist", daysLeft: 6, year: 1998, tagNames: ["Work"] },
  {
    title: "Our wedding",
    daysLeft: 6,
    kind: "anniversary",
    year: 2017,
    tagNames: ["Family", "Close"],
    reminderOffsets: [0, 7, 14],
  },
  {
    title: "Mum",
    daysLeft: 19,
    year: 1959,
    tagNames: ["Family"],
    customNotificationText: "Call {name}!",
  },
  { title: "Priya Shah", daysLeft: 28, tagNames: ["Work"] },
  {
    title: "The day we moved into the house by the river",
    daysLeft: 41,
    kind: "other",
    year: 2023,
  },
  { title: "Grandpa Joe", daysLeft: 63, year: 1941, tagNames: ["Family"] },
  { title: "Yuki Tanaka", daysLeft: 97, year: 1993, tagNames: ["Friends", "Close"] },
  { title: "Biscuit’s adoption day", daysLeft: 150, kind: "other", year: 2021 },
  { title: "Lena Brandt", daysLeft: 240, year: 1992, tagNames: ["Friends"] },
  { title: "Sam Rivera", daysLeft: 353, year: 2015, tagNames: ["Family"] },
];

const MANY_TAG_NAMES = [
  "Family",
  "Friends",
  "Work",
  "Close",
  "University",
  "Book club",
  "Neighbours",
  "Семья",
  "友だち",
  "Choir 🎶",
  "Running",
  "Friends from the old allotment",
];

const LONG_TITLE =
  "Wilhelmina Maximiliane Featherstonehaugh-Cholmondeley of Upper Slaughter, Junior";

/** Text at every length limit, in several scripts, with five events today. */
export const LONG_CONTENT_SAMPLES: Sample[] = [
  {
    title: LONG_TITLE,
    daysLeft: 0,
    year: 1925,
    tagNames: MANY_TAG_NAMES,
    note: "Likes lemon cake, long walks and very old maps. ".repeat(11).slice(0, 500),
    phone: "+447700900461",
    reminderOffsets: [0, 1, 3, 7, 14],
    customNotificationText:
      "Ring {name} before lunch, and remember to ask about the garden, the roof and the neighbour’s enormous new puppy, Horace.",
  },
  {
    title: "Александра Константиновна Преображенская",
    daysLeft: 0,
    year: 1984,
    tagNames: ["Семья"],
  },
  { title: "佐々木 さくら", daysLeft: 0, year: 2001, tagNames: ["友だち"] },
  { title: "🎂🎈 Best friend ever 🥳", daysLeft: 0 },
  { title: "Ten years of us", daysLeft: 0, kind: "anniversary", year: 2017 },
  { title: "W".repeat(80), daysLeft: 1, year: 1990, tagNames: MANY_TAG_NAMES },
  { title: "結婚記念日", daysLeft: 5, kind: "anniversary", year: 1999, reminderOffsets: [] },
  { title: "Jo’el van der Lune", daysLeft: 364, year: 1970 },
];
