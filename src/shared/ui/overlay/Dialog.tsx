import { ScrollView, View } from 'react-native';
import { t } from '../../i18n/translate';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EqualRow } from '../EqualRow';
import { Overlay } from './Overlay';
import { useTitleFocus } from './useTitleFocus';

export type DialogOptions = {
  title: string;
  message: string;
  /** Omit for a notice that only has the cancel button. */
  confirmLabel?: string;
  cancelLabel?: string;
  /** A third, gentler choice, such as ending a prescription instead of deleting it. */
  alternativeLabel?: string;
  isDestructive?: boolean;
};

export type DialogResult = 'confirm' | 'alternative' | 'cancel';

type DialogProps = DialogOptions & { onResult: (result: DialogResult) => void };

export const Dialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.actions.cancel'),
  alternativeLabel,
  isDestructive,
  onResult,
}: DialogProps) => {
  const styles = useStyles();
  const titleRef = useTitleFocus();
  return (
    <Overlay
      label={title}
      position="center"
      onClose={() => onResult('cancel')}
      panelStyle={styles.panel}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText ref={titleRef} role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="neutral" isCentered>
          {message}
        </AppText>
        <View style={styles.buttons}>
          {!!alternativeLabel && (
            <Button
              label={alternativeLabel}
              variant="tinted"
              onPress={() => onResult('alternative')}
            />
          )}
          <EqualRow>
            <Button label={cancelLabel} variant="secondary" onPress={() => onResult('cancel')} />
            {!!confirmLabel && (
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={() => onResult('confirm')}
              />
            )}
          </EqualRow>
        </View>
      </ScrollView>
    </Overlay>
  );
};

const useStyles = createThemedStyles(colors => ({
  panel: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xxl },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));
