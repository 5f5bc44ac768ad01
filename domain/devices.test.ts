import { buildDevice } from '@/dev/seed/factories';

import { parseBusinessDate } from './dates';
import { getDeviceState, hasRecentReinstall, suggestDeviceLabel } from './devices';

const TODAY = '2027-01-09';
const DEVICE = buildDevice({ companyId: 'company', delegateId: 'delegate' });

function getTime(date: string) {
  return parseBusinessDate(date).getTime();
}

it.each([
  ['active', { lastSyncAt: getTime('2027-01-08') }],
  ['stale', { lastSyncAt: getTime('2027-01-07') }],
  ['unused', { lastSyncAt: null }],
  ['unassigned', { lastSyncAt: getTime('2027-01-01'), delegateId: null }],
  ['blocked', { lastSyncAt: getTime('2027-01-01'), status: 'blocked' }],
] as const)('returns the state %s for %j', (expectedState, fields) => {
  expect(getDeviceState({ ...DEVICE, ...fields }, TODAY)).toBe(expectedState);
});

it.each([
  ['2027-01-03', true],
  ['2027-01-02', false],
])('marks a reinstall on %s as recent: %s', (date, isExpected) => {
  expect(hasRecentReinstall({ ...DEVICE, lastReinstallAt: getTime(date) }, TODAY)).toBe(isExpected);
});

it.each([
  [[], 'VAN01'],
  [['VAN01', 'VAN09', 'TRUCK20'], 'VAN10'],
])('after the labels %j suggests %s', (labels, expectedLabel) => {
  expect(suggestDeviceLabel(labels.map((label) => ({ label })))).toBe(expectedLabel);
});
