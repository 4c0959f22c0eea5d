import { Page } from '../ui/Page';

export function TestRunnerScreen() {
  return <Page>{null}</Page>;
}
