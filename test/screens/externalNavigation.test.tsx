import { act, screen } from "@testing-library/react-native";

import { createEventUrl } from "@candleday/domain/link/eventLink";

import { createTestContext } from "../createTestServices";
import {
  answerDialog,
  flushUpdates,
  launchApp,
  pressControl,
  renderApp,
  typeText,
} from "../renderApp";

const EVENT = { note: "Loves tulips", reminderOffsets: [0] };

function deliverReminder({ clock, notifier }) {
  clock.setLocalTime("2027-06-10T09:00");
  return notifier.deliverDueNotifications()[0];
}

async function emitPlatformEvent(action) {
  act(action);
  await flushUpdates();
}

function queryDetails() {
  return screen.queryByRole("heading", { name: "Mira Vale" });
}

describe("notifications", () => {
  test("a tap opens Event details", async () => {
    const app = await renderApp({ events: [EVENT] });
    await emitPlatformEvent(() => app.notifier.tapNotification(deliverReminder(app).id));
    expect(queryDetails()).toBeOnTheScreen();
  });

  test("a tap opens Event details from a cold start", async () => {
    const { services } = await createTestContext({ events: [EVENT] });
    services.notifier.tapNotification(deliverReminder(services).id);
    await launchApp(services);
    expect(queryDetails()).toBeOnTheScreen();
  });

  test("from a cold start, Send greeting and Send are the two taps to an SMS", async () => {
    const { services } = await createTestContext({
      events: [{ ...EVENT, phone: "+447400123456" }],
    });
    services.notifier.tapNotification(deliverReminder(services).id, "sendGreeting");
    await launchApp(services);
    await pressControl("Send as SMS");
    expect(services.messenger.store.getState().messages).toMatchObject([
      { channel: "sms", text: expect.stringContaining("Happy birthday, Mira Vale!") },
    ]);
  });

  test("a tap on a reschedule prompt leaves the list open", async () => {
    const app = await renderApp({ events: [EVENT] });
    const promptId = (await app.notifier.pending()).find((id) => id.startsWith("prompt/"));
    expect(promptId).toBeDefined();
    await emitPlatformEvent(() => app.notifier.tapNotification(promptId));
    expect(screen.getByRole("heading", { name: "Events" })).toBeOnTheScreen();
  });
});

describe("deep links", () => {
  test("a link opens Event details", async () => {
    const app = await renderApp({ events: [EVENT] });
    await emitPlatformEvent(() =>
      app.deepLinks.openUrl(createEventUrl(app.getData().events[0].id)),
    );
    expect(queryDetails()).toBeOnTheScreen();
  });

  test("a link opens Event details from a cold start", async () => {
    const { services, dataStore } = await createTestContext({ events: [EVENT] });
    services.deepLinks.openUrl(createEventUrl(dataStore.getState().events[0].id));
    await launchApp(services);
    expect(queryDetails()).toBeOnTheScreen();
  });

  test.each([
    createEventUrl(crypto.randomUUID()),
    "candleday://event/%E0%A4%A",
    "candleday://event/",
  ])("an unknown or malformed id shows not found, with the list beneath (%#)", async (url) => {
    const app = await renderApp({ events: [EVENT] });
    await emitPlatformEvent(() => app.deepLinks.openUrl(url));
    await pressControl("Back to events");
    expect(screen.getByRole("button", { name: /^Mira Vale/ })).toBeOnTheScreen();
  });

  test("a link asks before it closes a form with typed text", async () => {
    const app = await renderApp({ events: [EVENT] });
    await pressControl("Add event");
    await typeText("Title", "Half typed");
    await emitPlatformEvent(() =>
      app.deepLinks.openUrl(createEventUrl(app.getData().events[0].id)),
    );
    await answerDialog(app, "Discard");
    expect(queryDetails()).toBeOnTheScreen();
  });
});
