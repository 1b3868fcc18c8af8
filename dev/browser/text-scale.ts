import { Dimensions } from 'react-native';

const MAX_FONT_SIZE = 48;
const TEXT_SELECTOR = ':is([dir="auto"], input, textarea):not(aside *, [role="tablist"] *)';

let textScale = 1;

Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = textScale;
});

/**
 * Approximates the system text size, which react-native-web lacks, for the text now in the DOM.
 * `fontScale` follows at the next resize. MAX_FONT_SIZE applies, but a screen's own
 * maxFontSizeMultiplier does not reach the DOM, so a phone clips less than this does.
 */
export function setTextScale(scale: number): void {
  textScale = scale;
  for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    element.style.zoom = String(Math.min(scale, MAX_FONT_SIZE / fontSize));
  }
}
