import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { OnboardingFlow } from '../features/onboarding/OnboardingFlow';
import { RestoringScreen } from '../features/startup/RestoringScreen';
import { StorageErrorScreen } from '../features/startup/StorageErrorScreen';
import { useAppSelector } from '../state/hooks';
import { selectPhase } from '../state/selectors';
import { SplashScreen } from '../ui/SplashScreen';
import { useColors } from '../ui/use-colors';
import { AccountStack } from './AccountStack';
import { MainStack } from './MainStack';

const STATE_AFTER_ONBOARDING = { routes: [{ name: 'Tabs' }, { name: 'PairBracelet' }] };

function ThemedContainer(props: { initialState?: InitialState; children: ReactNode }) {
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return <NavigationContainer theme={theme} {...props} />;
}

export function RootNavigator() {
  const phase = useAppSelector(selectPhase);
  const [phases, setPhases] = useState({ previous: phase, current: phase });
  if (phase !== phases.current) setPhases({ previous: phases.current, current: phase });

  switch (phase) {
    case 'starting':
      return <SplashScreen />;
    case 'storage_error':
      return <StorageErrorScreen />;
    case 'restoring':
      return <RestoringScreen />;
    case 'signed_out':
      return (
        <ThemedContainer key={phase}>
          <AccountStack />
        </ThemedContainer>
      );
    case 'onboarding':
      return (
        <ThemedContainer key={phase}>
          <OnboardingFlow />
        </ThemedContainer>
      );
    case 'ready':
      return (
        <ThemedContainer
          key={phase}
          initialState={phases.previous === 'onboarding' ? STATE_AFTER_ONBOARDING : undefined}
        >
          <MainStack />
        </ThemedContainer>
      );
  }
}
