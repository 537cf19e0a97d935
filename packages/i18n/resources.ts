import about from "./locales/en/about.json";
import backup from "./locales/en/backup.json";
import calendar from "./locales/en/calendar.json";
import common from "./locales/en/common.json";
import contacts from "./locales/en/contacts.json";
import csv from "./locales/en/csv.json";
import editor from "./locales/en/editor.json";
import events from "./locales/en/events.json";
import greeting from "./locales/en/greeting.json";
import notifications from "./locales/en/notifications.json";
import onboarding from "./locales/en/onboarding.json";
import permissions from "./locales/en/permissions.json";
import settings from "./locales/en/settings.json";
import tags from "./locales/en/tags.json";
import wishes from "./locales/en/wishes.json";

export const englishResources = {
  about,
  backup,
  calendar,
  common,
  contacts,
  csv,
  editor,
  events,
  greeting,
  notifications,
  onboarding,
  permissions,
  settings,
  tags,
  wishes,
};
