import { Buffer } from 'buffer';
import type { ScanOptions } from 'react-native-ble-plx';
import { BraceletError } from '../../app/ports/bracelet';
import type { Unsubscribe } from '../../app/ports/subscription';
import type { BleCentral } from './ble-central';
import { ignoreCleanupError, toBraceletError } from './ble-errors';
import { decodeAdvertisement, type Advertisement } from './protocol/advertisement';
import { NIGHT_SERVICE_UUID } from './protocol/gatt-profile';

const SCAN_TIMEOUT_MS = 15_000;
const LOW_LATENCY_SCAN_MODE = 2;

// The service data is in the scan response, which iOS may deliver in a second callback.
const SCAN_OPTIONS: ScanOptions = { allowDuplicates: true, scanMode: LOW_LATENCY_SCAN_MODE };

interface ScanRequest {
  isMatch(advertisement: Advertisement): boolean;
  /** `peripheralId` differs between phones and over time, so it is never stored. */
  onMatch(advertisement: Advertisement, peripheralId: string): void;
  /** Ends the scan. The code is "not_found" when nothing matches within SCAN_TIMEOUT_MS. */
  onError(error: BraceletError): void;
}

interface ScanListener {
  onAdvertisement(advertisement: Advertisement, peripheralId: string): void;
  onError(error: BraceletError): void;
}

/** Shares one scan between callers, because BleManager supports only one at a time. */
export function createScanner(getManager: () => BleCentral) {
  const listeners = new Set<ScanListener>();

  function reportError(error: unknown): void {
    for (const listener of [...listeners]) listener.onError(toBraceletError(error, 'not_found'));
  }

  function startDeviceScan(): Promise<void> {
    return getManager().startDeviceScan([NIGHT_SERVICE_UUID], SCAN_OPTIONS, (error, device) => {
      if (!device) return reportError(error);
      const serviceData = device.serviceData?.[NIGHT_SERVICE_UUID] ?? '';
      const advertisement = decodeAdvertisement(Buffer.from(serviceData, 'base64'));
      if (!advertisement) return;
      for (const listener of [...listeners]) listener.onAdvertisement(advertisement, device.id);
    });
  }

  function startScan(request: ScanRequest): Unsubscribe {
    const listener: ScanListener = {
      onAdvertisement(advertisement, peripheralId) {
        if (!request.isMatch(advertisement)) return;
        clearTimeout(timer);
        request.onMatch(advertisement, peripheralId);
      },
      onError(error) {
        stopScan();
        request.onError(error);
      },
    };
    const timer = setTimeout(() => {
      const message = `no matching advertisement within ${SCAN_TIMEOUT_MS} ms`;
      listener.onError(new BraceletError('not_found', message));
    }, SCAN_TIMEOUT_MS);

    function stopScan(): void {
      clearTimeout(timer);
      if (listeners.delete(listener) && listeners.size === 0) {
        getManager().stopDeviceScan().catch(ignoreCleanupError);
      }
    }

    listeners.add(listener);
    if (listeners.size === 1) startDeviceScan().catch(reportError);
    return stopScan;
  }

  function findPeripheralId(isMatch: ScanRequest['isMatch']): Promise<string> {
    return new Promise((resolve, reject) => {
      const stopScan = startScan({
        isMatch,
        onMatch(_, peripheralId) {
          stopScan();
          resolve(peripheralId);
        },
        onError: reject,
      });
    });
  }

  return { startScan, findPeripheralId };
}
