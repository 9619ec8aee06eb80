import { useWindowDimensions } from 'react-native';

export interface WrappingStyle {
  flexBasis: number;
  flexGrow: 1;
  flexShrink: 1;
}

/**
 * Styles the text of a wrapping row. Its siblings move to the next line only
 * if they would leave it less than `minWidth`, scaled by the text size.
 */
export function useWrappingStyle(minWidth: number): WrappingStyle {
  const { fontScale } = useWindowDimensions();
  return { flexBasis: minWidth * fontScale, flexGrow: 1, flexShrink: 1 };
}
