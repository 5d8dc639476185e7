import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/**
 * True on the smallest phones and with large text, where side-by-side content should stack.
 * `minWidth` is the window width that the content needs at the default text size.
 */
export function useIsCompactLayout(minWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
