import * as Notifications from "expo-notifications";

const CHANNEL = "notices";

/** The PushService. Notices arrive through sync, and are shown as local notifications. */
export function createPush() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** Gives whether notifications are allowed. Android asks only once a channel exists. */
    async register() {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: "Notices",
        importance: Notifications.AndroidImportance.HIGH,
      });
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async show({ id, title, body, entity, entityId }) {
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { id, entity, entityId } },
        trigger: { channelId: CHANNEL },
      });
    },

    /** Reports each tapped notice, starting with the one whose tap launched the app. */
    onMessage(listener) {
      function report(response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const launchedBy = Notifications.getLastNotificationResponse();
      if (launchedBy) report(launchedBy);
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },

    setBadge: (count) => Notifications.setBadgeCountAsync(count),
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
