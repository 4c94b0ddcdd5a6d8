import { StyleSheet, View } from 'react-native';
import type { Appeal } from '../../features/appeals/appeal';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { AppealIdentity } from './AppealIdentity';

type AppealFormIntroProps = { appeal: Appeal; message?: string };

/** Names the appeal that a form changes, since a form can be opened from Deadlines too. */
export const AppealFormIntro = ({ appeal, message }: AppealFormIntroProps) => (
  <View style={styles.intro}>
    <AppealIdentity appeal={appeal} />
    {!!message && <AppText color="neutral">{message}</AppText>}
  </View>
);

const styles = StyleSheet.create({
  intro: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
