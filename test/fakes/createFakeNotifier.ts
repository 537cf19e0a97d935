import { createStore, type StoreApi } from "zustand/vanilla";

import { getTimestamp } from "@candleday/domain/date/getTimestamp";
import { formatIsoDateTime } from "@candleday/domain/date/localDateTime";
import type { SoundName } from "@candleday/domain/settings/settings";
import type {
  Clock,
  NotificationPermission,
  NotificationResponse,
  Notifier,
} from "@candleday/platform";

import { createEmitter } from "./createEmitter";

const MAX_PENDING_COUNT = 64;

export type FakeNotification = {
  id: string;
  /** "YYYY-MM-DDTHH:mm". */
  fireAt: string;
  /** Fixed when scheduled, like an Android alarm: it does not follow a later zone change. */
  fireTimestamp: number;
  title: string;
  body: string;
  sound: SoundName;
  hasGreetingAction: boolean;
};

type FakeNotifierState = {
  permission: NotificationPermission;
  /** What the user answers when the app asks for permission. */
  permissionAnswer: NotificationPermission;
  /** Soonest first. */
  pendingNotifications: FakeNotification[];
  deliveredNotifications: FakeNotification[];
};

export type FakeNotifier = Notifier & {
  store: StoreApi<FakeNotifierState>;
  /** Delivers, and returns, the pending notifications whose time the clock has reached. */
  deliverDueNotifications: () => FakeNotification[];
  tapNotification: (notificationId: string, action?: NotificationResponse["action"]) => void;
};

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const store = createStore<FakeNotifierState>(() => ({
    permission: "undetermined",
    permissionAnswer: "granted",
    pendingNotifications: [],
    deliveredNotifications: [],
  }));
  const responses = createEmitter<NotificationResponse>();
  const listPending = (): FakeNotification[] => store.getState().pendingNotifications;

  return {
    store,
    requiresRescheduleOnLaunch: false,
    async schedule(id, fireAt, title, body, sound, options) {
      if (store.getState().permission !== "granted") return;
      const otherNotifications = listPending().filter((notification) => notification.id !== id);
      if (otherNotifications.length >= MAX_PENDING_COUNT) {
        throw new Error(`Notification ${id} exceeds the limit of ${MAX_PENDING_COUNT}`);
      }
      const notification = {
        id,
        fireAt: formatIsoDateTime(fireAt),
        fireTimestamp: getTimestamp(fireAt, clock.getTimeZone()),
        title,
        body,
        sound,
        hasGreetingAction: options?.hasGreetingAction ?? false,
      };
      store.setState({
        pendingNotifications: [...otherNotifications, notification].sort(
          (left, right) => left.fireTimestamp - right.fireTimestamp,
        ),
      });
    },
    async cancel(ids) {
      store.setState({ pendingNotifications: listPending().filter(({ id }) => !ids.includes(id)) });
    },
    cancelAll: async () => store.setState({ pendingNotifications: [] }),
    pending: async () => listPending().map(({ id }) => id),
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, permissionAnswer } = store.getState();
      if (permission === "undetermined") store.setState({ permission: permissionAnswer });
      return store.getState().permission;
    },
    subscribeToResponses: responses.subscribe,
    deliverDueNotifications() {
      const due = listPending().filter(
        ({ fireTimestamp }) => fireTimestamp <= clock.getTimestamp(),
      );
      if (due.length === 0) return due;
      store.setState((state) => ({
        pendingNotifications: state.pendingNotifications.slice(due.length),
        deliveredNotifications: [...state.deliveredNotifications, ...due],
      }));
      return due;
    },
    tapNotification: (notificationId, action = "open") =>
      responses.emit({ notificationId, action }),
  };
}
