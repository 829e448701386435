import { textVariants } from '../../src/lib/tokens';

/** react-native-web gives the element of every outermost Text the attribute `dir="auto"`. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, select';

const SCALED_TEXT_RULE = `[data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

interface TextMetrics {
  element: HTMLElement;
  fontFamily: string;
  fontSize: number;
  /** NaN when the computed line height is `normal`. */
  lineHeight: number;
}

function measureText(element: HTMLElement): TextMetrics {
  const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
  return {
    element,
    fontFamily,
    fontSize: parseFloat(fontSize),
    lineHeight: parseFloat(lineHeight),
  };
}

/** `maxFontSizeMultiplier` does not reach the DOM, so it is looked up by `fontSize`. */
function getMaxFontScale(fontSize: number): number {
  const variant = Object.values(textVariants).find((candidate) => candidate.fontSize === fontSize);
  return variant?.maxFontScale ?? Infinity;
}

function scaleText({ element, fontSize, lineHeight }: TextMetrics, fontScale: number): void {
  const scale = Math.min(fontScale, getMaxFontScale(fontSize));
  element.dataset.scaledText = '';
  element.style.setProperty('--scaled-font-size', `${fontSize * scale}px`);
  element.style.setProperty(
    '--scaled-line-height',
    Number.isNaN(lineHeight) ? 'normal' : `${lineHeight * scale}px`,
  );
}

/** Scales all present and future text by `fontScale`, as the system text size does on a phone. */
export function installTextScaling(fontScale: number): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(SCALED_TEXT_RULE);
  document.adoptedStyleSheets.push(styleSheet);

  function scaleAllText(): void {
    styleSheet.disabled = true;
    const unscaledMetrics = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
      .map(measureText)
      .filter(({ fontFamily }) => !/ionicons/i.test(fontFamily));
    unscaledMetrics.forEach((metrics) => scaleText(metrics, fontScale));
    styleSheet.disabled = false;
  }

  new MutationObserver(scaleAllText).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
