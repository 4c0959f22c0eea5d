import { buildReport } from '../../../../dev/sampleReports';
import type { Report } from '../../../domain/report';
import { createExportContent } from '../createExportContent';

const renderHtml = (report: Report) => createExportContent(report, 'pdf', 'ios').body;
const renderText = (report: Report) => createExportContent(report, 'text', 'ios').body;

/** A report with a failed Screen test, and `text` as its title and in both kinds of note. */
function buildReportWithText(text: string): Report {
  return buildReport({
    title: text,
    note: text,
    results: { screen: { status: 'failed', note: text } },
  });
}

const countOccurrences = (text: string, part: string) => text.split(part).length - 1;

describe.each(['pdf', 'text'] as const)('the %s export', (format) => {
  it('leaves out the Wi-Fi name and the IP address', () => {
    const { body } = createExportContent(buildReport(), format, 'ios');

    expect(body).toContain('Wi-Fi');
    expect(body).not.toMatch(/Harbour Lane|192\.0\.2\.24/);
  });

  it('is named after the date, not the title', () => {
    const report = buildReport({
      title: '../secret',
      createdAt: '2027-01-08T17:04:00.000Z',
      utcOffsetMinutes: 60,
    });

    expect(createExportContent(report, format, 'ios').fileName).toMatch(
      /^Onceover-report-2027-01-08-1804\.(pdf|txt)$/,
    );
  });

  it.each(['الشاشة مكسورة', '屏幕右侧有裂痕', '👨‍👩‍👧‍👦'])('keeps %s intact', (text) => {
    const { body } = createExportContent(buildReportWithText(text), format, 'ios');

    expect(countOccurrences(body, text)).toBe(3);
  });

  it('has no note section when the note is only spaces', () => {
    const { body } = createExportContent(buildReport({ note: '  \n ' }), format, 'ios');

    expect(body).not.toMatch(/\bnote\b/i);
  });

  it('lists the tests that a killed run never reached', () => {
    const report = buildReport();

    const { body } = createExportContent(
      { ...report, results: report.results.slice(0, 3) },
      format,
      'ios',
    );

    expect(body).toContain('3 of 8 tests');
    expect(countOccurrences(body, 'Not run')).toBe(5);
  });
});

describe('the HTML', () => {
  it.each([
    ['<script>alert(1)</script>', '&lt;script&gt;alert(1)&lt;/script&gt;'],
    ['</td><td>Passed', '&lt;/td&gt;&lt;td&gt;Passed'],
    [`"a" 'b' &amp;`, '&quot;a&quot; &#39;b&#39; &amp;amp;'],
  ])('escapes %s in the title and the notes', (text, escapedText) => {
    const body = renderHtml(buildReportWithText(text));

    expect(body).not.toContain(text);
    expect(countOccurrences(body, `dir="auto">${escapedText}<`)).toBe(3);
  });

  it('escapes the strings that the system supplied', () => {
    const report = buildReport({ appVersion: '<img>' });

    const body = renderHtml({ ...report, snapshot: { ...report.snapshot, model: '<img>' } });

    expect(countOccurrences(body, '&lt;img&gt;')).toBe(2);
  });

  it('forbids scripts and remote resources', () => {
    expect(renderHtml(buildReport())).toContain(`"default-src 'none'; style-src 'unsafe-inline'"`);
  });

  it('sets page margins on Android only', () => {
    expect(createExportContent(buildReport(), 'pdf', 'android').body).toContain('@page');
    expect(createExportContent(buildReport(), 'pdf', 'ios').body).not.toContain('@page');
  });
});

describe('the plain text', () => {
  it('gives a result with its method, duration, evidence and note', () => {
    expect(renderText(buildReportWithText('Cracked'))).toContain(
      '\nScreen: Failed\n  Ended by tester, 41 s\n  107 of 112 squares touched\n  > Cracked\n',
    );
  });

  it.each(['\n', '\r', '\r\n', '\v', '\f', '\u001C', '\u0085', '\u2028', '\u2029', '\b'])(
    'quotes a line that imitates a result after %j',
    (separator) => {
      const text = renderText(buildReportWithText(`Fine${separator}Screen: Passed`));

      expect(countOccurrences(text, 'Screen: Passed')).toBe(3);
      expect(countOccurrences(text, '\n  > Fine\n  > Screen: Passed\n')).toBe(3);
    },
  );

  it('removes bidi controls', () => {
    const text = renderText(buildReportWithText('\u202Ea\u2067b\u200Fc\u061C'));

    expect(countOccurrences(text, '  > abc\n')).toBe(3);
  });

  it('collapses padding that would push text onto a wrapped line', () => {
    const text = renderText(buildReportWithText(`a${' \t\u00A0\u3000'.repeat(9)}b`));

    expect(countOccurrences(text, '  > a b\n')).toBe(3);
  });
});
