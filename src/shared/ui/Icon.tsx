import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { size as sizes } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import type { TextColor } from './AppText';

type IconProps = { icon: LucideIcon; color?: TextColor; size?: number };

export const Icon = memo(({ icon: Glyph, color = 'neutral', size = sizes.icon }: IconProps) => (
  <Glyph color={useColors()[color]} size={size} style={{ flexShrink: 0 }} aria-hidden />
));
