import { screen } from "@testing-library/react-native";

import { createTestContext, createTestServices } from "../createTestServices";
import { launchApp, pressControl } from "../renderApp";

async function launchFreshInstall() {
  const services = createTestServices({ permission: "undetermined" });
  await launchApp(services);
  return services;
}

test("the first launch explains that data stays on the phone", async () => {
  await launchFreshInstall();
  expect(screen.getByText("Stays on this phone")).toBeOnTheScreen();
});

test("acceptance: a fresh install shows the empty list with Add and Import", async () => {
  await launchFreshInstall();
  await pressControl("Add manually");
  expect(screen.getByText("No dates yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import" })).toBeOnTheScreen();
});

test("onboarding asks for notification permission", async () => {
  const { notifier } = await launchFreshInstall();
  await pressControl("Add manually");
  expect(await notifier.getPermission()).toBe("granted");
});

test("refusing permission still leads to the list, with the banner", async () => {
  const { notifier } = await launchFreshInstall();
  notifier.store.setState({ permissionAnswer: "denied" });
  await pressControl("Add manually");
  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

test("onboarding is not shown on the second launch", async () => {
  const services = await launchFreshInstall();
  await pressControl("Add manually");
  await launchApp(services);
  expect(screen.getByText("No dates yet")).toBeOnTheScreen();
});

test("a restored database without the first-launch flag opens on the list", async () => {
  const { services } = await createTestContext({ events: [{ title: "Mum" }] });
  await launchApp(services);
  expect(screen.getByText("Mum")).toBeOnTheScreen();
});

test("Restore from a backup offers only the sources of a backup", async () => {
  await launchFreshInstall();
  await pressControl("Restore from a backup");
  const labels = screen.getAllByText(/^From /).map(({ props }) => props.children);
  expect(labels).toEqual(["From iCloud", "From a backup file"]);
});
