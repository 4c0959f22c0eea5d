import { phone, setAppState } from '../../../test-support/nativeMocks';
import { describeOnIos, setUpFakeTimers } from '../../../test-support/nativeMocks/adapterTestUtils';
import { createDisplayService } from '../createDisplayService';

const USER_BRIGHTNESS = 0.4;

setUpFakeTimers();

async function getSettledBrightness(): Promise<number> {
  await jest.advanceTimersByTimeAsync(0);
  return phone.windowBrightness ?? phone.brightness;
}

it('maximises the brightness until the call is undone', async () => {
  const restore = createDisplayService().maximizeBrightness();
  expect(await getSettledBrightness()).toBe(1);

  restore();

  expect(await getSettledBrightness()).toBe(USER_BRIGHTNESS);
});

it('restores the original brightness after calls in quick succession', async () => {
  const display = createDisplayService();

  display.maximizeBrightness()();
  display.maximizeBrightness()();

  expect(await getSettledBrightness()).toBe(USER_BRIGHTNESS);
});

it('keeps the screen awake until every caller has released it', () => {
  const display = createDisplayService();
  const releaseFirst = display.keepAwake();
  const releaseSecond = display.keepAwake();

  releaseFirst();
  expect(phone.keepAwakeTags.size).toBe(1);
  releaseSecond();
  expect(phone.keepAwakeTags.size).toBe(0);
});

describeOnIos('on iOS', () => {
  it('restores the brightness while inactive and maximises it again when active', async () => {
    createDisplayService().maximizeBrightness();

    setAppState('inactive');
    expect(await getSettledBrightness()).toBe(USER_BRIGHTNESS);
    setAppState('active');
    expect(await getSettledBrightness()).toBe(1);
  });

  it('restores a brightness that the user chose while the app was inactive', async () => {
    const restore = createDisplayService().maximizeBrightness();
    setAppState('inactive');
    await getSettledBrightness();
    phone.brightness = 0.7;
    setAppState('active');

    restore();

    expect(await getSettledBrightness()).toBe(0.7);
  });

  it('ignores lifecycle changes after the call is undone', async () => {
    createDisplayService().maximizeBrightness()();

    setAppState('active');

    expect(await getSettledBrightness()).toBe(USER_BRIGHTNESS);
  });
});
