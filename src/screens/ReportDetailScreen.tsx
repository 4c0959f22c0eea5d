import { Page } from '../ui/Page';

export function ReportDetailScreen() {
  return <Page>{null}</Page>;
}
