import * as v from 'valibot';
import {isClosed, type Content} from '../content';
import {FieldValueSchema} from '../project';

const PROPERTIES = [
  'assignees',
  'labels',
  'milestone',
  'type',
  'parent',
  'state',
] as const;
type Property = (typeof PROPERTIES)[number];

const field = {
  name: v.string(),
  fieldId: v.string(),
  value: v.optional(FieldValueSchema),
};

/** What GitHub shows of a step's target once the step is done. It is stored, for a later launch to check. */
export const ExpectationSchema = v.variant('of', [
  v.object({of: v.literal('field'), projectId: v.string(), ...field}),
  v.object({of: v.literal('issueField'), issueId: v.string(), ...field}),
  v.object({
    of: v.literal('membership'),
    projectId: v.string(),
    value: v.picklist(['listed', 'archived', 'removed']),
  }),
  v.object({
    of: v.literal('property'),
    name: v.picklist(PROPERTIES),
    /** As `valuesOf` gives them. */
    values: v.array(v.string()),
    areAbsent: v.optional(v.boolean()),
  }),
  /** A text is merged as it is sent, and a place shows only in a list that lags. */
  v.object({of: v.literal('unverifiable'), name: v.string()}),
]);
export type Expectation = v.InferOutput<typeof ExpectationSchema>;

/** Without a value, the property is to be empty. */
export const expectProperty = (name: Property, value = ''): Expectation => ({
  of: 'property',
  name,
  values: [value],
});

export const valuesOf = (content: Content, name: Property): string[] =>
  ({
    assignees: content.assignees.map(({id}) => id),
    labels: content.labels.map(({id}) => id),
    milestone: [content.milestone?.title ?? ''],
    type: [content.issueType ?? ''],
    parent: [content.parent?.id ?? ''],
    state: [isClosed(content) ? 'closed' : 'open'],
  })[name];
