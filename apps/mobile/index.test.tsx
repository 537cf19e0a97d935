import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { defineTask } from "expo-task-manager";

import "./index";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({ registerTaskAsync: async () => {} }));
jest.mock("./src/adapters/createNativeServices", () => ({
  createNativeServices: require("../../test/createTestServices").createTestServices,
}));

// Read now, because Jest resets the mocks before each test.
const [RootComponent] = registerRootComponent.mock.lastCall;
const callCountsAtImport = {
  defineTask: defineTask.mock.calls.length,
  preventAutoHideAsync: SplashScreen.preventAutoHideAsync.mock.calls.length,
};

test("the background task is defined before any component mounts", () => {
  expect(callCountsAtImport.defineTask).toBe(1);
});

test("the splash screen stays up until the first screen is shown", async () => {
  render(<RootComponent />);
  expect(callCountsAtImport.preventAutoHideAsync).toBe(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await screen.findByText("Add manually");
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
