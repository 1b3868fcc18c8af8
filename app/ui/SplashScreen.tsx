import type { ReactNode } from 'react';
import { BrandMark } from './BrandMark';
import { Stack } from './layout';
import { Screen } from './Screen';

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
