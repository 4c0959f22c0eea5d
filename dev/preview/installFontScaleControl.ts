import { Dimensions } from 'react-native';

declare global {
  interface Window {
    /** Called by Playwright to capture layouts that depend on the system text size. */
    setFontScale?: (fontScale: number) => void;
  }
}

/** A browser always reports a `fontScale` of 1. Call this before the app subscribes to it. */
export function installFontScaleControl(): void {
  let currentScale = 1;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentScale;
  });
  window.setFontScale = (fontScale) => {
    currentScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
