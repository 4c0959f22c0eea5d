import { Page } from '../ui/Page';

export function ReportsScreen() {
  return <Page>{null}</Page>;
}
