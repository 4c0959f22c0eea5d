import type { Scenario } from '../../../../dev/prepareScenario';
import { buildParentAndRerun, buildReport, SAMPLE_CHECKLIST } from '../../../../dev/sampleReports';
import { pressButton, waitUntil } from '../../../../test-support/interactions';
import { PLATFORM } from '../../../../test-support/renderApp';
import { renderReportDetail } from '../../../../test-support/reportDetailSteps';
import type { Report } from '../../../domain/report';

describe.each(['Share PDF', 'Share text'])('%s', (buttonName) => {
  /** Returns the words of the export, without markup or the colon after a row's title. */
  async function shareReport(report: Report, scenario: Scenario = {}): Promise<string> {
    const { user, services } = await renderReportDetail(report, scenario);
    await pressButton(user, buttonName);
    await waitUntil(() => services.exporter.sharedContents.length > 0);
    const body = services.exporter.sharedContents[0]?.body ?? '';
    return body.replace(/<[^>]*>|: /g, ' ').replace(/\s+/g, ' ');
  }

  it('says what a re-run changed, for its own tests only', async () => {
    const { parent, rerun } = buildParentAndRerun();

    const text = await shareReport(rerun, { reports: [parent] });

    expect(text).toContain(
      'Since the report of 8 Jan 2027, 09:32 (UTC+1) Screen Now passing 107 squares then, 112 now Camera Still failing',
    );
    expect(text).not.toContain('Not compared');
  });

  it.each(['deleted', 'damaged'])(
    'exports a re-run whose parent is %s without changes',
    async (state) => {
      const { parent, rerun } = buildParentAndRerun();
      const files = { [`reports/${parent.id}.json`]: '{' };

      const text = await shareReport(
        rerun,
        state === 'damaged' ? { reports: [parent], files } : {},
      );

      expect(text).toContain('Camera Failed');
      expect(text).not.toMatch(/What changed/i);
    },
  );

  it.each([
    ['problems beside the badge', /OK,? 2 checklist problems/],
    ['a measured answer', /Charging Fine Measured\. Unplugged, then charging/],
    ['a tapped answer to a live check', /Volume buttons Fine Entered by tester/],
    ['the capacity', /Battery capacity Fine Entered by tester\. Maximum capacity 87%/],
    ['an unchecked item', /Test call Not checked/],
  ])('shows %s', async (_subject, expected) => {
    const report = buildReport({ platform: PLATFORM, checklist: SAMPLE_CHECKLIST });

    expect(await shareReport(report)).toMatch(expected);
  });

  it('leaves out an untouched checklist', async () => {
    const text = await shareReport(buildReport());

    expect(text).toContain('Proximity Passed');
    expect(text).not.toMatch(/checklist/i);
  });
});
