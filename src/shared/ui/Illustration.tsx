import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../theme/useTheme';

export type IllustrationName =
  'prescriptions' | 'payments' | 'appeals' | 'deadlines' | 'plans' | 'problem';

type IllustrationProps = { name: IllustrationName };

export const Illustration = ({ name }: IllustrationProps) => (
  <Svg testID={name} width={120} height={120} aria-hidden>
    <Circle cx={60} cy={60} r={60} fill={useColors().tints.accent} />
  </Svg>
);
