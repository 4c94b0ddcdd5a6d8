import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { size } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { AppText } from './AppText';

// Silhouettes on a 48-point grid: leaf, circle, rounded square, hexagon, diamond.
const SHAPE_PATHS = [
  'M20 0H28A20 20 0 0 1 48 20V42A6 6 0 0 1 42 48H20A20 20 0 0 1 0 28V20A20 20 0 0 1 20 0Z',
  'M24 0A24 24 0 1 1 24 48A24 24 0 1 1 24 0Z',
  'M16 0H32A16 16 0 0 1 48 16V32A16 16 0 0 1 32 48H16A16 16 0 0 1 0 32V16A16 16 0 0 1 16 0Z',
  'M19 1.4Q24 -1.4 29 1.4L41.5 8.6Q46.5 11.5 46.5 17V31Q46.5 36.5 41.5 39.4L29 46.6Q24 49.4 19 46.6L6.5 39.4Q1.5 36.5 1.5 31V17Q1.5 11.5 6.5 8.6Z',
  'M14 5Q24 -5 34 5L43 14Q53 24 43 34L34 43Q24 53 14 43L5 34Q-5 24 5 14Z',
];

// The multiplier and seed give the five best-known brands five different hues.
const hashName = (name: string): number =>
  [...name.toLowerCase()].reduce(
    (hash, character) => (hash * 159 + character.charCodeAt(0)) % 9973,
    190,
  );

type DrugTileProps = { drugName: string };

/** Initials on a silhouette. The shape and hue derive from `drugName`, so they match everywhere. */
export const DrugTile = memo(({ drugName }: DrugTileProps) => {
  const { drugTiles } = useColors();
  const gradientId = useId();
  const hash = hashName(drugName);
  const hue = drugTiles[hash % drugTiles.length];
  const [firstCharacter = '', secondCharacter = ''] = drugName;
  return (
    <View style={styles.tile} aria-hidden>
      <Svg width={size.tile} height={size.tile} viewBox="0 0 48 48" style={styles.shape}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={hue?.fill} stopOpacity={0.07} />
            <Stop offset={1} stopColor={hue?.fill} stopOpacity={0.36} />
          </LinearGradient>
        </Defs>
        <Path d={SHAPE_PATHS[hash % SHAPE_PATHS.length]} fill={`url(#${gradientId})`} />
      </Svg>
      <AppText variant="button" maxFontSizeMultiplier={1.2} style={{ color: hue?.text }}>
        {firstCharacter.toUpperCase() + secondCharacter.toLowerCase()}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { width: size.tile, height: size.tile, alignItems: 'center', justifyContent: 'center' },
  shape: { position: 'absolute' },
});
