import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { radius, size } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';

type IconTileProps = { icon: LucideIcon; tone?: Tone };

export const IconTile = memo(({ icon, tone = 'accent' }: IconTileProps) => (
  <View style={[styles.tile, { backgroundColor: useColors().tints[tone] }]}>
    <Icon icon={icon} color={tone} size={22} />
  </View>
));

const styles = StyleSheet.create({
  tile: {
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
