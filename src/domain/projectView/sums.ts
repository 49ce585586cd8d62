import type {Project} from '../project';
import {numberFieldsOf, type WeightFields} from '../project/weight';
import {isReferredTo, type SumChoice} from './viewConfig';

/** By project id, the field that groups add up: the chosen one, or else the project's weight. */
export const sumFieldsOf = (
  projects: readonly Project[],
  weightFields: WeightFields,
  sum?: SumChoice,
): WeightFields =>
  sum?.by === 'none'
    ? {}
    : Object.fromEntries(
        projects.map(project => [
          project.id,
          numberFieldsOf(project).find(
            it => sum && isReferredTo(sum.field, it),
          ) ?? weightFields[project.id],
        ]),
      );
