import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const endpointsByDirection = {
  right: { x1: 0, y1: 0, x2: 1, y2: 0 },
  down: { x1: 0, y1: 0, x2: 0, y2: 1 },
  downRight: { x1: 0, y1: 0, x2: 1, y2: 1 },
  upRight: { x1: 0, y1: 1, x2: 1, y2: 0 },
};

type GradientFillProps = { stops: string[]; direction?: keyof typeof endpointsByDirection };

/** Fills its parent with evenly spaced `stops`. The parent clips it with `overflow: 'hidden'`. */
export const GradientFill = memo(({ stops, direction = 'right' }: GradientFillProps) => {
  const gradientId = useId();
  return (
    <View style={styles.fill} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} {...endpointsByDirection[direction]}>
            {stops.map((color, index) => (
              <Stop key={index} offset={index / (stops.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
