import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { usePorts } from '../../ports/ports-context';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { savePreferences } from '../../state/preferences/save-preferences';
import { selectPreferences } from '../../state/selectors';
import { SwitchRow } from '../../ui/list';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function AppLockRow() {
  const dispatch = useAppDispatch();
  const { deviceAuthenticator } = usePorts();
  const { isAppLockOn } = useAppSelector(selectPreferences);
  const [isPasscodeMissing, setIsPasscodeMissing] = useState(false);

  // Authenticating first proves that she can unlock, and stops anyone else from removing the lock.
  async function changeAppLock(isOn: boolean) {
    if (await deviceAuthenticator.isAvailable()) {
      const promptTitle = isOn ? 'Turn on app lock' : 'Turn off app lock';
      if (!(await deviceAuthenticator.authenticate(promptTitle))) return;
    } else if (isOn) {
      setIsPasscodeMissing(true);
      return;
    }
    dispatch(savePreferences({ isAppLockOn: isOn }));
  }

  return (
    <>
      <SwitchRow
        icon={Lock}
        label="App lock"
        description="Face, fingerprint or passcode"
        isOn={isAppLockOn}
        onChange={changeAppLock}
      />
      {isPasscodeMissing && (
        <Sheet title="Set a passcode first" onClose={() => setIsPasscodeMissing(false)}>
          <Text color="textMuted">
            App lock uses your phone’s own screen lock. Set one up in your phone’s settings, then
            come back here.
          </Text>
        </Sheet>
      )}
    </>
  );
}
