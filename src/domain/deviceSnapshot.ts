import * as v from 'valibot';

import { timestampSchema } from './schemaPrimitives';

/** A field is `null` when the system withheld it. */
export const deviceSnapshotSchema = v.object({
  platform: v.picklist(['ios', 'android']),
  model: v.nullable(v.string()),
  /** Includes the system name, as in "iOS 26.2". */
  osVersion: v.nullable(v.string()),
  storageTotalBytes: v.nullable(v.number()),
  storageFreeBytes: v.nullable(v.number()),
  ramTotalBytes: v.nullable(v.number()),
  /** From 0 to 1. */
  batteryLevel: v.nullable(v.number()),
  batteryState: v.picklist(['unplugged', 'charging', 'full', 'not_charging', 'unknown']),
  lowPower: v.nullable(v.boolean()),
  screenWidthPx: v.number(),
  screenHeightPx: v.number(),
  takenAt: timestampSchema,
});

export type DeviceSnapshot = v.InferOutput<typeof deviceSnapshotSchema>;
export type PhonePlatform = DeviceSnapshot['platform'];
export type BatteryState = DeviceSnapshot['batteryState'];
