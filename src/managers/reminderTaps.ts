import * as Notifications from 'expo-notifications';

// The system replays the last tap to whoever asks until it is cleared.
function consume(response: Notifications.NotificationResponse): string {
  Notifications.clearLastNotificationResponse();
  return String(response.notification.request.content.data?.procedureId);
}

/** The procedure id of a tap that came before anyone listened, once. */
export function takeWaitingTap(): string | null {
  const response = Notifications.getLastNotificationResponse();
  return response ? consume(response) : null;
}

export function onReminderTap(
  listener: (procedureId: string) => void,
): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(
    response => listener(consume(response)),
  );
  return () => subscription.remove();
}
