import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Pill from 'lucide-react-native/icons/pill';
import { memo } from 'react';
import { View } from 'react-native';
import { t } from '../../shared/i18n/translate';
import type { TabRoutes } from '../../shared/navigation/routes';
import { contentColumn, radius, spacing } from '../../shared/theme/metrics';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { tabListProps } from '../../shared/ui/tabListProps';
import { Touchable } from '../../shared/ui/Touchable';

const tabsByRoute = {
  Home: { icon: House, label: t('common.tabs.home') },
  Prescriptions: { icon: Pill, label: t('common.tabs.prescriptions') },
  Costs: { icon: ChartColumn, label: t('common.tabs.costs') },
  Appeals: { icon: FileText, label: t('common.tabs.appeals') },
};

type TabButtonProps = {
  routeName: keyof TabRoutes;
  isSelected: boolean;
  onSelect: (routeName: keyof TabRoutes) => void;
};

const TabButton = memo(({ routeName, isSelected, onSelect }: TabButtonProps) => {
  const styles = useStyles();
  const { icon, label } = tabsByRoute[routeName];
  const color = isSelected ? 'accent' : 'neutral';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(routeName)}
      style={styles.tab}
    >
      <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
        <Icon icon={icon} color={color} size={22} />
      </View>
      <AppText variant="micro" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
});

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View {...tabListProps} style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeName={route.name as keyof TabRoutes}
            isSelected={index === state.index}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flexGrow: 1, minWidth: '22%', alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  iconFrame: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  selectedIconFrame: { backgroundColor: colors.tints.accent },
}));
