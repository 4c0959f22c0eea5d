import { Page } from '../ui/Page';

export function DashboardScreen() {
  return <Page>{null}</Page>;
}
