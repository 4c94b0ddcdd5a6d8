import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useTheme';
import { IconTile } from '../../shared/ui/IconTile';
import { OptionLabel } from '../../shared/ui/OptionLabel';

const notices = [
  { name: 'advice', icon: Stethoscope },
  { name: 'outcome', icon: Scale },
  { name: 'affiliation', icon: Unlink },
  { name: 'privacy', icon: Lock },
] as const;

export const DisclaimerNotices = () => {
  const alignItems = useIsLargeText() ? 'flex-start' : 'center';
  return notices.map(({ name, icon }) => (
    <View key={name} accessible style={[styles.notice, { alignItems }]}>
      <IconTile icon={icon} />
      <OptionLabel
        label={t(`settings.disclaimer.notices.${name}.title`)}
        description={t(`settings.disclaimer.notices.${name}.message`)}
      />
    </View>
  ));
};

const styles = StyleSheet.create({ notice: { flexDirection: 'row', gap: spacing.md } });
