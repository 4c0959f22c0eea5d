import { reportSchema, type Report } from '../domain/report';
import type { JsonStore } from './jsonStore';

export function createReportRepository(jsonStore: JsonStore) {
  return {
    read: (reportId: string) => jsonStore.read(`reports/${reportId}.json`, reportSchema),
    save: (report: Report) => jsonStore.write(`reports/${report.id}.json`, report),
  };
}
