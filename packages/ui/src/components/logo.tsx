import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/use-theme.ts';
import { LOGO } from '../tokens/index.ts';

export interface LogoProps {
  size?: number;
}

export function Logo({ size = LOGO.viewBoxSize }: LogoProps): ReactElement {
  const { colors } = useTheme();
  const { viewBoxSize } = LOGO;
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}
      >
        <Rect
          width={viewBoxSize}
          height={viewBoxSize}
          rx={LOGO.cornerRadius}
          fill={colors.logoBackground}
        />
        <Path d={LOGO.postPath} fill={colors.logoForeground} />
        <Path
          d={LOGO.gatePath}
          fill="none"
          stroke={colors.logoForeground}
          strokeWidth={LOGO.gateStrokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
