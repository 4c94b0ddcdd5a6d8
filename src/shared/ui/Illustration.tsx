import { useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '../theme/useTheme';
import { illustrationArtwork } from './illustrationArtwork';

export type IllustrationName = keyof typeof illustrationArtwork;

type IllustrationProps = { name: IllustrationName };

/** A subject on a disc, with the logo's trail passing behind it to the sun. */
export const Illustration = ({ name }: IllustrationProps) => {
  const colors = useColors();
  const gradientId = useId();
  const [startColor, endColor] = colors.gradients.progress;
  const brand = `url(#${gradientId})`;
  return (
    <Svg width={180} height={140} viewBox="0 0 180 140" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={startColor} />
          <Stop offset={1} stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Circle cx={92} cy={68} r={62} fill={colors.tints.accent} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M8 128C34 132 52 124 42 110C32 96 24 84 62 78S176 82 164 54C160 44 156 42 160 34"
          stroke={startColor}
          strokeWidth={3}
          strokeDasharray="1 8"
        />
        <Circle cx={165} cy={22} r={7} fill={brand} />
        {illustrationArtwork[name]({
          paper: colors.paper,
          line: colors.chartBar,
          brand,
          onBrand: colors.onFill,
        })}
      </G>
    </Svg>
  );
};
