import { openURL } from "expo-linking";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { sendSMSAsync } from "expo-sms";
import { Platform, Share } from "react-native";
import { beforeEach, expect, test, vi } from "vitest";

import { createMessenger } from "./createMessenger";

vi.mock("expo-linking", () => ({ openURL: vi.fn() }));
vi.mock("expo-mail-composer", () => ({ composeAsync: vi.fn(), isAvailableAsync: vi.fn() }));
vi.mock("expo-sms", () => ({ sendSMSAsync: vi.fn() }));
vi.mock("react-native", () => ({ Platform: { OS: "ios" }, Share: { share: vi.fn() } }));

const PHONE = "+447700900123";
const TEXT = "Tom & Jo: 100% #1 🎂\nLove?";
const messenger = createMessenger();

beforeEach(() => {
  vi.resetAllMocks();
  Platform.OS = "ios";
});

test("shared text reaches the share sheet unchanged", async () => {
  await messenger.shareText(TEXT);
  expect(Share.share).toHaveBeenCalledWith({ message: TEXT });
});

test("iOS opens an sms: URL whose body is percent-encoded", async () => {
  expect(await messenger.openSms(PHONE, TEXT)).toBe(true);
  expect(openURL).toHaveBeenCalledWith(
    "sms:+447700900123&body=Tom%20%26%20Jo%3A%20100%25%20%231%20%F0%9F%8E%82%0ALove%3F",
  );
});

test("Android passes the SMS text outside the URL", async () => {
  Platform.OS = "android";
  expect(await messenger.openSms(PHONE, TEXT)).toBe(true);
  expect(sendSMSAsync).toHaveBeenCalledWith(PHONE, TEXT);
});

test.each([
  ["ios", openURL],
  ["android", sendSMSAsync],
])("openSms resolves with false on %s without an SMS app", async (os, openApp) => {
  Platform.OS = os;
  openApp.mockRejectedValue(new Error("No app"));
  expect(await messenger.openSms(PHONE, TEXT)).toBe(false);
});

test("openSms resolves with false for a lone surrogate, which no URL can carry", async () => {
  expect(await messenger.openSms(PHONE, "\ud83c")).toBe(false);
});

test("mail opens in the composer when it is available", async () => {
  isAvailableAsync.mockResolvedValue(true);
  expect(await messenger.composeMail("hello@example.com", "Ideas")).toBe(true);
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ["hello@example.com"],
    subject: "Ideas",
  });
});

test("mail opens a mailto: URL when the composer is unavailable", async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await messenger.composeMail("hello@example.com", "Ideas & bugs")).toBe(true);
  expect(openURL).toHaveBeenCalledWith("mailto:hello@example.com?subject=Ideas%20%26%20bugs");
});

test("composeMail resolves with false without any mail app", async () => {
  isAvailableAsync.mockResolvedValue(false);
  openURL.mockRejectedValue(new Error("Unable to open URL"));
  expect(await messenger.composeMail("hello@example.com", "Ideas")).toBe(false);
});
