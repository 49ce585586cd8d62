import type {Measure, Tally} from '../../domain/planning/figures';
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

/** "3 items · Estimate 8" */
export const amountText = (count: number, weight: number, measure: Measure) =>
  measure.weightField
    ? `${countOf(count, 'item')} · ${measure.weightField.name} ${figureText(weight)}`
    : countOf(count, 'item');

/** "2 without Estimate" */
export const unweightedText = ({unweighted}: Tally, {weightField}: Measure) =>
  weightField && unweighted.length > 0
    ? `${figureText(unweighted.length)} without ${weightField.name}`
    : undefined;
