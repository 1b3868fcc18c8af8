import type { LucideIcon } from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Watch from 'lucide-react-native/icons/watch';
import type { BraceletFailure } from '../state/bracelet/bracelet-slice';

const RETRY_ADVICE = 'Keep your bracelet next to your phone and try again.';

export const BRACELET_FAILURE_TEXT: Record<
  BraceletFailure,
  { icon: LucideIcon; title: string; body: string }
> = {
  permission_denied: {
    icon: BluetoothOff,
    title: 'Morrow needs Bluetooth',
    body: 'It is how your bracelet sends your nights to this phone. Allow it in your phone’s settings, then come back.',
  },
  bluetooth_off: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    body: 'Turn it on, then try again. It can stay on in airplane mode.',
  },
  bluetooth_unsupported: {
    icon: BluetoothOff,
    title: 'This phone can’t reach the bracelet',
    body: 'The bracelet needs a phone with Bluetooth Low Energy.',
  },
  location_off: {
    icon: MapPinOff,
    title: 'Turn on location',
    body: 'This version of Android finds Bluetooth devices only while location is on. Morrow never reads where you are.',
  },
  not_found: {
    icon: BluetoothSearching,
    title: 'Bracelet not found – keep it close and charged',
    body: 'It holds your last ten nights, so they are safe until you sync.',
  },
  not_owner: {
    icon: Watch,
    title: 'Pair this bracelet again',
    body: 'It has been paired with another account since your last sync.',
  },
  not_paired: {
    icon: Watch,
    title: 'No bracelet is paired',
    body: 'Pair your bracelet to bring in your nights.',
  },
  timeout: {
    icon: BluetoothSearching,
    title: 'Your bracelet stopped answering',
    body: RETRY_ADVICE,
  },
  disconnected: { icon: BluetoothSearching, title: 'The connection dropped', body: RETRY_ADVICE },
  invalid_response: {
    icon: BluetoothSearching,
    title: 'A night did not arrive whole',
    body: RETRY_ADVICE,
  },
  firmware_outdated: {
    icon: CircleArrowUp,
    title: 'Update your bracelet',
    body: 'Its firmware is too old to sync. Follow its maker’s instructions to update it, then try again.',
  },
  save_failed: {
    icon: HardDrive,
    title: 'Morrow could not save on this phone',
    body: 'Free some space, then try again. Your nights are still on the bracelet.',
  },
};
