import type { PhonePlatform } from '../../domain/deviceSnapshot';
import type { Report } from '../../domain/report';
import type { ExportFormat } from '../../domain/settings';
import type { ExportContent } from '../../services/exportService';
import { formatIsoDate, formatTime } from '../../utils/dates';
import { renderReportHtml } from './pdf/renderReportHtml';
import { renderReportText } from './renderReportText';

export function createExportContent(
  report: Report,
  format: ExportFormat,
  platform: PhonePlatform,
  parent: Report | null = null,
): ExportContent {
  // Never built from the title, which may hold path separators.
  const baseName = `Onceover-report-${formatIsoDate(report)}-${formatTime(report).replace(':', '')}`;
  return format === 'pdf'
    ? { format, fileName: `${baseName}.pdf`, body: renderReportHtml(report, platform, parent) }
    : { format, fileName: `${baseName}.txt`, body: renderReportText(report, parent) };
}
