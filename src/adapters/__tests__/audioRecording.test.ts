import { AUDIO_ROUTES, isIos, phone } from '../../../test-support/nativeMocks';
import {
  createPendingPromise,
  createSignal,
  describeOnIos,
  runTimersUntilSettled,
  setUpFakeTimers,
} from '../../../test-support/nativeMocks/adapterTestUtils';
import {
  expoAudio,
  failRecording,
  getRecordingDirectory,
  interruptRecording,
} from '../../../test-support/nativeMocks/audio';
import { createAudioService } from '../audio/createAudioService';

setUpFakeTimers();

function startRecording() {
  const audio = createAudioService();
  const controller = new AbortController();
  const levelsDb: number[] = [];
  const recording = audio.record(
    { durationMs: 5000, sampleIntervalMs: 100, onLevel: (levelDb) => levelsDb.push(levelDb) },
    controller.signal,
  );
  return { audio, controller, levelsDb, recording };
}

async function recordLevels(meterLevelDb: number | undefined): Promise<number[]> {
  phone.meterLevelDb = meterLevelDb;
  const { levelsDb, recording } = startRecording();
  await runTimersUntilSettled(recording);
  return levelsDb;
}

function countRecordingFiles(): number {
  const directory = getRecordingDirectory();
  return directory.exists ? directory.list().length : 0;
}

function expectCompleteTeardown() {
  expect(phone).toMatchObject({ isRecordingMode: false, audioObjectCount: 0 });
  expect(countRecordingFiles()).toBe(0);
}

describe('metering', () => {
  it('reports one level per sample interval', async () => {
    expect(await recordLevels(-23.5)).toEqual(Array(50).fill(-23.5));
  });

  it('clamps a level above full scale to 0 dBFS', async () => {
    expect(new Set(await recordLevels(2.4))).toEqual(new Set([0]));
  });

  it('reports no level when the meter gives no value', async () => {
    expect(await recordLevels(undefined)).toEqual([]);
  });

  it('treats -160 as silence on iOS and as no reading on Android', async () => {
    expect(await recordLevels(-160)).toHaveLength(isIos ? 50 : 0);
  });

  it('discards the start-up transient', async () => {
    phone.meterLevelDb = -6;
    const { levelsDb, recording } = startRecording();
    await jest.advanceTimersByTimeAsync(200);
    phone.meterLevelDb = -80;

    await runTimersUntilSettled(recording);

    expect(Math.max(...levelsDb)).toBe(-80);
  });
});

describe('a finished recording', () => {
  it('has left recording mode and released the recorder', async () => {
    await runTimersUntilSettled(startRecording().recording);

    expect(phone).toMatchObject({ isRecordingMode: false, audioObjectCount: 0 });
  });

  it('plays back in silent mode', async () => {
    const recording = await runTimersUntilSettled(startRecording().recording);

    await runTimersUntilSettled(recording.play(createSignal()));

    expect(phone.playedClips).toEqual(['recording']);
  });

  it('is deleted by discard, which can be repeated', async () => {
    const recording = await runTimersUntilSettled(startRecording().recording);
    expect(countRecordingFiles()).toBe(1);

    recording.discard();
    recording.discard();

    expect(countRecordingFiles()).toBe(0);
  });

  it('is deleted as an orphan at the next launch', async () => {
    await runTimersUntilSettled(startRecording().recording);

    await createAudioService().deleteOrphanedRecordings();

    expect(countRecordingFiles()).toBe(0);
  });
});

describe('an unfinished recording', () => {
  it('is torn down on abort without waiting for a timer', async () => {
    const { controller, recording } = startRecording();
    await jest.advanceTimersByTimeAsync(1000);

    controller.abort();

    await expect(recording).rejects.toThrow('aborted');
    expectCompleteTeardown();
  });

  it('rejects and leaves no file when aborted while the recorder stops', async () => {
    const { controller, recording } = startRecording();
    jest.spyOn(expoAudio.AudioModule.AudioRecorder.prototype, 'stop').mockImplementation(() => {
      controller.abort();
      return Promise.resolve();
    });

    await expect(runTimersUntilSettled(recording)).rejects.toThrow('aborted');
    expectCompleteTeardown();
  });

  it('is torn down before the next operation starts', async () => {
    const { audio, controller, recording } = startRecording();
    await jest.advanceTimersByTimeAsync(1000);

    controller.abort();
    await Promise.all([
      audio.leaveRecordingMode().then(expectCompleteTeardown),
      expect(recording).rejects.toThrow('aborted'),
    ]);
  });

  it('stays in recording mode while the route is read', async () => {
    const { audio } = startRecording();
    await jest.advanceTimersByTimeAsync(1000);

    await audio.getRoute();

    expect(phone.isRecordingMode).toBe(true);
  });

  it.each([
    ['a call pauses the recorder', interruptRecording, 'stopped before'],
    ['the recorder reports an error', () => failRecording('Server died'), 'Server died'],
    [
      'a headset is plugged in',
      () => Object.assign(phone, { audioRoute: AUDIO_ROUTES.wiredHeadset }),
      'not the built-in microphone',
    ],
  ])('rejects and is torn down when %s', async (_title, injectFault, expectedMessage) => {
    const { recording } = startRecording();
    await jest.advanceTimersByTimeAsync(1000);

    injectFault();

    await expect(runTimersUntilSettled(recording)).rejects.toThrow(expectedMessage);
    expectCompleteTeardown();
  });

  it.each(['prepareToRecordAsync', 'stop'] as const)(
    'rejects and is torn down when %s hangs',
    async (methodName) => {
      jest
        .spyOn(expoAudio.AudioModule.AudioRecorder.prototype, methodName)
        .mockReturnValue(createPendingPromise());

      await expect(runTimersUntilSettled(startRecording().recording)).rejects.toThrow(
        'did not settle',
      );
      expectCompleteTeardown();
    },
  );

  describeOnIos('on iOS', () => {
    it('does not start on a headset that only recording mode reveals', async () => {
      phone.audioRoute = {
        outputTypes: ['Speaker'],
        inputTypes: ['MicrophoneBuiltIn', 'BluetoothHFP'],
      };
      const { levelsDb, recording } = startRecording();

      await expect(recording).rejects.toThrow('not the built-in microphone');
      expect(levelsDb).toEqual([]);
    });
  });
});
