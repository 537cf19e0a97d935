import { exportToCloud } from "../apps/mobile/src/stores/exportActions";
import { addWish } from "../apps/mobile/src/stores/wishActions";
import { createTestContext } from "./createTestServices";
import { renderApp } from "./renderApp";

export const OLD_EVENTS = [
  { title: "Mum", tagNames: ["Family"], note: "From the backup" },
  { title: "Ida" },
];
export const EXPORT_ROW = /^Export to iCloud/;

/** Returns the backup that another phone wrote two days earlier, and that phone's data. */
export async function createOldDeviceBackup(events = OLD_EVENTS) {
  const context = await createTestContext({ events, now: "2027-03-12T18:04" });
  await addWish(context, { occasion: "general", text: "Cheers" });
  await exportToCloud(context, context.services.backup, async () => true);
  return {
    json: await context.services.backup.container.readFile(),
    data: context.dataStore.getState(),
  };
}

export async function renderAppWithBackup(events, oldEvents) {
  const { json } = await createOldDeviceBackup(oldEvents);
  const app = await renderApp({ events });
  await app.backup.container.writeFile(json);
  return { ...app, json };
}

export async function readBackupTitles({ backup }) {
  return JSON.parse(await backup.container.readFile()).events.map(({ title }) => title);
}
