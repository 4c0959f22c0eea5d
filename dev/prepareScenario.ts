import type { PhonePlatform } from '../src/domain/deviceSnapshot';
import type { PlanId } from '../src/domain/entitlement';
import type { Report } from '../src/domain/report';
import { createRepositories } from '../src/storage/repositories';
import { createStoreEntitlement, type FakeStoreState } from './fakeBilling';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { createFakePhone, type FakePhone, type PhoneState } from './fakes/fakePhone';
import { seedReports } from './seedReports';

/** The state in which the app launches: the phone's conditions, the store and stored data. */
export type Scenario = Partial<PhoneState> & {
  /** Owned in the store and cached on the phone. */
  plan?: PlanId;
  store?: Partial<FakeStoreState>;
  /** Oldest first. */
  reports?: Report[];
  /** Raw file contents by path, written after everything else. */
  files?: Record<string, string>;
};

export type Simulation = { phone: FakePhone; services: FakeServices };

export async function prepareScenario(
  defaultPlatform: PhonePlatform,
  scenario: Scenario,
): Promise<Simulation> {
  const {
    plan,
    store = {},
    reports = [],
    files = {},
    isDiskFull = false,
    ...conditions
  } = scenario;
  const phone = createFakePhone(conditions.platform ?? defaultPlatform, conditions);
  const services = createFakeServices(phone);

  if (plan) {
    const nowMs = services.clock.getEpochMs();
    const entitlement = createStoreEntitlement(plan, nowMs);
    services.billing.state.update({ entitlement });
    await createRepositories(services.files).entitlement.save({
      ...entitlement,
      lastCheckedAt: new Date(nowMs).toISOString(),
    });
  }
  services.billing.state.update(store);
  if (reports.length > 0) await seedReports(services.files, reports);
  for (const [path, text] of Object.entries(files)) services.files.textByPath.set(path, text);
  phone.update({ isDiskFull });
  return { phone, services };
}
