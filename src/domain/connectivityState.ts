import * as v from 'valibot';

/** A field is `null` when the system withheld it or cannot tell. */
export const connectivityStateSchema = v.object({
  wifiConnected: v.boolean(),
  wifiName: v.nullable(v.string()),
  ipAddress: v.nullable(v.string()),
  cellularPresent: v.nullable(v.boolean()),
  /** True only while cellular is the default route. */
  cellularConnected: v.boolean(),
  /** As displayed, such as "5G". */
  cellularGeneration: v.nullable(v.string()),
  /** `not_requested`: iOS has not yet shown its Bluetooth permission prompt. */
  bluetoothState: v.picklist(['on', 'off', 'unauthorized', 'not_requested', 'unknown']),
  airplaneModeGuess: v.nullable(v.boolean()),
  /** `null` while connected on iOS, where checking would need a network request. */
  internetReachable: v.nullable(v.boolean()),
  vpnActive: v.nullable(v.boolean()),
});

export type ConnectivityState = v.InferOutput<typeof connectivityStateSchema>;
