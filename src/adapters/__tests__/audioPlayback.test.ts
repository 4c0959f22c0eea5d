import { AUDIO_ROUTES, phone } from '../../../test-support/nativeMocks';
import {
  createSignal,
  describeOnAndroid,
  describeOnIos,
  runTimersUntilSettled,
  setUpFakeTimers,
} from '../../../test-support/nativeMocks/adapterTestUtils';
import { CLIP_DURATION_MS, expoAudio, failPlayback } from '../../../test-support/nativeMocks/audio';
import { deviceStatus } from '../../../test-support/nativeMocks/deviceStatus';
import { createAudioService } from '../audio/createAudioService';

setUpFakeTimers();

describe('playClips', () => {
  it('plays the clips in order in silent mode and releases each player', async () => {
    await runTimersUntilSettled(
      createAudioService().playClips(['tone', '4', '0', '9'], createSignal()),
    );

    expect(phone.playedClips).toEqual(['tone', '4', '0', '9']);
    expect(phone.audioObjectCount).toBe(0);
  });

  it('keeps the session active, so that iOS cannot end a following recording', async () => {
    const createPlayer = jest.spyOn(expoAudio, 'createAudioPlayer');

    await runTimersUntilSettled(createAudioService().playClips(['tone'], createSignal()));

    expect(createPlayer).toHaveBeenCalledWith('tone', { keepAudioSessionActive: true });
  });

  it('releases the player on abort without waiting for a timer', async () => {
    const controller = new AbortController();
    const playback = createAudioService().playClips(['tone', '1'], controller.signal);
    await jest.advanceTimersByTimeAsync(CLIP_DURATION_MS / 2);

    controller.abort();

    await expect(playback).rejects.toThrow('aborted');
    expect(phone.playedClips).toEqual(['tone']);
    expect(phone.audioObjectCount).toBe(0);
  });

  it('plays nothing for a signal that is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(createAudioService().playClips(['tone'], controller.signal)).rejects.toThrow(
      'aborted',
    );
    expect(phone.playedClips).toEqual([]);
  });

  it('rejects when the player reports an error', async () => {
    const playback = createAudioService().playClips(['tone'], createSignal());
    await jest.advanceTimersByTimeAsync(0);

    failPlayback('Source error');

    await expect(playback).rejects.toThrow('Source error');
  });

  it('rejects and releases the player when playback never finishes', async () => {
    jest.spyOn(expoAudio, 'setAudioModeAsync').mockResolvedValue();

    const playback = createAudioService().playClips(['tone'], createSignal());

    await expect(runTimersUntilSettled(playback)).rejects.toThrow('Playback did not settle');
    expect(phone.audioObjectCount).toBe(0);
  });
});

describe('getRoute', () => {
  const getRoute = () => createAudioService().getRoute();

  it('reports the volume and the built-in route', async () => {
    phone.volume = 0.25;

    expect(await getRoute()).toEqual({
      volume: 0.25,
      isOutputExternal: false,
      isInputExternal: false,
    });
  });

  it('reports a wired headset as external output and input', async () => {
    phone.audioRoute = AUDIO_ROUTES.wiredHeadset;

    expect(await getRoute()).toMatchObject({ isOutputExternal: true, isInputExternal: true });
  });

  it('rejects when the route cannot be read', async () => {
    jest.spyOn(deviceStatus, 'getAudioRoute').mockRejectedValue(new Error('No context'));

    await expect(getRoute()).rejects.toThrow('No context');
  });

  describeOnIos('on iOS', () => {
    it.each([
      ['BluetoothA2DPOutput', true],
      ['CarAudio', true],
      ['AirPlay', false],
    ])(
      'maps output %s to isInputExternal %s outside recording mode',
      async (port, isInputExternal) => {
        phone.audioRoute = { ...AUDIO_ROUTES.builtIn, outputTypes: [port] };

        expect(await getRoute()).toMatchObject({ isOutputExternal: true, isInputExternal });
      },
    );

    it('activates a session that does not interrupt other apps', async () => {
      const setMode = jest.spyOn(expoAudio, 'setAudioModeAsync');

      await getRoute();

      expect(phone.isAudioSessionActive).toBe(true);
      expect(setMode.mock.calls).toMatchObject([[{ interruptionMode: 'mixWithOthers' }]]);
    });
  });

  describeOnAndroid('on Android', () => {
    it('ignores a Bluetooth SCO link, which a smartwatch keeps open', async () => {
      phone.audioRoute = { outputTypes: [1, 2, 7], inputTypes: [7, 15] };

      expect(await getRoute()).toMatchObject({ isOutputExternal: false, isInputExternal: false });
    });

    it('reports Bluetooth earbuds as a headset', async () => {
      phone.audioRoute = { outputTypes: [1, 2, 7, 8], inputTypes: [7, 15] };

      expect(await getRoute()).toMatchObject({ isOutputExternal: true, isInputExternal: true });
    });
  });
});
