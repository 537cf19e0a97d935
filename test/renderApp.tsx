import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { App } from "../apps/mobile/src/App";
import { writeOnboardingCompleted } from "../apps/mobile/src/repositories/preferenceRepository";
import { createRuntime } from "../apps/mobile/src/runtime/createRuntime";
import { createTestContext, createTestServices } from "./createTestServices";

function FakeTimePicker({ value, onChange }) {
  return <TextInput aria-label="Time picker" value={value} onChangeText={onChange} />;
}

/** Runs pending promises and short timers, such as a save, the sync after it and a transition. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Renders the real App on `services`, replacing one that is running: a cold start. */
export async function launchApp(services) {
  // `isDetached` exists only on the placeholder that `screen` holds while nothing is rendered.
  if (screen.isDetached === undefined) screen.unmount();
  const runtime = createRuntime({ ...services, TimePicker: FakeTimePicker });
  const handleReady = jest.fn();
  render(<App runtime={runtime} onReady={handleReady} />);
  await waitFor(() => expect(handleReady).toHaveBeenCalled());
  await flushUpdates();
  return runtime;
}

/**
 * Launches the app past onboarding with `events` stored (overrides for `buildDraft`).
 * Returns the simulated phone's services, and `getData` for the contents of the data store.
 */
export async function renderApp({ events = [], ...serviceOptions } = {}) {
  const services = createTestServices(serviceOptions);
  await writeOnboardingCompleted(services.storage);
  await createTestContext({ events, services });
  const context = await (await launchApp(services)).loadContext();
  return { ...services, context, getData: context.dataStore.getState };
}

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function openTab(name) {
  fireEvent.press(screen.getAllByLabelText(name).at(-1));
  await flushUpdates();
}

export function getOpenDialog({ dialogs }) {
  return dialogs.store.getState().openDialogs[0];
}

export async function answerDialog(services, actionLabel) {
  await act(async () => getOpenDialog(services).chooseAction(actionLabel));
  await flushUpdates();
}

export async function enterForeground({ device }) {
  act(() => device.enterForeground());
  await flushUpdates();
}

export function listTitles(app) {
  return app.getData().events.map(({ title }) => title);
}
