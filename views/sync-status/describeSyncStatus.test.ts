import {millisecondsInMinute} from 'date-fns/constants';
import {describeSyncStatus} from './describeSyncStatus';

const NOW = Date.UTC(2026, 0, 14, 12);
const BASE_STATUS = {
  phase: 'synced',
  pendingCount: 0,
  refusedCount: 0,
  lastSyncedAt: NOW,
};

test.each([
  ['Synced just now', {}],
  ['Synced just now', {lastSyncedAt: NOW + 60 * millisecondsInMinute}],
  ['Synced 59 min ago', {lastSyncedAt: NOW - 59 * millisecondsInMinute}],
  ['Synced 2 h ago', {lastSyncedAt: NOW - 150 * millisecondsInMinute}],
  ['Synced 1 day ago', {lastSyncedAt: NOW - 24 * 60 * millisecondsInMinute}],
  ['Up to date', {lastSyncedAt: null}],
  ['1 change waiting', {phase: 'pending', pendingCount: 1}],
  ['1,200 changes waiting', {phase: 'offline', pendingCount: 1200}],
  ['Offline · synced just now', {phase: 'offline'}],
  ['Offline', {phase: 'offline', lastSyncedAt: null}],
  ['2 changes refused', {phase: 'refused', refusedCount: 2}],
  ['Sign in to sync', {phase: 'signedOut'}],
  ['Downloading…', {phase: 'downloading'}],
])('says "%s" for %j', (label, status) => {
  expect(
    describeSyncStatus({...BASE_STATUS, ...status}, undefined, NOW).label,
  ).toBe(label);
});

test('gives the progress of a download', () => {
  const status = {...BASE_STATUS, phase: 'downloading'};
  const download = {pulledCount: 200, totalCount: 800};

  expect(describeSyncStatus(status, download, NOW).label).toBe(
    'Downloading 25%',
  );
});
