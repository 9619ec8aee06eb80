import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS, SIZES } from '../tokens/index.ts';

/** The outline that every form control shares. */
export const useInputStyles = createThemedStyles(({ colors }) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.control,
    borderWidth: 1,
    borderColor: colors.borderInput,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.textPrimary,
    boxShadow: `0 0 0 1px ${colors.textPrimary}`,
  },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
}));
