import { fireEvent, screen } from '@testing-library/react-native';

import { renderChecklistItem } from '../../../../test-support/checklistSteps';
import { pressButton } from '../../../../test-support/interactions';
import { advanceTime } from '../../../../test-support/renderApp';

const MEASURED = { source: 'measured', status: 'fine' };

type App = Awaited<ReturnType<typeof renderChecklistItem>>;

/** Applies each change and lets the app poll it. */
async function applyChanges(app: App, ...changes: Parameters<App['updatePhone']>[0][]) {
  for (const change of changes) {
    await app.updatePhone(change);
    await advanceTime(300);
  }
}

describe('charging', () => {
  it('asks to unplug first, then measures the change to charging', async () => {
    const app = await renderChecklistItem('Charging', { batteryState: 'charging' });
    await applyChanges(app, { batteryState: 'full' });
    expect(screen.getByText('Unplug the charger')).toBeOnTheScreen();

    await applyChanges(app, { batteryState: 'unplugged' }, { batteryState: 'charging' });

    expect(screen.getByText('Measured. Unplugged, then charging or full')).toBeOnTheScreen();
    expect(await app.readChecklist()).toEqual({ answers: { charging: MEASURED } });
  });

  it.each([
    ['unknown', 'charging'],
    ['unplugged', 'unknown'],
    ['unplugged', 'not_charging'],
    ['unplugged', 'unplugged'],
  ] as const)('records nothing for %s followed by %s', async (firstState, secondState) => {
    const app = await renderChecklistItem('Charging', { batteryState: firstState });

    await applyChanges(app, { batteryState: secondState });
    await advanceTime(5000);

    expect(await app.readChecklist()).toBeUndefined();
  });

  it('replaces a reported problem only after Check again', async () => {
    const checklist = { answers: { charging: { source: 'tester', status: 'problem' } } } as const;
    const app = await renderChecklistItem('Charging', { checklist, batteryState: 'unplugged' });
    await applyChanges(app, { batteryState: 'charging' }, { batteryState: 'unplugged' });
    expect(await app.readChecklist()).toEqual(checklist);

    await pressButton(app.user, 'Check again');
    await applyChanges(app, { batteryState: 'charging' });

    expect(await app.readChecklist()).toEqual({ answers: { charging: MEASURED } });
  });

  it.each([
    ['Fine', 'fine'],
    ['Problem', 'problem'],
  ])('marks a tap on %s as entered by the tester', async (label, status) => {
    const app = await renderChecklistItem('Charging');

    await pressButton(app.user, label);

    expect(await app.readChecklist()).toEqual({
      answers: { charging: { source: 'tester', status } },
    });
  });
});

describe('multi-touch', () => {
  function touchPad(fingerCount: number) {
    const touches = Array.from({ length: fingerCount }, () => ({ locationX: 50, locationY: 50 }));
    fireEvent(screen.getByLabelText('Multi-touch pad'), 'responderStart', {
      nativeEvent: { touches },
    });
  }

  async function releasePad() {
    fireEvent(screen.getByLabelText('Multi-touch pad'), 'responderRelease');
    await advanceTime(0);
  }

  it('measures two fingers that are down together', async () => {
    const app = await renderChecklistItem('Multi-touch');

    touchPad(2);
    expect(screen.getByText('2 fingers')).toBeOnTheScreen();
    await releasePad();

    expect(await app.readChecklist()).toEqual({ answers: { multiTouch: MEASURED } });
  });

  it('records nothing for two consecutive touches', async () => {
    const app = await renderChecklistItem('Multi-touch');

    touchPad(1);
    await releasePad();
    touchPad(1);
    await releasePad();

    expect(await app.readChecklist()).toBeUndefined();
  });
});

describe('volume buttons', () => {
  it('needs up and then down, starting from the maximum', async () => {
    const app = await renderChecklistItem('Volume buttons', { volume: 1 });
    expect(screen.getByText('Turn the volume down first')).toBeOnTheScreen();
    await applyChanges(app, { volume: 0.9 }, { volume: 1 });
    expect(screen.getByText('Now press volume down')).toBeOnTheScreen();
    expect(await app.readChecklist()).toBeUndefined();

    await applyChanges(app, { volume: 0.9 });

    expect(await app.readChecklist()).toEqual({ answers: { volumeButtons: MEASURED } });
  });

  it.each(['inactive', 'background'] as const)(
    'ignores a change while %s',
    async (lifecycleState) => {
      const app = await renderChecklistItem('Volume buttons', { volume: 0.5 });

      await applyChanges(app, { lifecycleState }, { volume: 0.8 }, { lifecycleState: 'active' });

      expect(screen.getByText('Press volume up')).toBeOnTheScreen();
    },
  );

  it('ignores changes while a headset is connected', async () => {
    const app = await renderChecklistItem('Volume buttons', { isHeadsetConnected: true });

    await applyChanges(app, { volume: 0.8 }, { volume: 0.7 });

    expect(screen.getByText('Disconnect headphones')).toBeOnTheScreen();
    expect(await app.readChecklist()).toBeUndefined();
  });

  it('leaves the answer to the tester when the volume cannot be read', async () => {
    const app = await renderChecklistItem('Volume buttons', { hardwareBehavior: 'throwing' });

    expect(screen.getByText('The volume can’t be read')).toBeOnTheScreen();
    expect(await app.readChecklist()).toBeUndefined();
  });
});

it.each([
  ['in the background', (app: App) => app.updatePhone({ lifecycleState: 'background' })],
  ['on the next item', (app: App) => pressButton(app.user, 'Not checked')],
])('stops polling the volume %s', async (_situation, leaveCheck) => {
  const app = await renderChecklistItem('Volume buttons');
  await leaveCheck(app);
  const getRoute = jest.spyOn(app.services.audio, 'getRoute');

  await advanceTime(2000);

  expect(getRoute).not.toHaveBeenCalled();
});
