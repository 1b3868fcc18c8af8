import { Mutex } from 'async-mutex';
import {
  BraceletError,
  type Bracelet,
  type BraceletConnection,
  type BraceletTarget,
} from '../../app/ports/bracelet';
import type { Unsubscribe } from '../../app/ports/subscription';
import type { BleCentral } from './ble-central';
import { toBraceletError } from './ble-errors';
import type { BluetoothPermission } from './bluetooth-permission';
import { createBraceletConnection } from './bracelet-connection';
import { GattLink } from './gatt-link';
import { isAdvertisedBy, type Advertisement } from './protocol/advertisement';
import { deriveOwnerKey } from './protocol/owner-key';
import { encodeHandshake } from './protocol/payloads';
import { waitUntilPoweredOn } from './radio-state';
import { RequestClient } from './request-client';
import { createScanner } from './scanner';

interface BleBraceletOptions {
  /**
   * `() => new BleManager()`, which returns a singleton. It is lazy because the first construction
   * shows the iOS permission dialog.
   */
  getManager: () => BleCentral;
  permission: BluetoothPermission;
}

export function createBleBracelet({ getManager, permission }: BleBraceletOptions): Bracelet {
  const scanner = createScanner(getManager);
  // On Android, connectToDevice cancels an existing connection to the same peripheral.
  const connectionMutex = new Mutex();

  async function prepareRadio(canRequestPermission: boolean): Promise<void> {
    try {
      const isGranted = canRequestPermission
        ? await permission.requestGrant()
        : await permission.isGranted();
      if (!isGranted) throw new BraceletError('permission_denied', 'Bluetooth is not permitted');
      await waitUntilPoweredOn(getManager());
    } catch (error) {
      throw toBraceletError(error, 'not_found');
    }
  }

  async function openConnection(
    target: BraceletTarget,
    handshake: 'HELLO' | 'BIND',
  ): Promise<BraceletConnection> {
    const ownerKey = deriveOwnerKey(target);
    const peripheralId = await scanner.findPeripheralId((advertisement) =>
      isAdvertisedBy(advertisement, target.serial, ownerKey),
    );
    const releaseMutex = await connectionMutex.acquire();
    const link = new GattLink(getManager(), peripheralId);
    const close = () => link.close().finally(releaseMutex);
    try {
      const info = { serial: target.serial, ...(await link.open()) };
      const client = new RequestClient(link);
      await client.sendRequest(handshake, encodeHandshake(ownerKey));
      return createBraceletConnection(client, info, close);
    } catch (error) {
      await close();
      throw error;
    }
  }

  return {
    scan(onDiscovered, onError) {
      const reportedSerials = new Set<string>();
      let isCancelled = false;
      let stopScan: Unsubscribe | undefined;

      function isMatch(advertisement: Advertisement): boolean {
        return advertisement.mode === 'pairing';
      }

      function onMatch(advertisement: Advertisement): void {
        if (advertisement.mode !== 'pairing') return;
        if (reportedSerials.has(advertisement.bracelet.serial)) return;
        reportedSerials.add(advertisement.bracelet.serial);
        onDiscovered(advertisement.bracelet);
      }

      prepareRadio(true).then(
        () => {
          if (!isCancelled) stopScan = scanner.startScan({ isMatch, onMatch, onError });
        },
        (error: BraceletError) => {
          if (!isCancelled) onError(error);
        },
      );
      return () => {
        isCancelled = true;
        stopScan?.();
      };
    },
    async pair(target) {
      await prepareRadio(true);
      return openConnection(target, 'BIND');
    },
    async connect(target, { canRequestPermission }) {
      await prepareRadio(canRequestPermission);
      return openConnection(target, 'HELLO');
    },
  };
}
