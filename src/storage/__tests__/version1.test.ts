import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { prepareScenario } from '../../../dev/prepareScenario';
import { createRepositories } from '../repositories';

// Files that installed apps hold. A schema change must keep reading them: never regenerate them.
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/version1');
const REPORT_ID = '5b0c1f0e-6a52-4c1d-9f3e-0d7a8e2b4c61';
const CHECKLIST_REPORT_ID = '8e41a7c2-3d95-4f08-b6e1-52c9d0f7a314';
const PENDING_ID = 'c93e7d24-81f5-4b6a-a2c8-7e5f1d09b3a7';

const readFixture = (filePath: string) =>
  readFileSync(path.join(FIXTURE_DIRECTORY, filePath), 'utf8');
const parseFixture = (filePath: string): unknown => JSON.parse(readFixture(filePath));

async function openFixture() {
  const filePaths = readdirSync(FIXTURE_DIRECTORY, { recursive: true, encoding: 'utf8' });
  const entries = filePaths
    .filter((filePath) => filePath.endsWith('.json'))
    .map((filePath) => [filePath, readFixture(filePath)] as const);
  const { services } = await prepareScenario('ios', { files: Object.fromEntries(entries) });
  return { ...createRepositories(services.files), files: services.files };
}

it.each([REPORT_ID, CHECKLIST_REPORT_ID])(
  'reads every field of version 1 report %s',
  async (id) => {
    const report = await (await openFixture()).reports.read(id);

    expect({ schemaVersion: 1, ...report }).toMatchObject(
      parseFixture(`reports/${id}.json`) as object,
    );
  },
);

it('uses a version 1 index without rebuilding it', async () => {
  const { reports, files } = await openFixture();
  const writeText = jest.spyOn(files, 'writeText');

  const { summaries } = await reports.getIndex();

  expect(summaries).toMatchObject([
    { title: 'Before selling 📱', passed: 6, overall: 'issues' },
    { overall: 'ok', checklistProblemCount: 1 },
  ]);
  expect(writeText).not.toHaveBeenCalled();
});

it('reads a version 1 pending file', async () => {
  const records = await (await openFixture()).reports.listPending();

  expect(records).toMatchObject([
    { report: { id: PENDING_ID, overall: 'incomplete' }, isLimitExempt: true, isFinished: false },
  ]);
});

it.each([
  ['settings', { exportFormat: 'text' }],
  ['quota', { dayKey: '2027-01-08', runsUsed: 2 }],
  ['entitlement', { isPro: true, plan: 'yearly', expiresAt: '2028-01-08T17:04:00.000Z' }],
] as const)('reads a version 1 %s file', async (name, expected) => {
  expect(await (await openFixture())[name].read()).toMatchObject(expected);
});
