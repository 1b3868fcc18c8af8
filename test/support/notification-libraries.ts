// Stand-ins for the three notification libraries, each on top of one model of the system.
import { EventEmitter } from 'node:events';

export function createNotificationSystem() {
  const system = {
    permission: 'undetermined',
    /** The answer that the permission prompt will get. */
    isPromptAccepted: true,
    isOnline: true,
    token: null,
    tokenCount: 0,
    launchPayload: null,
    /** Emits `token` and `tap`. */
    events: new EventEmitter(),

    showPrompt() {
      if (system.permission === 'undetermined') {
        system.permission = system.isPromptAccepted ? 'granted' : 'denied';
      }
      return system.permission === 'granted';
    },

    issueToken() {
      system.tokenCount += 1;
      system.token = `token-${system.tokenCount}`;
      system.events.emit('token', system.token);
    },
  };
  return system;
}

function subscribeToEvent({ events }, eventName, listener) {
  events.on(eventName, listener);
  return () => events.off(eventName, listener);
}

/** @react-native-community/push-notification-ios */
export function createApnsLibrary(system) {
  const subscriptions = new Map();
  const getSettings = () => ({
    authorizationStatus: { undetermined: 0, denied: 1, granted: 2 }[system.permission],
  });
  const toNotification = (payload) => ({ getData: () => ({ ...payload, userInteraction: 1 }) });
  const subscribers = {
    register: (handler) => subscribeToEvent(system, 'token', handler),
    localNotification: (handler) =>
      subscribeToEvent(system, 'tap', (payload) => handler(toNotification(payload))),
  };
  return {
    addEventListener: (type, handler) => subscriptions.set(type, subscribers[type](handler)),
    removeEventListener: (type) => subscriptions.get(type)(),
    checkPermissions: (callback) => callback(getSettings()),
    async requestPermissions() {
      system.showPrompt();
      if (system.token) system.events.emit('token', system.token);
      else system.issueToken();
      return getSettings();
    },
    abandonPermissions: () => (system.token = null),
    removeAllDeliveredNotifications() {},
    getInitialNotification: async () =>
      system.launchPayload && toNotification(system.launchPayload),
  };
}

/** PermissionsAndroid */
export function createPermissionsLibrary(system) {
  return {
    check: async () => system.permission === 'granted',
    request: async () => (system.showPrompt() ? 'granted' : 'denied'),
  };
}

/** @react-native-firebase/messaging */
export function createFcmLibrary(system) {
  const messaging = { isAutoInitEnabled: false };
  return {
    getMessaging: () => messaging,
    setBackgroundMessageHandler() {},
    setAutoInitEnabled: async (_, isEnabled) => (messaging.isAutoInitEnabled = isEnabled),
    async getToken() {
      if (!system.isOnline) throw new Error('SERVICE_NOT_AVAILABLE');
      if (!system.token) system.issueToken();
      return system.token;
    },
    deleteToken: async () => (system.token = null),
    onTokenRefresh: (_, listener) => subscribeToEvent(system, 'token', listener),
    getInitialNotification: async () => system.launchPayload && { data: system.launchPayload },
    onNotificationOpenedApp: (_, listener) =>
      subscribeToEvent(system, 'tap', (data) => listener({ data })),
  };
}

/** @notifee/react-native. `alertedIds` gains an entry each time the phone would sound. */
export function createNotifeeLibrary(system) {
  const triggers = new Map();
  const displayed = new Map();
  const alertedIds = [];
  const getSettings = () => ({
    authorizationStatus: { undetermined: -1, denied: 0, granted: 1 }[system.permission],
  });

  function displayNotification(notification) {
    const isSilentUpdate = displayed.has(notification.id) && notification.android.onlyAlertOnce;
    if (!isSilentUpdate) alertedIds.push(notification.id);
    displayed.set(notification.id, notification);
  }

  return {
    triggers,
    displayed,
    alertedIds,
    fireTriggers() {
      triggers.forEach(({ notification }) => displayNotification(notification));
      triggers.clear();
    },

    getNotificationSettings: async () => getSettings(),
    async requestPermission() {
      system.showPrompt();
      return getSettings();
    },
    displayNotification: async (notification) => displayNotification(notification),
    async createTriggerNotification(notification, { timestamp }) {
      if (timestamp <= Date.now()) throw new Error("'trigger.timestamp' must be in the future");
      triggers.set(notification.id, { notification, timestamp });
    },
    getTriggerNotificationIds: async () => [...triggers.keys()],
    cancelTriggerNotification: async (id) => triggers.delete(id),
    cancelTriggerNotifications: async () => triggers.clear(),
    cancelAllNotifications: async () => [triggers, displayed].forEach((map) => map.clear()),
    getInitialNotification: async () =>
      system.launchPayload && { notification: { data: system.launchPayload } },
    onForegroundEvent: (observer) =>
      subscribeToEvent(system, 'tap', (data) =>
        observer({ type: 1, detail: { notification: { data } } }),
      ),
    onBackgroundEvent() {},
  };
}
