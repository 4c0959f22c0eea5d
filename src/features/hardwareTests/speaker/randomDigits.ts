import { DIGITS, type Digit } from '../../../services/audioService';

export const DIGIT_COUNT = 3;

export function createRandomDigits(): Digit[] {
  return Array.from(
    { length: DIGIT_COUNT },
    () => DIGITS[Math.floor(Math.random() * DIGITS.length)] ?? '0',
  );
}
