import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

/** `brand` is a reference to the gradient that `Illustration` defines. */
type Palette = { paper: string; line: string; brand: string; onBrand: string };

/** The subject of each illustration, on a 180 by 140 grid. */
export const illustrationArtwork = {
  prescriptions: ({ paper, line, brand, onBrand }) => (
    <G transform="rotate(-38 92 68)">
      <Path d="M26 64H42" stroke={line} strokeWidth={2.5} />
      <Rect x={39} y={57} width={16} height={14} rx={4} fill={line} />
      <Rect x={138} y={56} width={14} height={16} rx={4} fill={line} />
      <Rect x={50} y={49} width={94} height={30} rx={7} fill={paper} />
      <Path d="M108 49H137A7 7 0 0 1 144 56V72A7 7 0 0 1 137 79H108Z" fill={brand} />
      <Rect x={58} y={57} width={38} height={14} rx={7} fill={line} />
      <Path d="M68 61V67M77 61V67M86 61V67" stroke={paper} strokeWidth={2} />
      <Path d="M120 58V70M130 58V70" stroke={onBrand} strokeWidth={3} />
    </G>
  ),
  payments: ({ paper, line, brand, onBrand }) => (
    <G>
      <Path
        d="M68 24H112A10 10 0 0 1 122 34V104L111 98L101 104L90 98L79 104L69 98L58 104V34A10 10 0 0 1 68 24Z"
        fill={paper}
      />
      <Path d="M72 42H108M72 56H98M72 70H92" stroke={line} strokeWidth={5} />
      <Circle cx={120} cy={86} r={20} fill={brand} />
      <Path d="M112 93V87M120 93V79M128 93V83" stroke={onBrand} strokeWidth={4} />
    </G>
  ),
  appeals: ({ paper, line, brand, onBrand }) => (
    <G>
      <Rect x={62} y={22} width={60} height={70} rx={10} fill={paper} />
      <Path d="M75 38H109M75 50H101" stroke={line} strokeWidth={5} />
      <Path d="M52 60L92 82L132 60V94A12 12 0 0 1 120 106H64A12 12 0 0 1 52 94Z" fill={brand} />
      <Path d="M64 95H78" stroke={onBrand} strokeWidth={3} />
    </G>
  ),
  deadlines: ({ paper, line, brand }) => (
    <G>
      <Rect x={54} y={30} width={76} height={74} rx={14} fill={paper} />
      <Path d="M68 30H116A14 14 0 0 1 130 44V52H54V44A14 14 0 0 1 68 30Z" fill={brand} />
      <Path d="M74 24V36M110 24V36" stroke={line} strokeWidth={6} />
      <Path d="M79 78L88 87L106 68" stroke={brand} strokeWidth={6} />
    </G>
  ),
  plans: ({ paper, line, brand, onBrand }) => (
    <G transform="rotate(-7 92 66)">
      <Rect x={44} y={35} width={96} height={62} rx={13} fill={paper} />
      <Rect x={55} y={46} width={26} height={26} rx={9} fill={brand} />
      <Path d="M68 53V65M62 59H74" stroke={onBrand} strokeWidth={3.5} />
      <Path d="M92 53H127M92 65H115M58 84H104" stroke={line} strokeWidth={5} />
    </G>
  ),
  problem: ({ paper, line, brand, onBrand }) => (
    <G>
      <Path d="M92 80V112" stroke={line} strokeWidth={7} />
      <G transform="rotate(45 92 56)">
        <Rect x={63} y={27} width={58} height={58} rx={15} fill={paper} />
        <Rect x={69} y={33} width={46} height={46} rx={10} fill={brand} />
      </G>
      <Path d="M92 43V58" stroke={onBrand} strokeWidth={5} />
      <Circle cx={92} cy={68} r={3} fill={onBrand} />
    </G>
  ),
} satisfies Record<string, (palette: Palette) => ReactElement>;
