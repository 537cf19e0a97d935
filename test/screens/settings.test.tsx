import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { listPendingReminders } from "../createTestServices";
import {
  answerDialog,
  flushUpdates,
  getOpenDialog,
  launchApp,
  openTab,
  pressControl,
  renderApp,
  typeText,
} from "../renderApp";

async function openSettings(events = [{}]) {
  const app = await renderApp({ events });
  await openTab("Settings");
  return app;
}

async function switchReminders(isEnabled) {
  fireEvent(screen.getByRole("switch", { name: "Reminders" }), "valueChange", isEnabled);
  await flushUpdates();
}

describe("notifications", () => {
  test("switching off cancels every notification", async () => {
    const app = await openSettings();
    await switchReminders(false);
    expect(await app.notifier.pending()).toEqual([]);
  });

  test("switching back on schedules them again", async () => {
    const app = await openSettings();
    await switchReminders(false);
    await switchReminders(true);
    expect(listPendingReminders(app)).toHaveLength(2);
  });

  test("the switch returns to its stored value after a failed write", async () => {
    const app = await openSettings();
    app.database.injectFailure((statement) => statement.startsWith("REPLACE"));
    await switchReminders(false);
    expect(screen.getByRole("switch", { name: "Reminders" })).toBeChecked();
  });

  test("on Android, a row leads to the setting that stops app hibernation", async () => {
    const app = await renderApp();
    jest.replaceProperty(Platform, "OS", "android");
    await openTab("Settings");
    await pressControl(/^Keep reminders coming/);
    expect(app.device.store.getState().openSettingsCount).toBe(1);
  });

  test("the last day with all reminders set is shown", async () => {
    await openSettings();
    expect(screen.getByText(/^Reminders are set until 8 June 2028\./)).toBeOnTheScreen();
  });

  test("a new event starts with the default offsets and time", async () => {
    const app = await openSettings();
    await pressControl(/^Default days/);
    await pressControl("7 days before", "checkbox");
    await pressControl(/^Time/);
    await typeText("Time picker", "07:15");
    await launchApp(app);
    await pressControl("Add event");
    expect(screen.getByRole("checkbox", { name: "7 days before" })).toBeChecked();
    expect(screen.getByRole("button", { name: "Time, 07:15" })).toBeOnTheScreen();
  });

  test("Apply to all events reschedules the stored events", async () => {
    const app = await openSettings([{ reminderOffsets: [14], reminderTime: "20:00" }]);
    await pressControl(/^Default days/);
    await pressControl("Apply to all events");
    await answerDialog(app, "Apply");
    expect(listPendingReminders(app).map(({ fireAt }) => fireAt)).toEqual([
      "2027-06-09T09:00",
      "2027-06-10T09:00",
    ]);
  });
});

describe("sound", () => {
  async function chooseHarp() {
    await pressControl(/^Sound/);
    await pressControl(/^Harp/, "radio");
  }

  test("choosing a sound previews it", async () => {
    const app = await openSettings();
    await chooseHarp();
    expect(app.soundPlayer.getPlayingSound()).toBe("harp");
  });

  test("choosing a sound reschedules the reminders with it", async () => {
    const app = await openSettings();
    await chooseHarp();
    expect(listPendingReminders(app).map(({ sound }) => sound)).toEqual(["harp", "harp"]);
  });

  test("a file that fails to load leaves the default", async () => {
    const app = await openSettings();
    jest.spyOn(app.soundPlayer, "play").mockRejectedValue(new Error("Injected failure"));
    await chooseHarp();
    expect(screen.getByRole("radio", { name: /^Chime/ })).toBeChecked();
  });

  test("leaving the picker stops the preview", async () => {
    const app = await openSettings();
    await chooseHarp();
    screen.unmount();
    expect(app.soundPlayer.getPlayingSound()).toBeNull();
  });
});

describe("font size", () => {
  test("acceptance: XL enlarges list titles and does not limit their lines", async () => {
    await openSettings([{ title: "Nearest", month: 4 }, {}]);
    await pressControl("Extra large", "radio");
    await openTab("Events");
    expect(screen.getByText("Mira Vale")).toHaveStyle({ fontSize: 16 * 1.3 });
    expect(screen.getByText("Mira Vale")).not.toHaveProp("numberOfLines");
  });

  test("the preview updates at once", async () => {
    await openSettings();
    await pressControl("Small", "radio");
    expect(screen.getByText("Your Friend")).toHaveStyle({ fontSize: 16 * 0.9 });
  });
});

describe("feedback and about", () => {
  test("Feedback opens mail with the recipient and a subject", async () => {
    const app = await openSettings();
    await pressControl("Feedback");
    expect(app.messenger.store.getState().messages).toEqual([
      {
        channel: "mail",
        recipient: app.buildInfo.feedbackAddress,
        text: "Candleday feedback (1.0.0)",
      },
    ]);
  });

  test("without a mail app, a message gives the address", async () => {
    const app = await openSettings();
    app.messenger.store.setState({ hasMailApp: false });
    await pressControl("Feedback");
    expect(getOpenDialog(app)).toMatchObject({
      title: "Mail is unavailable",
      message: expect.stringContaining(app.buildInfo.feedbackAddress),
    });
  });

  test("About shows the version, the privacy statement and the credits", async () => {
    await openSettings();
    await pressControl("About");
    const expectedTexts = [
      "Version 1.0.0",
      "Your dates stay on this phone",
      "Your iPhone’s own backup",
      "Lora typeface",
    ];
    expect(expectedTexts.filter((text) => screen.queryByText(text) === null)).toEqual([]);
  });
});
