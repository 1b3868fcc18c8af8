import { useState } from 'react';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { SecondaryText } from '../../ui/Text';

/** `resendCode` resolves to whether the request succeeded. */
export function ResendCodeButton({ resendCode }: { resendCode: () => Promise<boolean> }) {
  const [isSent, setIsSent] = useState(false);
  return (
    <Stack gap="xs">
      <Button
        variant="plain"
        size="small"
        label="Send a new code"
        onPress={() => void resendCode().then(setIsSent)}
      />
      {isSent && (
        <SecondaryText role="alert" align="center">
          A new code is on its way. Use the latest one.
        </SecondaryText>
      )}
    </Stack>
  );
}
