import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';

import type { LiveActionProps } from '../hardwareTest';
import { ColorSequence } from './ColorSequence';
import { CELL_INDEXES } from './gridGeometry';
import { getColorDefectVerdict, getGridMeasurements } from './screenVerdict';
import { TouchGrid } from './TouchGrid';
import { useFullScreen } from './useFullScreen';

export function ScreenAction(liveAction: LiveActionProps) {
  const { progress, onVerdict, onSkip } = liveAction;
  const [hasGridStarted, setHasGridStarted] = useState(
    () => progress.getMeasurements().evidence !== undefined,
  );
  useFullScreen();

  function handleColorsComplete() {
    progress.setMeasurements(getGridMeasurements(CELL_INDEXES));
    setHasGridStarted(true);
  }

  return (
    <>
      <StatusBar hidden />
      {hasGridStarted ? (
        <TouchGrid {...liveAction} />
      ) : (
        <ColorSequence
          onDefect={(colorIndex) => onVerdict(getColorDefectVerdict(colorIndex))}
          onComplete={handleColorsComplete}
          onSkip={onSkip}
        />
      )}
    </>
  );
}
