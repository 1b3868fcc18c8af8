import Watch from 'lucide-react-native/icons/watch';
import { useEffect, useState } from 'react';
import { BRACELET_FAILURE_TEXT } from '../../content/bracelet-failure-text';
import type { MainScreenProps } from '../../navigation/routes';
import { usePorts } from '../../ports/ports-context';
import { pairBracelet, startScan, stopScan } from '../../state/bracelet/pairing';
import { selectPairedDevice, selectPairing } from '../../state/bracelet/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow, ListSection } from '../../ui/list';
import { BraceletDrawing } from './BraceletDrawing';

function PairingProgress({ onChoose }: { onChoose: (serial: string) => void }) {
  const { systemSettings } = usePorts();
  const { status, discovered, failure } = useAppSelector(selectPairing);

  if (failure === 'permission_denied') {
    const action = { label: 'Open settings', onPress: () => void systemSettings.openSettings() };
    return <EmptyState {...BRACELET_FAILURE_TEXT[failure]} action={action} />;
  }
  if (failure === 'not_found') {
    return (
      <EmptyState
        {...BRACELET_FAILURE_TEXT[failure]}
        body="It can be paired only while it is on its charger."
      />
    );
  }
  if (failure) return <EmptyState {...BRACELET_FAILURE_TEXT[failure]} />;
  if (status === 'pairing')
    return <EmptyState title="Pairing" body="If your phone asks, choose Pair." />;
  if (discovered.length === 0) return <EmptyState title="Looking for your bracelet" />;
  return (
    <>
      <BraceletDrawing />
      <ListSection
        title="Tap yours to pair it"
        footnote="If someone else used this bracelet, pairing erases her nights from it."
      >
        {discovered.map(({ serial, batteryPct }) => (
          <ListRow
            key={serial}
            icon={Watch}
            label={serial}
            value={`Battery ${batteryPct}%`}
            onPress={() => onChoose(serial)}
          />
        ))}
      </ListSection>
    </>
  );
}

export function PairBraceletScreen({ navigation }: MainScreenProps<'PairBracelet'>) {
  const dispatch = useAppDispatch();
  const { failure } = useAppSelector(selectPairing);
  const pairedAt = useAppSelector(selectPairedDevice)?.pairedAt;
  const [initialPairedAt] = useState(pairedAt);
  const isNewlyPaired = pairedAt !== undefined && pairedAt !== initialPairedAt;

  useEffect(() => {
    dispatch(startScan());
    return () => dispatch(stopScan());
  }, [dispatch]);

  // Follows the store, because the bonding may have been started on an earlier visit to this screen.
  useEffect(() => {
    if (isNewlyPaired) navigation.popTo('Tabs', { screen: 'Today' });
  }, [isNewlyPaired, navigation]);

  return (
    <DetailScreen
      title="Pair bracelet"
      subtitle={failure ? undefined : 'Put it on its charger, next to your phone.'}
      footer={
        <>
          {failure && (
            <Button variant="secondary" label="Try again" onPress={() => dispatch(startScan())} />
          )}
          <Button variant="plain" label="Not now" onPress={navigation.goBack} />
        </>
      }
    >
      <PairingProgress onChoose={(serial) => void dispatch(pairBracelet(serial))} />
    </DetailScreen>
  );
}
