import * as v from 'valibot';

export const settingsSchema = v.object({ exportFormat: v.picklist(['pdf', 'text']) });

export type Settings = v.InferOutput<typeof settingsSchema>;
export type ExportFormat = Settings['exportFormat'];

export const DEFAULT_SETTINGS: Settings = { exportFormat: 'pdf' };
