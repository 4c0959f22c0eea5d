import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test-support/renderApp';
import { passColors, startHardwareTest, touchCells } from '../../../test-support/runnerSteps';
import { waitForSavedResult } from '../../../test-support/savedReports';

it('passes with 112 cells touched once every grid cell is filled', async () => {
  const app = await renderApp();
  await startHardwareTest(app.user, 'Screen');
  await passColors(app.user);

  for (let cellIndex = 0; cellIndex < 112; cellIndex += 1) touchCells([cellIndex]);

  expect(screen.getByRole('heading', { name: 'Passed' })).toBeOnTheScreen();
  expect(await waitForSavedResult(app)).toMatchObject({
    status: 'passed',
    metrics: { cellsTouched: 112 },
  });
});
