import { screen } from "@testing-library/react-native";

import * as countdownModule from "../../apps/mobile/src/components/common/Countdown";
import { createTestContext, listPendingReminders } from "../createTestServices";
import { launchApp, pressControl } from "../renderApp";

async function createServices() {
  return (await createTestContext({ events: [{}] })).services;
}

test("a database that cannot be read shows an error, and Retry opens it", async () => {
  const services = await createServices();
  services.database.injectFailure((statement) => statement.includes("FROM events"));
  await launchApp(services);
  expect(screen.getByText("Your dates couldn’t be opened")).toBeOnTheScreen();
  services.database.injectFailure(null);
  await pressControl("Retry");
  expect(screen.getByText("Mira Vale")).toBeOnTheScreen();
});

test("a failed read cancels no reminder", async () => {
  const services = await createServices();
  services.database.injectFailure(() => true);
  await launchApp(services);
  expect(listPendingReminders(services)).toHaveLength(2);
});

test("a database from a newer version is refused and kept", async () => {
  const services = await createServices();
  await services.database.execute("PRAGMA user_version = 99");
  await launchApp(services);
  expect(screen.getByText("Candleday needs an update")).toBeOnTheScreen();
  expect(await services.database.query("SELECT title FROM events")).toEqual([
    { title: "Mira Vale" },
  ]);
});

test("a storage failure does not prevent the launch", async () => {
  const services = await createServices();
  jest.spyOn(services.storage, "getItem").mockRejectedValue(new Error("Injected failure"));
  await launchApp(services);
  expect(screen.getByText("Mira Vale")).toBeOnTheScreen();
});

test("a render error shows a recovery screen that leads back to the same data", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const countdownSpy = jest.spyOn(countdownModule, "Countdown").mockImplementation(() => {
    throw new Error("Injected failure");
  });
  await launchApp(await createServices());
  countdownSpy.mockRestore();
  await pressControl("Back to my dates");
  expect(screen.getByText("Mira Vale")).toBeOnTheScreen();
});
