import * as v from 'valibot';

export const uuidSchema = v.pipe(v.string(), v.uuid());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
