import { useEffect, useEffectEvent, useState } from 'react';

type Options<Step, Reading> = {
  reading: Reading;
  initialStep: Step;
  getNextStep: (step: Step, reading: Reading, previousReading: Reading) => Step;
  onDone: () => void;
};

/** Advances a step on each new `reading`, and calls `onDone` once when it reaches `done`. */
export function useLiveStep<Step extends string, Reading>({
  reading,
  initialStep,
  getNextStep,
  onDone,
}: Options<Step, Reading>): Step {
  const [state, setState] = useState({ step: initialStep, reading });
  if (reading !== state.reading) {
    setState({ step: getNextStep(state.step, reading, state.reading), reading });
  }

  const isDone = state.step === 'done';
  const handleDone = useEffectEvent(onDone);
  useEffect(() => {
    if (isDone) handleDone();
  }, [isDone]);

  return state.step;
}
