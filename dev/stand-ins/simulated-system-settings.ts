import type { SystemSettings } from '../../app/ports/system-settings';
import type { ShowSystemDialog } from './system-dialog';

export function createSimulatedSystemSettings(
  showDialog: ShowSystemDialog,
  grantPermissions: () => void,
): SystemSettings {
  return {
    async openSettings() {
      const isConfirmed = await showDialog({
        title: 'Phone settings',
        message: 'Allow Morrow to use Bluetooth and send notifications?',
        confirmLabel: 'Allow',
        cancelLabel: 'Close',
      });
      if (isConfirmed) grantPermissions();
    },
  };
}
