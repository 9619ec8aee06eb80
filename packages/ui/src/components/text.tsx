import type { ReactElement } from 'react';
import {
  Text as NativeText,
  PixelRatio,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from '../theme/use-theme.ts';
import {
  TEXT_VARIANTS,
  type ColorName,
  type TextVariant,
  type Tone,
} from '../tokens/index.ts';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides `color` with the foreground colour of a tinted background. */
  tone?: Tone;
  isCentered?: boolean;
}

/** Cairo's ascent plus descent, as a multiple of the font size. */
const FONT_HEIGHT_RATIO = 1.874;

/**
 * When the line height is below the font's height, iOS removes the whole
 * difference from the ascent and clips capitals and accents. Android and the
 * web remove half from each side; this style gives iOS the same baseline.
 */
function getBaselineCorrection(
  variant: TextVariant,
  maxFontScale: number
): TextStyle {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  const offset = ((fontSize * FONT_HEIGHT_RATIO - lineHeight) * fontScale) / 2;
  return { paddingTop: offset, marginBottom: -offset };
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  tone,
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        styles.base,
        variantStyles[variant],
        Platform.OS === 'ios' &&
          getBaselineCorrection(
            variant,
            textProps.maxFontSizeMultiplier ?? Infinity
          ),
        isCentered && styles.centered,
        { color: tone ? tones[tone].foreground : colors[color] },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const styles = StyleSheet.create({
  // React Native mirrors `left` in a right-to-left layout. Without it, a name
  // in a right-to-left script aligns to the opposite edge from its row.
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%', textAlign: 'left' },
  centered: { textAlign: 'center' },
});
