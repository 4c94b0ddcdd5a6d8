import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { t } from '../../shared/i18n/translate';
import { radius, spacing } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import type { Action } from '../../shared/ui/action';
import { AppText } from '../../shared/ui/AppText';
import { EqualRow } from '../../shared/ui/EqualRow';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';
import { useIsRowCramped } from '../../shared/ui/useIsRowCramped';

export type RowAction = Action & { icon: LucideIcon };

type RowActionsProps = {
  /** Tells the buttons of one row from those of the next for screen readers. */
  rowTitle: string;
  actions: RowAction[];
};

export const RowActions = ({ rowTitle, actions }: RowActionsProps) => {
  const styles = useStyles();
  const isCramped = useIsRowCramped();
  return (
    <View style={styles.container}>
      <EqualRow>
        {actions.map(({ label, icon, onPress }) => (
          <Touchable
            key={label}
            aria-label={t('deadlines.actions.forItem', { action: label, title: rowTitle })}
            onPress={() => onPress()}
            style={styles.button}
          >
            {!isCramped && <Icon icon={icon} color="accent" size={18} />}
            <AppText variant="link" color="accent" style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </EqualRow>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  label: { flexShrink: 1 },
}));
