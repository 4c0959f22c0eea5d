/** Each call returns the function that undoes it. Failures are ignored: no verdict depends on them. */
export type DisplayService = {
  maximizeBrightness: () => () => void;
  keepAwake: () => () => void;
};
