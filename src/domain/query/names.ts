import type {Content} from '../content';
import {union} from '../lists';
import {memoize, weakMemoize} from '../memo';
import type {Entry, Project, ProjectField} from '../project';
import {namedValuesOf} from '../project/fieldValues';
import {fold} from '../text';
import {fieldIn, unaliased} from './qualifiers';
import type {Value} from './tokens';
import {byName} from './words';

export interface NameSource {
  projects: readonly Project[];
  entries: readonly Entry[];
}

/** A filter's naming of a field or, with a value, of an option, a label or the like. */
export interface Mention {
  qualifier: string;
  value?: Value;
}

/** By `status:` or `label:bug`. Several repositories or projects can share a name. */
export type IdsByName = Record<string, string[]>;

type Named = readonly [id: string, name: string];

const CONTENT_NAMES = new Map<
  string,
  (content: Content) => Named[] | undefined
>([
  ['label', ({labels}) => labels.map(({id, name}) => [id, name])],
  ['assignee', ({assignees}) => assignees.map(({id, login}) => [id, login])],
  ['milestone', ({milestone: it}) => it && [[it.id, it.title]]],
  ['repo', ({repository: it}) => it && [[it.id, it.nameWithOwner]]],
]);

const namesOnEntries = weakMemoize((entries: readonly Entry[]) =>
  memoize(qualifier => {
    const namesOf = CONTENT_NAMES.get(unaliased(qualifier));
    return new Map(
      namesOf &&
        entries.flatMap(({content}) => (content && namesOf(content)) ?? []),
    );
  }),
);

/** By id, the names of the things of a mention's kind. */
function namesAmong(
  fields: ProjectField[],
  {qualifier, value}: Mention,
  entries: readonly Entry[],
) {
  // Projects made from one template use the same option ids.
  const choicesOf = (field: ProjectField) =>
    namedValuesOf(field).map(({id, name}): Named => [
      `${field.id}/${id}`,
      name,
    ]);
  return new Map(
    value
      ? [...fields.flatMap(choicesOf), ...namesOnEntries(entries)(qualifier)]
      : fields.map(({id, name}) => [id, name]),
  );
}

const keyOf = ({qualifier, value}: Mention) =>
  `${qualifier}:${fold(value?.text ?? '')}`;

/** The ids of what answers to a mention now. */
function idsOf(mention: Mention, {projects, entries}: NameSource): string[] {
  const fields = projects.flatMap(it => fieldIn(it, mention.qualifier) ?? []);
  const matches = mention.value ? byName(mention.value) : () => true;
  return [...namesAmong(fields, mention, entries)]
    .filter(([, name]) => matches(name))
    .map(([id]) => id);
}

/** The ids that a name used to match, with their new names. One that isn't loaded has none. */
function formerMatchesOf(
  mention: Mention,
  known: IdsByName,
  source: NameSource,
) {
  const fields = source.projects.flatMap(project => project.fields);
  const names = namesAmong(fields, mention, source.entries);
  const present = idsOf(mention, source);
  return (known[keyOf(mention)] ?? [])
    .filter(id => !present.includes(id))
    .map(id => ({id, name: names.get(id)}));
}

/** What the things that were mentioned as `written` are called now. */
export function namesNow(
  written: string,
  mention: Mention,
  known: IdsByName,
  source: NameSource,
): string[] {
  const renamed = formerMatchesOf(mention, known, source).flatMap(
    ({name}) => name ?? [],
  );
  const areAllRenamed = renamed.length === known[keyOf(mention)]?.length;
  return union(areAllRenamed ? [] : [written], renamed);
}

/** What each mention stands for. Ids that are out of sight are kept, since they may come back. */
export const idsByNameOf = (
  mentions: Mention[],
  known: IdsByName,
  source: NameSource,
): IdsByName =>
  Object.fromEntries(
    mentions
      // A wildcard matches by name alone, so no ids are kept for it.
      .filter(({value}) => value?.isLiteral || !value?.text.includes('*'))
      .flatMap(mention => {
        const unseen = formerMatchesOf(mention, known, source).filter(
          ({name}) => !name,
        );
        const ids = [...idsOf(mention, source), ...unseen.map(({id}) => id)];
        return ids.length > 0 ? [[keyOf(mention), ids.sort()]] : [];
      }),
  );
