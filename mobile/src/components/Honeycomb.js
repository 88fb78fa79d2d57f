import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../theme';
import { hexagonPath } from './hexagonPath';

const RADIUS = 20;
const CELL_WIDTH = RADIUS * Math.sqrt(3);
const COLUMNS = 6;
const ROWS = 5;
const WIDTH = CELL_WIDTH * (COLUMNS - 1);
const HEIGHT = RADIUS * 1.5 * (ROWS - 1);

const CELLS = Array.from({ length: COLUMNS * ROWS }, (_, cell) => {
  const row = Math.floor(cell / COLUMNS);
  return hexagonPath(((cell % COLUMNS) + (row % 2) / 2) * CELL_WIDTH, row * RADIUS * 1.5, RADIUS);
}).join('');

/** A faint honeycomb that fades in from the left. Its parent is a colored surface that clips it. */
export function Honeycomb({ opacity = 0.22 }) {
  const { colors } = useTheme();
  const fade = useId();
  return (
    <View aria-hidden style={styles.cover}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMaxYMin meet">
        <Defs>
          <LinearGradient id={fade} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0.15" stopColor={colors.onTeam} stopOpacity={0} />
            <Stop offset="0.8" stopColor={colors.onTeam} stopOpacity={opacity} />
          </LinearGradient>
        </Defs>
        <Path d={CELLS} fill="none" stroke={`url(#${fade})`} strokeWidth={1.3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
