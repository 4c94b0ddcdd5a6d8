import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

type ScreenHeaderProps = { title: string; trailing?: ReactNode };

/** The navigation bar of a stack route. */
export const ScreenHeader = memo(({ title, trailing }: ScreenHeaderProps) => {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.actions.back')} onPress={navigation.goBack} />
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={1.4}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  trailing: { flexDirection: 'row', maxWidth: '45%', marginLeft: spacing.sm },
});
