import fc from 'fast-check';
import * as v from 'valibot';

import { MS_PER_DAY } from '../../utils/dates';
import {
  addClockReading,
  createEntitlement,
  getProStatus,
  storeEntitlementSchema,
} from '../entitlement';

const CHECKED_AT_MS = Date.parse('2027-01-10T08:00:00Z');

const getDayMs = (dayIndex: number) => CHECKED_AT_MS + dayIndex * MS_PER_DAY;

function createSubscription(periodDays: number) {
  const expiresAt = new Date(getDayMs(periodDays)).toISOString();
  return createEntitlement({ isPro: true, plan: 'monthly', expiresAt }, CHECKED_AT_MS);
}

describe('getProStatus', () => {
  it('is free without a cached entitlement', () => {
    expect(getProStatus(null, CHECKED_AT_MS)).toBe('free');
  });

  it('is free when the store revoked a lifetime purchase', () => {
    const answer = { isPro: false, plan: 'lifetime', expiresAt: null } as const;

    expect(getProStatus(createEntitlement(answer, CHECKED_AT_MS), CHECKED_AT_MS)).toBe('free');
  });

  it('is active exactly 7 days after the last check', () => {
    expect(getProStatus(createSubscription(30), getDayMs(7))).toBe('active');
  });

  it('is unverified 1 ms past the 7 days', () => {
    expect(getProStatus(createSubscription(30), getDayMs(7) + 1)).toBe('unverified');
  });

  it('is active 1 ms before expiresAt', () => {
    expect(getProStatus(createSubscription(2), getDayMs(2) - 1)).toBe('active');
  });

  it('is expired at expiresAt', () => {
    expect(getProStatus(createSubscription(2), getDayMs(2))).toBe('expired');
  });
});

describe('after a clock rollback', () => {
  it('keeps a subscription active when the clock resets to 1970', () => {
    expect(getProStatus(addClockReading(createSubscription(30), 0), 0)).toBe('active');
  });

  it('follows the device clock again once it is corrected', () => {
    expect(getProStatus(addClockReading(createSubscription(30), 0), getDayMs(1))).toBe('active');
  });

  it('does not revive an expired subscription', () => {
    const expired = addClockReading(createSubscription(2), getDayMs(3));

    expect(getProStatus(expired, getDayMs(1))).toBe('expired');
  });

  it('ends the grace period even if the clock is set back every day', () => {
    const rollbackDays = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 16 });
    fc.assert(
      fc.property(rollbackDays, (dayCounts) => {
        let entitlement = createSubscription(365);
        let nowMs = CHECKED_AT_MS;
        for (const dayCount of dayCounts) {
          nowMs -= dayCount * MS_PER_DAY;
          entitlement = addClockReading(entitlement, nowMs);
          nowMs += MS_PER_DAY;
          entitlement = addClockReading(entitlement, nowMs);
        }
        expect(getProStatus(entitlement, nowMs)).toBe('unverified');
      }),
      { seed: 1 },
    );
  });
});

describe('storeEntitlementSchema', () => {
  it.each(['2027-02-01T01:00:00+01:00', '2027-02-01T00:00:00.000000Z', '2027-02-01'])(
    'normalises expiresAt %s to UTC',
    (expiresAt) => {
      const answer = v.parse(storeEntitlementSchema, { isPro: true, plan: 'weekly', expiresAt });

      expect(answer.expiresAt).toBe('2027-02-01T00:00:00.000Z');
    },
  );

  it.each([
    { isPro: true, plan: 'weekly', expiresAt: 'never' },
    { isPro: true, plan: 'weekly', expiresAt: '+275760-09-13T00:00:00.000Z' },
    { isPro: true, plan: 'weekly', expiresAt: null },
    { isPro: true, plan: null, expiresAt: null },
    { isPro: true, plan: 'daily', expiresAt: null },
  ])('rejects %j', (answer) => {
    expect(v.is(storeEntitlementSchema, answer)).toBe(false);
  });
});
