import type { ElementType } from 'react';
import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

const SCALED_ATTRIBUTE = 'data-font-scaled';

interface Fiber {
  type: ElementType | null;
  memoizedProps: TextProps;
  return: Fiber | null;
}

/** React Native Web drops the font scaling props, so they are read from the element's fiber. */
function findTextProps(element: Element): TextProps | undefined {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) return fiber.memoizedProps;
    fiber = fiber.return;
  }
  return undefined;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const textProps = findTextProps(element);
  if (!textProps || textProps.allowFontScaling === false) return;
  const scale = Math.min(fontScale, textProps.maxFontSizeMultiplier ?? fontScale);

  element.removeAttribute(SCALED_ATTRIBUTE);
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.setProperty('--scaled-font-size', `calc(${fontSize} * ${scale})`);
  element.style.setProperty('--scaled-line-height', `calc(${lineHeight} * ${scale})`);
  element.setAttribute(SCALED_ATTRIBUTE, '');
}

/** Simulates the system's font size: text grows up to its `maxFontSizeMultiplier`, and boxes do not. */
export function installFontScaling(fontScale: number): void {
  if (fontScale === 1) return;

  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  // React Native Web gives `dir` to each text field and outermost text. Nested text inherits.
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir]'))
      scaleText(element, fontScale);
  }).observe(document.body, { childList: true, subtree: true });
}
