import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { beforeEach, expect, test, vi } from "vitest";

import { createSoundPlayer } from "./createSoundPlayer";

vi.mock("expo-audio", () => ({ createAudioPlayer: vi.fn(), setAudioModeAsync: vi.fn() }));
vi.mock("./soundAssets", () => ({ SOUND_ASSETS: { chime: 1, harp: 2 } }));

let players = [];
let loadStatus = null;

function getPlayingAssets() {
  return players.filter((player) => player.isPlaying).map((player) => player.asset);
}

beforeEach(() => {
  vi.resetAllMocks();
  players = [];
  loadStatus = { isLoaded: true, error: null };
  createAudioPlayer.mockImplementation((asset) => {
    const player = {
      asset,
      isPlaying: false,
      addListener(_event, listener) {
        if (loadStatus) queueMicrotask(() => listener(loadStatus));
        return { remove: vi.fn() };
      },
      play: () => Object.assign(player, { isPlaying: true }),
      pause: () => Object.assign(player, { isPlaying: false }),
      release: vi.fn(),
    };
    players.push(player);
    return player;
  });
});

test("a preview plays on a silenced phone", async () => {
  await createSoundPlayer().play("chime");
  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

test("a preview stops the previous one", async () => {
  const soundPlayer = createSoundPlayer();
  await soundPlayer.play("chime");
  await soundPlayer.play("harp");
  expect(getPlayingAssets()).toEqual([2]);
});

test("of two overlapping requests only the later one plays", async () => {
  const soundPlayer = createSoundPlayer();
  await Promise.all([soundPlayer.play("chime"), soundPlayer.play("harp")]);
  expect(getPlayingAssets()).toEqual([2]);
});

test("stop cancels a preview that has not started", async () => {
  const soundPlayer = createSoundPlayer();
  const playback = soundPlayer.play("chime");
  soundPlayer.stop();
  await playback;
  expect(getPlayingAssets()).toEqual([]);
});

test("stop settles a preview that is still loading", async () => {
  loadStatus = null;
  const soundPlayer = createSoundPlayer();
  const playback = soundPlayer.play("chime");
  await vi.waitUntil(() => players.length === 1);
  soundPlayer.stop();
  await expect(playback).resolves.toBeUndefined();
});

test("playback waits until the file has loaded", async () => {
  loadStatus = { isLoaded: false, error: null };
  void createSoundPlayer().play("chime");
  await vi.waitUntil(() => players.length === 1);
  expect(getPlayingAssets()).toEqual([]);
});

test("stop releases the native player once", async () => {
  const soundPlayer = createSoundPlayer();
  await soundPlayer.play("chime");
  soundPlayer.stop();
  soundPlayer.stop();
  expect(players[0].release).toHaveBeenCalledOnce();
});

test("play rejects when the file fails to load", async () => {
  loadStatus = { isLoaded: false, error: "Source error" };
  await expect(createSoundPlayer().play("chime")).rejects.toThrow('"chime": Source error');
});
