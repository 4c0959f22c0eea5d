import * as v from 'valibot';

export const environment = v.parse(
  v.object({
    PATH: v.string(),
    CHROMIUM_PATH: v.optional(v.string()),
    CI: v.optional(v.string()),
    E2E_PORT: v.optional(v.string(), '8195'),
  }),
  process.env,
);
