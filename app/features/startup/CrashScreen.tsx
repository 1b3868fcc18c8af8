import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        title="This screen could not be shown"
        body="Everything that you saved is safe."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
