import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { useIsShortWindow } from '../../shared/theme/useIsShortWindow';
import { EmptyState } from '../../shared/ui/EmptyState';
import { TextButton } from '../../shared/ui/TextButton';

export const HomeEmptyState = () => {
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.container}>
      <EmptyState
        illustration={isShortWindow ? undefined : 'prescriptions'}
        title={t('home.empty.title')}
        message={t('home.empty.message')}
        actions={[
          {
            label: t('home.empty.addPrescription'),
            onPress: () => navigation.navigate('PrescriptionEditor'),
          },
          { label: t('home.empty.startAppeal'), onPress: () => navigation.navigate('Wizard') },
        ]}
      />
      <View style={styles.restore}>
        <TextButton
          isCentered
          label={t('home.empty.restore')}
          onPress={() => navigation.navigate('Backup')}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { marginVertical: 'auto' },
  restore: { alignItems: 'center', marginTop: -spacing.lg, paddingHorizontal: spacing.xxl },
});
