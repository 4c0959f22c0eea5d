import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Scenario } from '../dev/prepareScenario';
import type { Report } from '../src/domain/report';
import { openTab, pressButton } from './interactions';
import { advanceTime, renderApp, type User } from './renderApp';

const SETTLE_DURATION_MS = 200;

export async function renderReportsTab(scenario: Scenario = {}) {
  const app = await renderApp(scenario);
  await openTab(app.user, 'Reports');
  return app;
}

/** The titles of the report cards on screen, from the top. */
export function getCardTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: /\. \d passed, \d failed, \d skipped$/ })
    .map((card) => String(card.props.accessibilityLabel).split('. ')[0] ?? '');
}

export async function swipeCardLeft({ id }: Report, distance: number) {
  const event = { translationX: -distance, velocityX: 0 };
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...event },
      { state: State.END, ...event },
    ]),
  );
  await advanceTime(SETTLE_DURATION_MS);
}

export async function deleteBySwipe(user: User, report: Report) {
  await swipeCardLeft(report, 100);
  await pressButton(user, 'Delete');
}
