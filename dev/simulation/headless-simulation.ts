import type { IsoDate } from '../../core/time/day';
import type { DecorateManager } from '../bracelet/bracelet-simulator';
import { createMemoryStorage } from '../stand-ins/memory-storage';
import { onDeviceAccountService } from './account-service';
import { createSimulation, type Simulation } from './simulation';
import { WAKE_TIME } from './sleep';

function throwUnsupported(): never {
  throw new Error('A headless simulation has no views, dialogs or files');
}

/** A simulation in memory, on the morning of `date` in UTC, for benchmarks and tests under Node. */
export function createHeadlessSimulation(
  date: IsoDate,
  decorateManager?: DecorateManager,
): Simulation {
  const simulation = createSimulation({
    accountService: onDeviceAccountService,
    showDialog: throwUnsupported,
    decorateManager,
    platformPorts: {
      storage: createMemoryStorage(),
      files: {
        shareFile: throwUnsupported,
        pickFile: throwUnsupported,
        readBundledFont: throwUnsupported,
      },
      lifecycle: {
        getStatus: throwUnsupported,
        subscribe: throwUnsupported,
        exitOnBackPress: throwUnsupported,
      },
      nativeViews: {
        Pager: throwUnsupported,
        DatePicker: throwUnsupported,
        TimePicker: throwUnsupported,
      },
    },
  });
  const offsetMs = Date.parse(`${date}T${WAKE_TIME}Z`) - Date.now();
  simulation.state.clock.set({ offsetMs, timeZone: 'UTC' });
  simulation.stopClockTicks();
  return simulation;
}
