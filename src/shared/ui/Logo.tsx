import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme/useTheme';
import { LOGO_PATH } from './logoPath';

type LogoProps = { size: number };

/** The CoverTrail mark, drawn in `onFill` for use on the brand gradient. */
export const Logo = ({ size }: LogoProps) => (
  <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
    <Path d={LOGO_PATH} fill={useColors().onFill} fillRule="evenodd" />
  </Svg>
);
