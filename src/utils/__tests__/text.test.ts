import { limitEdit } from '../text';

const FAMILY = '👨‍👩‍👧‍👦';

it('counts a family emoji as one character', () => {
  expect(limitEdit('ab', `ab${FAMILY}`, 3)).toBe(`ab${FAMILY}`);
});

it('shortens pasted text at a character boundary', () => {
  expect(limitEdit('', FAMILY.repeat(5), 2)).toBe(FAMILY.repeat(2));
});

it('keeps the text after the cursor when an insertion is too long', () => {
  expect(limitEdit('abcd', 'abXYZcd', 5)).toBe('abXcd');
});

it('ignores typing in the middle of a full field', () => {
  expect(limitEdit('abcd', 'abXcd', 4)).toBe('abcd');
});
