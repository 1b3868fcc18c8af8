import { createSelector } from '@reduxjs/toolkit';
import { getPairedDevice } from '../../../core/bracelet/paired-device';
import { getSetting } from '../../../core/facts/settings';
import type { RootState } from '../root-reducer';

export const selectPairedDevice = createSelector(
  [(state: RootState) => state.facts.device],
  (device) => getPairedDevice({ device }),
);

export const selectPairing = (state: RootState) => state.bracelet.pairing;

export const selectBraceletSync = (state: RootState) => state.bracelet.sync;

export const selectSleepWindow = (state: RootState) => getSetting(state.facts, 'sleepWindow');
