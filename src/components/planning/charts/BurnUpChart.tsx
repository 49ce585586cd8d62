import {Circle, G, Line, Path} from 'react-native-svg';
import {daysBetween, shortDay, type Day} from '../../../domain/calendar';
import type {BurnUp, BurnUpPoint} from '../../../domain/planning/burnUp';
import {useColors, useIsWide} from '../../../theme';
import {figureText, progressText} from '../wording';
import {Chart, ChartLabel} from './Chart';
import {
  linearScale,
  pathThrough,
  stepsThrough,
  ticksUpTo,
  type Point,
} from './geometry';

const MARGIN = {top: 18, right: 5, bottom: 20};
const DIGIT_WIDTH = 7;
const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 16;
const MAX_SPOKEN_POINTS = 14;

interface BurnUpChartProps {
  burnUp: BurnUp;
  today: Day;
  /** Draws the even pace that would finish the scope on the last day. */
  showsPace?: boolean;
}

/** The days on which something changed, thinned out evenly from the latest back. */
function describe({burnUp: {points}, today}: BurnUpChartProps): string {
  const changes = points.filter((point, index) => {
    const before = points[index - 1];
    return !before || progressText(before) !== progressText(point);
  });
  const step = Math.ceil(changes.length / MAX_SPOKEN_POINTS);
  const days = changes
    .filter((_, index) => (changes.length - 1 - index) % step === 0)
    .map(point => `${shortDay(point.day, today)}: ${progressText(point)}.`);
  return ['Burn-up.', ...days].join(' ');
}

function Plot({
  burnUp: {firstDay, lastDay, points},
  today,
  showsPace,
  width,
  height,
}: BurnUpChartProps & {width: number; height: number}) {
  const colors = useColors();
  const latest = points.at(-1) ?? {day: firstDay, scope: 0, done: 0};
  const floor = height - MARGIN.bottom;
  const y = linearScale(latest.scope, floor, MARGIN.top);
  const ticks = ticksUpTo(latest.scope || 1);
  const left = figureText(ticks.at(-1) ?? 0).length * DIGIT_WIDTH + 8;
  const right = width - MARGIN.right;
  // Counted from the right, which is where a sprint of one day has its point.
  const x = linearScale(daysBetween(firstDay, lastDay), right, left);
  const xOf = ({day}: BurnUpPoint) => x(daysBetween(day, lastDay));
  const doneY = ({done}: BurnUpPoint) => y(done);
  const scopeY = ({scope}: BurnUpPoint) => y(scope);

  const tip = xOf(latest);
  const hasRoomLeft = tip - left > LABEL_WIDTH;
  const scopeText = `Scope ${figureText(latest.scope)}`;
  const aboveScope = scopeY(latest) - 6;
  // Without room under the scope's line, "Done" goes over it, to the left of "Scope".
  const fitsUnderScope = doneY(latest) - scopeY(latest) >= LABEL_HEIGHT + 4;
  const labelLimit = fitsUnderScope
    ? right
    : right - (scopeText.length + 1) * DIGIT_WIDTH;
  const tipLabel = hasRoomLeft
    ? ({x: Math.min(tip - 6, labelLimit), textAnchor: 'end'} as const)
    : {x: tip + 8};
  const doneLine = points.map((point): Point => [xOf(point), doneY(point)]);
  const scopeLine: Point[] = [
    [left, scopeY(points[0] ?? latest)],
    ...points.map((point): Point => [xOf(point), scopeY(point)]),
    [right, scopeY(latest)],
  ];

  return (
    <>
      {ticks.map(tick => (
        <G key={tick}>
          <Line
            x1={left}
            x2={right}
            y1={y(tick)}
            y2={y(tick)}
            stroke={colors.line}
          />
          <ChartLabel x={left - 6} y={y(tick) + 4} textAnchor="end">
            {figureText(tick)}
          </ChartLabel>
        </G>
      ))}
      {showsPace && (
        <Line
          x1={left}
          y1={floor}
          x2={right}
          y2={scopeY(latest)}
          stroke={colors['line-bold']}
          strokeDasharray="3 4"
        />
      )}
      <Path
        d={pathThrough([[left, floor], ...doneLine, [tip, floor]])}
        fill={colors.brand}
        fillOpacity={0.18}
      />
      <G fill="none" strokeLinejoin="round" strokeLinecap="round">
        <Path
          d={stepsThrough(scopeLine)}
          stroke={colors['ink-soft']}
          strokeWidth={1.5}
        />
        <Path
          d={pathThrough(doneLine)}
          stroke={colors.brand}
          strokeWidth={2.5}
        />
      </G>
      <Circle cx={tip} cy={doneY(latest)} r={4} fill={colors.brand} />
      <ChartLabel
        x={right}
        y={aboveScope}
        textAnchor="end"
        fill={colors['ink-soft']}>
        {scopeText}
      </ChartLabel>
      <ChartLabel
        {...tipLabel}
        y={fitsUnderScope ? doneY(latest) - 8 : aboveScope}
        fill={colors['brand-ink']}>
        {`Done ${figureText(latest.done)}`}
      </ChartLabel>
      <ChartLabel x={left} y={height - 4}>
        {shortDay(firstDay, today)}
      </ChartLabel>
      {hasRoomLeft && right - tip > LABEL_WIDTH && (
        <ChartLabel x={tip} y={height - 4} textAnchor="middle">
          Today
        </ChartLabel>
      )}
      <ChartLabel x={right} y={height - 4} textAnchor="end">
        {lastDay === today ? 'Today' : shortDay(lastDay, today)}
      </ChartLabel>
    </>
  );
}

export function BurnUpChart(props: BurnUpChartProps) {
  const height = useIsWide() ? 240 : 156;
  return (
    <Chart description={describe(props)} height={height}>
      {width => <Plot {...props} width={width} height={height} />}
    </Chart>
  );
}
