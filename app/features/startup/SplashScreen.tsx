import type { ReactNode } from 'react';
import { BrandMark } from '../../ui/BrandMark';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';

export function SplashScreen({ children }: { children?: ReactNode }) {
  return (
    <Screen>
      <Stack fill gap="xl" align="center" justify="center">
        <BrandMark size={120} />
        {children}
      </Stack>
    </Screen>
  );
}
