import digit0 from '../../../assets/audio/digit_0.m4a';
import digit1 from '../../../assets/audio/digit_1.m4a';
import digit2 from '../../../assets/audio/digit_2.m4a';
import digit3 from '../../../assets/audio/digit_3.m4a';
import digit4 from '../../../assets/audio/digit_4.m4a';
import digit5 from '../../../assets/audio/digit_5.m4a';
import digit6 from '../../../assets/audio/digit_6.m4a';
import digit7 from '../../../assets/audio/digit_7.m4a';
import digit8 from '../../../assets/audio/digit_8.m4a';
import digit9 from '../../../assets/audio/digit_9.m4a';
import tone from '../../../assets/audio/tone.m4a';
import type { AudioClip } from '../../services/audioService';

export const CLIP_SOURCES: Record<AudioClip, number> = {
  tone,
  '0': digit0,
  '1': digit1,
  '2': digit2,
  '3': digit3,
  '4': digit4,
  '5': digit5,
  '6': digit6,
  '7': digit7,
  '8': digit8,
  '9': digit9,
};
