import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale. */
const MIN_SCALED_WIDTH = 180;

/** True when a ten-letter word would break beside a row's leading element, so rows omit it. */
export function useHasNarrowRows(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
