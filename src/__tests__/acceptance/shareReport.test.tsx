import { screen } from '@testing-library/react-native';

import { buildTypicalReport } from '../../../dev/sampleDetailReports';
import { SAMPLE_DEVICES } from '../../../dev/sampleDevices';
import { pressButton } from '../../../test-support/interactions';
import { PLATFORM } from '../../../test-support/renderApp';
import { renderReportDetail } from '../../../test-support/reportDetailSteps';

const EXPECTED_RESULTS = [
  'Screen Failed',
  'Speaker Passed',
  'Microphone Passed',
  'Vibration Passed',
  'Camera Passed',
  'Flashlight Skipped',
  'Motion Passed',
  'Proximity Passed',
];

it.each([
  ['Share PDF', 'pdf', 'Onceover-report-2027-01-10-0932.pdf'],
  ['Share text', 'text', 'Onceover-report-2027-01-10-0932.txt'],
])(
  '%s opens the share sheet with the snapshot and every result',
  async (buttonName, format, fileName) => {
    const { user, services } = await renderReportDetail(buildTypicalReport(PLATFORM));

    await pressButton(user, buttonName);

    const { sharedContents } = services.exporter;
    expect(sharedContents).toMatchObject([{ format, fileName }]);
    const words = sharedContents[0]?.body.replace(/(<[^>]*>|[\s:])+/g, ' ');
    const { model, osVersion } = SAMPLE_DEVICES[PLATFORM];
    for (const expectedText of [model, osVersion, '80%, charging', ...EXPECTED_RESULTS]) {
      expect(words).toContain(expectedText);
    }
  },
);

it.each([
  ['pdf', 'Share PDF'],
  ['text', 'Share text'],
])('puts %s first when it is the default format', async (exportFormat, expectedLabel) => {
  const files = { 'settings.json': JSON.stringify({ schemaVersion: 1, exportFormat }) };

  await renderReportDetail(buildTypicalReport(PLATFORM), { files });

  expect(screen.getAllByRole('button', { name: /^Share/ })[0]).toHaveAccessibleName(expectedLabel);
});
