import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../theme/useTheme';

type LogoProps = { size: number };

/** The CoverTrail mark, drawn in `onFill` for use on the brand gradient. */
export const Logo = ({ size }: LogoProps) => {
  const { onFill } = useColors();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 48 48"
      fill="none"
      stroke={onFill}
      strokeWidth={3.4}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <Path d="M24 44C13 40 7 33 7 23V11Q17 10 24 4Q31 10 41 11V23Q41 34 32 40" />
      <Path d="M24 44C30 36 17 34 18 28C19 24 25 25 26 22" />
      <Circle cx={27} cy={16} r={1.4} />
    </Svg>
  );
};
