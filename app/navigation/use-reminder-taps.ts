import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePorts } from '../ports/ports-context';

/** A tap only opens Today, which derives what is still due, so a stale reminder changes nothing. */
export function useReminderTaps(): void {
  const { notifier } = usePorts();
  const navigation = useNavigation();
  useEffect(
    () =>
      notifier.subscribeToTaps(() =>
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
      ),
    [notifier, navigation],
  );
}
