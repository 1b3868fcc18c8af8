import type { Notifier } from '../../app/ports/notifier';
import type { Unsubscribe } from '../../app/ports/subscription';
import { reminderDataSchema } from '../../core/reminders/reminder';

interface TapSource {
  /** Resolves to the payload of the notification that launched the app, if any. */
  getLaunchPayload(): Promise<unknown>;
  subscribe(listener: (payload: unknown) => void): Unsubscribe;
}

/** Reports only taps on reminders, and the tap that launched the app only once. */
export function createTapSubscriber(source: TapSource): Notifier['subscribeToTaps'] {
  let isLaunchPayloadRead = false;

  return (listener) => {
    let isSubscribed = true;

    function reportTap(payload: unknown): void {
      const { data } = reminderDataSchema.safeParse(payload);
      if (data && isSubscribed) listener(data);
    }

    // A launch opens Today in any case, so a failure to read its payload changes nothing.
    if (!isLaunchPayloadRead) source.getLaunchPayload().then(reportTap, () => {});
    isLaunchPayloadRead = true;

    const unsubscribe = source.subscribe(reportTap);
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  };
}
