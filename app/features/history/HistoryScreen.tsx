import { useNavigation } from '@react-navigation/native';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { isClosedCycle } from '../../../core/cycles/cycle-length';
import { listCycleSpans } from '../../../core/cycles/cycle-spans';
import { useFacts } from '../../state/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { CycleList } from './CycleList';

/** A tab, or a pushed screen while the Pregnancy tab replaces it. */
export function HistoryScreen({ route }: { route: { name: 'History' | 'CycleHistory' } }) {
  const navigation = useNavigation();
  const isEmpty = !listCycleSpans(useFacts()).some(isClosedCycle);
  return (
    <Screen
      title="Cycle history"
      onBack={route.name === 'CycleHistory' ? navigation.goBack : undefined}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          icon={Rows3}
          title="No finished cycles yet"
          body="A cycle appears here once the next period begins. You can also add periods from before you joined."
          action={{ label: 'Add a past period', onPress: () => navigation.navigate('LogPeriod') }}
        />
      ) : (
        <CycleList />
      )}
    </Screen>
  );
}
