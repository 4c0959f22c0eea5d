import { useState } from 'react';

import type { ChecklistAnswer } from '../../domain/checklist';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Halo } from '../../ui/Halo';
import { Headline } from '../../ui/Headline';
import { Page } from '../../ui/Page';
import { TextButton } from '../../ui/TextButton';
import { StepPage } from '../hardwareTests/common/StepPage';
import { AnswerBar } from './AnswerBar';
import { ChargingCheck } from './ChargingCheck';
import { formatItemDetail, type ItemDescription } from './checklistWording';
import { MultiTouchPad } from './MultiTouchPad';
import { VolumeCheck } from './VolumeCheck';

type Props = {
  description: ItemDescription;
  onAnswer: (answer: ChecklistAnswer | null) => void;
  onNext: () => void;
};

export function LiveCheckStep({ description, onAnswer, onNext }: Props) {
  const { system, vibration } = useServices();
  const { item, answer, pill } = description;
  // An answered check does not listen, so a measurement cannot replace a reported problem unasked.
  const [isListening, setIsListening] = useState(answer === undefined);

  function handleMeasured() {
    onAnswer({ source: 'measured', status: 'fine' });
    setIsListening(false);
    vibration.playFeedback('success');
    system.announce(`${item.title}: fine`);
  }

  function handleTesterAnswer(testerAnswer: ChecklistAnswer | null) {
    onAnswer(testerAnswer);
    onNext();
  }

  if (!isListening) {
    return (
      <StepPage
        actions={
          <>
            <Button label="Next" onPress={onNext} />
            <TextButton label="Check again" onPress={() => setIsListening(true)} />
          </>
        }
      >
        <Halo icon={pill.icon} tone={pill.tone} />
        <Headline title={pill.label} body={formatItemDetail(description)} />
      </StepPage>
    );
  }

  return (
    <Page
      isCentered
      footer={
        <>
          {item.id === 'multiTouch' && <MultiTouchPad onMeasured={handleMeasured} />}
          <AnswerBar onAnswer={handleTesterAnswer} />
        </>
      }
    >
      {item.id === 'charging' && <ChargingCheck onMeasured={handleMeasured} />}
      {item.id === 'volumeButtons' && <VolumeCheck onMeasured={handleMeasured} />}
      {item.id === 'multiTouch' && (
        <Headline title="Use two fingers" body="Touch the pad with both, then let go." />
      )}
    </Page>
  );
}
