import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '#root [dir="auto"], #root span, [role="dialog"] [dir], input, textarea';
const SCALED_TEXT_RULE = `[data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

// react-native-web drops the two scaling props, so they are read from the React tree.
function findMaxFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier >= 1) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleText(fontScale) {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  elements.forEach((element) => element.removeAttribute('data-scaled-text'));
  if (fontScale === 1) return;
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, findMaxFontScale(element));
    const scaleLength = (length) => (length === 'normal' ? length : `calc(${length} * ${scale})`);
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
    element.setAttribute('data-scaled-text', '');
  }
}

/** Returns `setFontScale(scale)`, which emulates the phone's text size setting. */
export function createFontScaleEmulator() {
  let fontScale = 1;
  const observer = new MutationObserver(() => scaleText(fontScale));
  const style = document.createElement('style');
  style.textContent = SCALED_TEXT_RULE;
  document.head.append(style);
  // Subscribed before any component, so `useWindowDimensions` sees the emulated value.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });

  return function setFontScale(scale) {
    fontScale = scale;
    observer.disconnect();
    if (scale !== 1) observer.observe(document.body, { childList: true, subtree: true });
    window.visualViewport.dispatchEvent(new Event('resize'));
    scaleText(scale);
  };
}
