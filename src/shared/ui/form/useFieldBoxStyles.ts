import { radius, size } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';

/** The pill that text fields and select fields share. */
export const useFieldBoxStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
