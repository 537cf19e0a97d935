import { flushUpdates, openTab, pressControl } from "./renderApp";

/** Presses a control, and also waits for the work that starts once the next screen is shown. */
export async function pressAndWait(name, role = "button") {
  await pressControl(name, role);
  await flushUpdates();
}

export async function pressDataRow(name) {
  await openTab("Settings");
  await pressAndWait(name);
}

export async function pickFile(app, contents, name = "dates.csv") {
  app.files.setNextFile(name, contents);
  await pressDataRow("Import a file");
}
