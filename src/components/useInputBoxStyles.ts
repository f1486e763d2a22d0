import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';

/** The frame around an `Input`, or around a control that looks like one. */
export const useInputBoxStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.success,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.success,
  },
  invalid: { borderColor: colors.critical, outlineColor: colors.critical },
}));
