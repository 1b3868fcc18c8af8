import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useObservable, useSimulatedTime, useSimulation } from '../simulation-hooks';

export function StatusBar() {
  const time = useSimulatedTime();
  const NetworkIcon = useObservable(useSimulation().state.isOnline) ? Wifi : Plane;
  return (
    <div className="status-bar" aria-hidden>
      {time.toFormat('HH:mm')}
      <div className="status-bar-camera" />
      <div className="status-bar-icons">
        <NetworkIcon size={18} />
        <BatteryFull size={18} />
      </div>
    </div>
  );
}
