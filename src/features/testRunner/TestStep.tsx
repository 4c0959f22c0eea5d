import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStatusByTestId } from '../../domain/report';
import type { Run } from '../../domain/run';
import type { TestId } from '../../domain/testDefinitions';
import { MAX_RESULT_NOTE_LENGTH } from '../../domain/testResult';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { TextEditorSheet } from '../../ui/TextEditorSheet';
import { HARDWARE_TESTS } from '../hardwareTests/registry';
import { ErrorStep } from './ErrorStep';
import { InstructionStep } from './InstructionStep';
import { PausedStep } from './PausedStep';
import { ResultStep } from './ResultStep';
import { RunnerHeader } from './RunnerHeader';
import { useTestStep } from './useTestStep';

type Props = { run: Run; testId: TestId; onAdvance: () => void; onExit: () => void };

export function TestStep({ run, testId, onAdvance, onExit }: Props) {
  const { LiveAction, isFullScreen, errorHint } = HARDWARE_TESTS[testId];
  const step = useTestStep(testId, onAdvance);
  const { phase } = step;
  const [openSheet, setOpenSheet] = useState<'note' | 'exit' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const isLastTest = testId === run.plannedTestIds.at(-1);
  const isHeaderHidden = isFullScreen === true && phase.name === 'live';
  const hasResults = run.results.length > 0 || step.hasPartialVerdict();

  function handleClose() {
    const isUnstarted = phase.name === 'instruction' && !hasResults;
    const isFinished = phase.name === 'result' && isLastTest;
    // A countdown must not run out behind the confirmation.
    step.pauseTest();
    if (isUnstarted || isFinished) onExit();
    else setOpenSheet('exit');
  }

  function handleExitConfirmed() {
    // A retry that is stopped halfway must not replace the failure that it repeats.
    if (getStatusByTestId(run.results)[testId] !== 'failed') step.savePartialVerdict();
    onExit();
  }

  // Without a header, going back leads to the paused step, which has Skip and Close.
  const handleBack = isHeaderHidden ? step.pauseTest : handleClose;
  usePreventRemove(true, handleBack);

  return (
    <View collapsable={false} style={styles.screen} onAccessibilityEscape={handleBack}>
      {!isHeaderHidden && (
        <RunnerHeader
          run={run}
          testId={testId}
          isShowingResult={phase.name === 'result'}
          onClose={handleClose}
        />
      )}
      {phase.name === 'instruction' && <InstructionStep testId={testId} step={step} />}
      {phase.name === 'live' && (
        <LiveAction
          progress={step.attempt}
          routeWarning={step.routeWarning}
          hasNote={step.note.trim() !== ''}
          onVerdict={step.reportVerdict}
          onError={step.reportError}
          onSkip={step.skipLiveAction}
          onPause={step.pauseTest}
          onEditNote={() => setOpenSheet('note')}
        />
      )}
      {phase.name === 'paused' && <PausedStep step={step} />}
      {phase.name === 'error' && <ErrorStep step={step} hint={errorHint} />}
      {phase.name === 'result' && (
        <ResultStep
          testId={testId}
          verdict={phase.verdict}
          step={step}
          continueLabel={isLastTest ? 'Finish and see report' : 'Next test'}
          isHeld={openSheet === 'exit'}
          onContinue={onAdvance}
        />
      )}

      {openSheet === 'note' && (
        <TextEditorSheet
          isMultiline
          title="Note"
          placeholder="What did you notice?"
          value={step.note}
          maxLength={MAX_RESULT_NOTE_LENGTH}
          onChange={step.setNote}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'exit' && (
        <ConfirmationSheet
          title="Stop testing?"
          body={
            hasResults
              ? 'Your results so far are saved. The remaining tests are marked as skipped.'
              : 'No test has finished, so no report is saved.'
          }
          confirmLabel="Stop"
          cancelLabel="Keep testing"
          onConfirm={handleExitConfirmed}
          onCancel={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
