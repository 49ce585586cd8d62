import * as v from 'valibot';
import {fold, nameKey, withCommas} from '../text';
import type {Entry, Project, ProjectField} from '.';
import {numberOf} from './fieldValues';

/** Without a field, each item counts 1. */
export const WeightChoiceSchema = v.object({fieldId: v.optional(v.string())});
export type WeightChoice = v.InferOutput<typeof WeightChoiceSchema>;

/** By project id. */
export type WeightFields = Readonly<Record<string, ProjectField | undefined>>;

const WEIGHT_NAME = /(^|[^a-z])(estimat|((story)?points?|pts)([^a-z]|$))/;

export const numberFieldsOf = ({fields}: Pick<Project, 'fields'>) =>
  fields.filter(({type}) => type === 'number');

/** The number field that was chosen, or else one named like an estimate or points. */
export function weightFieldOf(
  project: Pick<Project, 'fields'>,
  choice?: WeightChoice,
): ProjectField | undefined {
  if (choice && !choice.fieldId) {
    return undefined;
  }
  const fields = numberFieldsOf(project);
  return (
    fields.find(({id}) => id === choice?.fieldId) ??
    fields.find(({name}) => WEIGHT_NAME.test(fold(name)))
  );
}

export interface Sum {
  name: string;
  total: number;
}

/** One sum for each name, so that one project's hours aren't added to another's points. */
export function sumsOf(entries: readonly Entry[], fields: WeightFields): Sum[] {
  const totals = new Map<ProjectField, number>();
  entries.forEach(({item, project}) => {
    const field = fields[project.id];
    if (field) {
      const weight = numberOf(item.fieldValues[field.id]) ?? 0;
      totals.set(field, (totals.get(field) ?? 0) + weight);
    }
  });
  const sums = new Map<string, Sum>();
  for (const field of Object.values(fields)) {
    const total = field && totals.get(field);
    if (field && total !== undefined) {
      const sum = sums.get(nameKey(field.name)) ?? {name: field.name, total: 0};
      sums.set(nameKey(field.name), {...sum, total: sum.total + total});
    }
  }
  return [...sums.values()];
}

/** "1,250.5", rounded so that 0.1 and 0.2 make 0.3. */
export const weightText = (weight: number): string =>
  String(Number(weight.toFixed(4))).replace(/\d+/, whole =>
    withCommas(Number(whole)),
  );
