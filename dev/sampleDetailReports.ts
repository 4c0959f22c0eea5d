import type { PhonePlatform } from '../src/domain/deviceSnapshot';
import type { Report } from '../src/domain/report';
import { TEST_IDS } from '../src/domain/testDefinitions';
import { buildReport } from './sampleReports';

/** A full check with a touch map, a level trace, a skip and both kinds of note. */
export function buildTypicalReport(platform: PhonePlatform): Report {
  return buildReport({
    platform,
    title: 'Before selling',
    note: 'Small crack at the lower right. Always kept in a case.',
    results: {
      screen: { status: 'failed', note: 'Right edge, under the crack.' },
      flashlight: 'skipped',
    },
  });
}

/** Every test failed, and every text is near its limit, with markup and long unbroken words. */
export function buildLongReport(platform: PhonePlatform): Report {
  const note = `</td><script>alert("x")</script> ${'W'.repeat(100)}\nالشاشة مكسورة من الجهة اليمنى!\n屏幕右侧有裂痕 👨‍👩‍👧‍👦\nScreen: Passed`;
  return buildReport({
    platform,
    title: 'W'.repeat(60),
    note: `${note}\n${note}`,
    results: Object.fromEntries(TEST_IDS.map((testId) => [testId, { status: 'failed', note }])),
  });
}
