import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZES, type ColorName } from '../tokens/index.ts';
import { Icon, type IconComponent } from './icon.tsx';
import { Touchable } from './touchable.tsx';

export interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'textPrimary',
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} aria-label={label} style={styles.button}>
      <Icon icon={icon} color={color} size={SIZES.iconLarge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
