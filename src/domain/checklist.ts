import * as v from 'valibot';

const LIVE_CHECK_IDS = ['charging', 'multiTouch', 'volumeButtons'] as const;

/** `accountLock` is last, because checking it erases the phone. */
export const LOOKUP_IDS = [
  'batteryCapacity',
  'partsHistory',
  'carrierLock',
  'deviceManagement',
  'biometrics',
  'earpiece',
  'sideButtons',
  'bodyDamage',
  'imei',
  'accountLock',
] as const;

export type LiveCheckId = (typeof LIVE_CHECK_IDS)[number];
export type LookupId = (typeof LOOKUP_IDS)[number];
export type ChecklistItemId = LiveCheckId | LookupId;

const capacityPercentSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(100));

// There is no measured problem: a change that the app did not see proves no fault.
const answerSchema = v.variant('source', [
  v.object({ source: v.literal('measured'), status: v.literal('fine') }),
  v.object({ source: v.literal('tester'), status: v.picklist(['fine', 'problem']) }),
]);

export const checklistSchema = v.object({
  /** An item without an entry was not checked. */
  answers: v.record(v.picklist([...LIVE_CHECK_IDS, ...LOOKUP_IDS]), answerSchema),
  batteryCapacityPercent: v.optional(capacityPercentSchema),
});

export type Checklist = v.InferOutput<typeof checklistSchema>;
export type ChecklistAnswer = v.InferOutput<typeof answerSchema>;

/** An untouched checklist is `undefined`, also after its last entry was cleared. */
function omitIfEmpty(checklist: Checklist): Checklist | undefined {
  const isEmpty =
    Object.keys(checklist.answers).length === 0 && checklist.batteryCapacityPercent === undefined;
  return isEmpty ? undefined : checklist;
}

/** A `null` answer resets the item to not checked. */
export function setAnswer(
  checklist: Checklist | undefined,
  itemId: ChecklistItemId,
  answer: ChecklistAnswer | null,
): Checklist | undefined {
  const otherEntries = Object.entries(checklist?.answers ?? {}).filter(([id]) => id !== itemId);
  const answers = { ...Object.fromEntries(otherEntries), ...(answer && { [itemId]: answer }) };
  return omitIfEmpty({ ...checklist, answers });
}

export function setBatteryCapacity(
  checklist: Checklist | undefined,
  batteryCapacityPercent: number | undefined,
): Checklist | undefined {
  return omitIfEmpty({ answers: {}, ...checklist, batteryCapacityPercent });
}

export function countAnswers(
  checklist: Checklist | undefined,
  status: ChecklistAnswer['status'],
): number {
  return Object.values(checklist?.answers ?? {}).filter((answer) => answer.status === status)
    .length;
}

type ParsedCapacity = { isValid: true; percent: number | undefined } | { isValid: false };

// The number pad of an Arabic or Persian keyboard types these. Each range starts at a multiple of 16.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Accepts a whole number with an optional percent sign. Blank text is valid and has no value. */
export function parseBatteryCapacity(text: string): ParsedCapacity {
  // NFKC maps full-width digits, spaces and percent signs to ASCII.
  const normalizedText = text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
  if (normalizedText === '') return { isValid: true, percent: undefined };
  const percent = Number(/^(\d+)\s*[%\u066A]?$/.exec(normalizedText)?.[1]);
  return v.is(capacityPercentSchema, percent) ? { isValid: true, percent } : { isValid: false };
}
