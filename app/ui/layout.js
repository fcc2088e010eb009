import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const RAIL_FROM = 700;
const TWO_COLUMNS_FROM = 760;

/** The text size setting as a factor, 0.5 to 2. */
export const TextScale = createContext(1);
export const useTextScale = () => useContext(TextScale);

/**
 * - `rail`: the tabs stand at the side;
 * - `wide`: two columns fit at this text size;
 * - `cramped`: things that share a line should stack.
 */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const scale = useTextScale() * fontScale;
  return {
    width,
    rail: width >= RAIL_FROM,
    wide: width >= TWO_COLUMNS_FROM * Math.max(1, scale * 0.75),
    cramped: width / scale < 270,
  };
}
