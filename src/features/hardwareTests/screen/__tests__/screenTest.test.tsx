import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../../../test-support/renderApp';
import { passColors, startHardwareTest, touchCells } from '../../../../../test-support/runnerSteps';
import { waitForSavedResult } from '../../../../../test-support/savedReports';
import * as gridCellModule from '../GridCell';
import { CELL_INDEXES } from '../gridGeometry';
import * as touchGridModule from '../TouchGrid';

async function openGrid() {
  const app = await renderApp();
  await startHardwareTest(app.user, 'Screen');
  await passColors(app.user);
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('records the colour on which the user saw a defect', async () => {
  const app = await renderApp();
  await startHardwareTest(app.user, 'Screen');
  await pressButton(app.user, 'Next colour');

  await pressButton(app.user, 'I see a defect');
  await pressButton(app.user, 'Finish and see report');

  expect(await waitForSavedResult(app)).toMatchObject({
    status: 'failed',
    reason: 'user',
    failureCode: 'color_defect',
    metrics: { defectColorIndex: 1 },
  });
});

it('uses full brightness during the live action', async () => {
  const { phone } = await openGrid();

  expect(phone.get().heldResources).toContain('brightness');
});

it('does not fill a dead row that a stroke crosses', async () => {
  await openGrid();

  touchCells([8]);
  touchCells([24]);

  expect(screen.getByText('2 of 112')).toBeOnTheScreen();
});

it('fills a cell under each finger', async () => {
  await openGrid();

  touchCells([0, 50, 111]);

  expect(screen.getByText('3 of 112')).toBeOnTheScreen();
});

it('offers Can’t finish after 2 s without a new cell', async () => {
  await openGrid();
  await advanceTime(1500);
  touchCells([0]);

  await advanceTime(1900);
  expect(screen.queryByText('Can’t finish')).toBeNull();
  await advanceTime(200);
  expect(screen.getByText('Can’t finish')).toBeOnTheScreen();
});

it('withdraws Can’t finish when a new cell responds', async () => {
  await openGrid();
  await advanceTime(2100);

  touchCells([0]);

  expect(screen.queryByText('Can’t finish')).toBeNull();
});

it('records the untouched cells when the user cannot finish', async () => {
  const app = await openGrid();
  touchCells(CELL_INDEXES.filter((cellIndex) => cellIndex !== 7 && cellIndex !== 15));

  await pressButton(app.user, 'Can’t finish');
  await pressButton(app.user, 'Finish and see report');

  expect(await waitForSavedResult(app)).toMatchObject({
    status: 'failed',
    failureCode: 'touch_incomplete',
    metrics: { cellsTouched: 110 },
    evidence: { untouchedCellIndexes: [7, 15] },
  });
});

it('keeps its cells across a pause', async () => {
  const { user, updatePhone } = await openGrid();
  touchCells([1, 2, 3]);
  await updatePhone({ lifecycleState: 'background' });
  await updatePhone({ lifecycleState: 'active' });

  await pressButton(user, 'Resume');

  expect(screen.getByText('3 of 112')).toBeOnTheScreen();
});

it('re-renders one cell, and not the grid, for a new touch', async () => {
  const renderCell = jest.spyOn(gridCellModule, 'GridCell');
  const renderGrid = jest.spyOn(touchGridModule, 'TouchGrid');
  await openGrid();
  jest.clearAllMocks();

  touchCells([42]);

  expect(renderCell.mock.calls.map(([{ cellIndex }]) => cellIndex)).toEqual([42]);
  expect(renderGrid).not.toHaveBeenCalled();
});

it('skips instead of failing when a screen reader takes the grid’s touches', async () => {
  const app = await openGrid();
  await app.updatePhone({ isScreenReaderEnabled: true });

  await pressButton(app.user, 'Can’t finish');

  expect(await waitForSavedResult(app)).toMatchObject({ status: 'skipped', reason: 'user' });
});

it('announces each colour', async () => {
  const { user, phone } = await renderApp();
  await startHardwareTest(user, 'Screen');

  await pressButton(user, 'Next colour');

  expect(phone.get().announcements.at(-1)).toBe('Green, 2 of 5');
});
