import { Page } from '../ui/Page';

export function TestsScreen() {
  return <Page>{null}</Page>;
}
