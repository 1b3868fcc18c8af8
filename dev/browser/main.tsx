// The browser entry: the app with a stand-in for everything that only a phone has.
import { createRoot } from 'react-dom/client';
import { AppState } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { createSystemLifecycle } from '../../adapters/lifecycle/system-lifecycle';
import { PALETTES, type ColorName } from '../../app/ui/theme';
import { onDeviceAccountService } from '../simulation/account-service';
import { createSimulation } from '../simulation/simulation';
import { createWebStorage } from '../stand-ins/web-storage';
import { registerFonts } from './fonts';
import { createDialogHost } from './frame/dialog-host';
import { PhoneFrame } from './frame/PhoneFrame';
import './page.css';
import { ControlPanel } from './panel/ControlPanel';
import { createScriptApi } from './script-api';
import { serverAccountService } from './server-account-service';
import { SimulationContext } from './simulation-hooks';
import { createBrowserFiles } from './stand-ins/browser-files';
import { Pager } from './stand-ins/Pager';
import { DatePicker, TimePicker } from './stand-ins/pickers';

function defineColorVariables(): void {
  for (const name of Object.keys(PALETTES.light) as ColorName[]) {
    const color = `light-dark(${PALETTES.light[name]}, ${PALETTES.dark[name]})`;
    document.documentElement.style.setProperty(`--${name}`, color);
  }
}

const accountService = import.meta.env.HAS_SERVER ? serverAccountService : onDeviceAccountService;
const dialogs = createDialogHost();
const simulation = createSimulation({
  accountService,
  showDialog: dialogs.showDialog,
  platformPorts: {
    storage: createWebStorage(),
    files: createBrowserFiles(dialogs.showDialog),
    lifecycle: createSystemLifecycle(AppState, null),
    nativeViews: { Pager, DatePicker, TimePicker },
  },
});
window.simulator = createScriptApi(simulation);

// As on a phone, inactive tabs are detached and cannot take the focus.
enableScreens();
registerFonts();
defineColorVariables();

const container = Object.assign(document.createElement('div'), { id: 'root' });
document.body.append(container);
createRoot(container).render(
  <SimulationContext value={simulation}>
    <PhoneFrame dialogs={dialogs} />
    <ControlPanel hasServer={accountService.isRemote} />
  </SimulationContext>,
);
