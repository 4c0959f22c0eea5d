import type { Report } from '../src/domain/report';
import type { TestResult } from '../src/domain/testResult';
import type { FileStorage } from '../src/services/fileStorage';
import { waitForText } from './interactions';

type App = { services: { files: FileStorage } };

/** Reads every report file, in the order in which the storage lists them. */
export async function readSavedReports({ services: { files } }: App): Promise<Report[]> {
  const fileNames = await files.listFileNames('reports');
  const texts = await Promise.all(fileNames.map((name) => files.readText(`reports/${name}`)));
  return texts.map((text) => JSON.parse(text) as Report);
}

/** Waits for Report Detail, then reads the only saved report. */
export async function waitForSavedReport(app: App): Promise<Report> {
  await waitForText('Results');
  const [report, ...otherReports] = await readSavedReports(app);
  if (!report || otherReports.length > 0) throw new Error('Expected exactly one report file');
  return report;
}

export async function waitForSavedResult(app: App): Promise<TestResult | undefined> {
  return (await waitForSavedReport(app)).results[0];
}
