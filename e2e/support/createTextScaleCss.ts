type Fiber = {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

/**
 * Runs in the page. Returns CSS that imitates the system text size, which a browser lacks. Each
 * text's limit is read from its React props, because react-native-web does not render them.
 */
export function createTextScaleCss(fontScale: number): string {
  function getMaxScale(element: Element): number {
    const [, hostFiber] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    for (let fiber = hostFiber as Fiber | null; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    // Only the native stack's header has neither prop, and a phone does not scale it.
    return 1;
  }

  if (fontScale === 1) return '';
  const elements = document.querySelectorAll<HTMLElement>(
    '[dir=auto], [dir=auto] span, input, textarea',
  );
  return [...elements]
    .map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = Math.min(fontScale, getMaxScale(element));
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: ${parseFloat(fontSize) * scale}px !important;
        line-height: ${parseFloat(lineHeight) * scale}px !important }`;
    })
    .join('\n');
}
