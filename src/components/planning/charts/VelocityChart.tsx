import {View} from 'react-native';
import {G, Rect} from 'react-native-svg';
import type {Sprint} from '../../../domain/planning/sprints';
import {useColors, useIsWide} from '../../../theme';
import {PINNED_TEXT_SCALE, Pressable, Text} from '../../common';
import {figureText} from '../wording';
import {Chart, ChartLabel} from './Chart';
import {linearScale} from './geometry';

const LABEL_HEIGHT = 18;
const MAX_BAR_WIDTH = 64;
const MIN_BAR_HEIGHT = 2;

interface VelocityChartProps {
  sprints: Sprint[];
  onPress(sprint: Sprint): void;
}

/** A button covers each bar, and its label is the bar's text equivalent. */
export function VelocityChart({sprints, onPress}: VelocityChartProps) {
  const colors = useColors();
  const height = useIsWide() ? 140 : 96;
  const most = Math.max(...sprints.map(({done}) => done));
  const y = linearScale(most, height - MIN_BAR_HEIGHT, LABEL_HEIGHT);

  function bars(width: number) {
    const slotWidth = width / sprints.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.68);
    return sprints.map(({iteration: {id}, done}, index) => {
      const middle = (index + 0.5) * slotWidth;
      return (
        <G key={id}>
          <Rect
            x={middle - barWidth / 2}
            y={y(done)}
            width={barWidth}
            height={height - y(done)}
            rx={4}
            fill={colors.brand}
            fillOpacity={0.85}
          />
          <ChartLabel
            x={middle}
            y={y(done) - 5}
            textAnchor="middle"
            fill={colors['ink-soft']}>
            {figureText(done)}
          </ChartLabel>
        </G>
      );
    });
  }

  return (
    <View className="mx-2.5 mb-2 mt-3">
      <View className="absolute inset-x-0">
        <Chart height={height}>{bars}</Chart>
      </View>
      <View className="flex-row">
        {sprints.map(sprint => (
          <Pressable
            key={sprint.iteration.id}
            role="button"
            aria-label={`${sprint.iteration.title}: ${figureText(sprint.done)} done`}
            onPress={() => onPress(sprint)}
            className="flex-1 rounded-sm px-0.5 py-1 active:bg-brand/10">
            <View style={{height}} />
            <Text
              size="micro"
              tone="ink-faint"
              numberOfLines={2}
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}
              className="text-center">
              {sprint.iteration.title}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
