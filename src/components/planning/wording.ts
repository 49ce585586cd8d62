import {excessOf} from '../../domain/planning/capacity';
import {
  itemCountOf,
  type Measure,
  type Tally,
} from '../../domain/planning/figures';
import {weightText} from '../../domain/project/weight';
import {countOf} from '../../domain/text';

/** Shares and averages need no more than two decimals. */
export const figureText = (figure: number): string =>
  weightText(Math.round(figure * 100) / 100);

/** "31 of 52" */
export const progressText = ({done, scope}: Pick<Tally, 'done' | 'scope'>) =>
  `${figureText(done)} of ${figureText(scope)}`;

/** What follows `progressText`. */
export const unitText = ({weightField}: Measure): string =>
  weightField ? `done, by ${weightField.name}` : 'items done';

/** "9 items · Estimate 22 · 5 done", without the parts that would be zero. */
export function tallyText(tally: Tally, {weightField}: Measure): string {
  const {scope, done, unfinished} = tally;
  return [
    countOf(itemCountOf(tally), 'item'),
    weightField && scope > 0 && `${weightField.name} ${figureText(scope)}`,
    done > 0 && (unfinished.length > 0 ? `${figureText(done)} done` : 'done'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "2 without Estimate" */
export const unweightedText = ({unweighted}: Tally, {weightField}: Measure) =>
  weightField && unweighted.length > 0
    ? `${figureText(unweighted.length)} without ${weightField.name}`
    : undefined;

/** "16 of 13 · 3 over" */
export function loadText(load: number, capacity?: number): string {
  if (capacity === undefined) {
    return figureText(load);
  }
  const text = `${figureText(load)} of ${figureText(capacity)}`;
  const excess = excessOf(load, capacity);
  return excess > 0 ? `${text} · ${figureText(excess)} over` : text;
}
