import type {Content} from '../content';
import {union} from '../lists';
import {memoize, weakMemoize} from '../memo';
import type {Entry, Project, ProjectField} from '../project';
import {namedValuesOf} from '../project/fieldValues';
import {fold} from '../text';
import {fieldIn, unaliased} from './qualifiers';
import {qualifierOf} from './subject';
import type {Value} from './tokens';
import {byName} from './words';

export interface NameSource {
  projects: readonly Project[];
  entries: readonly Entry[];
}

/** A name in a view: a field's or, with a value, that of an option, a label or the like. */
export interface Mention {
  qualifier: string;
  value?: Value;
  /** Set where the name is only a part of a range or of a plain word, or is that of a field to group, sort or show. */
  within?: 'range' | 'word' | 'arrangement';
}

/** By `status:`, `label:bug` or, in an arrangement, `by priority`. Several repositories or projects can share a name. */
export type IdsByName = Record<string, string[]>;

interface Named {
  id: string;
  name: string;
}

const ofOne = (id?: string, name = ''): Named[] => (id ? [{id, name}] : []);

const peopleOn = ({assignees}: Content) =>
  assignees.map(({id, login}) => ({id, name: login}));

const CONTENT_NAMES = new Map<string, (content: Content) => Named[]>([
  ['label', ({labels}) => labels],
  ['assignee', peopleOn],
  ['reviewers', peopleOn],
  ['milestone', ({milestone}) => ofOne(milestone?.id, milestone?.title)],
  ['repo', ({repository}) => ofOne(repository?.id, repository?.nameWithOwner)],
  ['type', ({issueTypeId, issueType}) => ofOne(issueTypeId, issueType)],
  [
    'parent-issue',
    ({parent}) => ofOne(parent?.id, `${parent?.repository}#${parent?.number}`),
  ],
]);

// Rows cached before and after a rename give one id two names, until a read settles it.
const namesOnEntries = weakMemoize((entries: readonly Entry[]) =>
  memoize(qualifier => {
    const namesOf = CONTENT_NAMES.get(unaliased(qualifier));
    if (!namesOf) {
      return [];
    }
    const found: Named[] = [];
    const namesById = memoize((): string[] => []);
    function note(thing: Named) {
      const names = namesById(thing.id);
      if (!names.includes(thing.name)) {
        names.push(thing.name);
        found.push(thing);
      }
    }
    const isBuiltIn = weakMemoize((it: Project) => !fieldIn(it, qualifier));
    entries.forEach(
      ({content, project}) =>
        content && isBuiltIn(project) && namesOf(content).forEach(note),
    );
    return found;
  }),
);

/** The fields or, for a mention with a value, the values that it could be about. */
function candidatesFor(
  {qualifier, value, within}: Mention,
  fields: ProjectField[],
  entries: readonly Entry[],
): Named[] {
  if (!value) {
    return fields;
  }
  const choices = fields
    .filter(({type}) => within !== 'range' || type === 'iteration')
    .flatMap(field =>
      // Projects made from one template use the same option ids.
      namedValuesOf(field).map(it => ({...it, id: `${field.id}/${it.id}`})),
    );
  return within === 'range'
    ? choices
    : [...choices, ...namesOnEntries(entries)(qualifier)];
}

/** What answers to a mention now. */
function matchesOf(mention: Mention, {projects, entries}: NameSource): Named[] {
  const {qualifier, within} = mention;
  const fields = projects
    .flatMap(it => fieldIn(it, qualifier) ?? [])
    // Only in a filter does "iteration" stand for a field of another name.
    .filter(
      it => within !== 'arrangement' || qualifierOf(it.name) === qualifier,
    );
  const matches = mention.value ? byName(mention.value) : () => true;
  return candidatesFor(mention, fields, entries).filter(it => matches(it.name));
}

/** Never a bare name, which could be one that every object has, such as `constructor`. */
const keyOf = ({qualifier, value, within}: Mention) =>
  within === 'arrangement'
    ? `by ${qualifier}`
    : `${qualifier}:${within === 'range' ? '..' : ''}${fold(value?.text ?? '')}`;

const withName = (mention: Mention, name: string): Mention =>
  mention.value
    ? {...mention, value: {...mention.value, text: name}}
    : {...mention, qualifier: qualifierOf(name)};

export const isWildcard = ({value}: Mention) =>
  !value?.isLiteral && value?.text.includes('*');

/** Compares the ids that a filter's names stood for with what those are called now. */
export function nameHistory(known: IdsByName, source: NameSource) {
  const fields = source.projects.flatMap(project => project.fields);
  const knownIds = (mention: Mention) => known[keyOf(mention)] ?? [];
  const idsOf = (mention: Mention) =>
    matchesOf(mention, source).map(({id}) => id);

  /** What a mention stood for, as far as that is loaded. */
  function meantBy(mention: Mention) {
    const ids = knownIds(mention);
    return candidatesFor(mention, fields, source.entries).filter(({id}) =>
      ids.includes(id),
    );
  }

  function stillAnswersTo(mention: Mention): (thing: Named) => boolean {
    const matches = mention.value && byName(mention.value);
    return ({id, name}) => matches?.(name) ?? idsOf(mention).includes(id);
  }

  const renamedOf = (mention: Mention) =>
    meantBy(mention).filter(thing => !stillAnswersTo(mention)(thing));

  /** The new names of what a mention stood for, unless the filter has them already. */
  const newNamesOf = (mention: Mention) =>
    union(
      renamedOf(mention)
        .filter(({id, name}) => !knownIds(withName(mention, name)).includes(id))
        .map(({name}) => name),
    );

  /** What to write in place of a name. A wildcard stays, for what it may match later. */
  function namesNow(written: string, mention: Mention): string[] {
    const renamed = renamedOf(mention);
    const isOutOfUse =
      renamed.length > 0 &&
      !isWildcard(mention) &&
      !meantBy(mention).some(stillAnswersTo(mention)) &&
      knownIds(mention).every(id => renamed.some(it => it.id === id));
    return isOutOfUse
      ? union(renamed.map(({name}) => name))
      : [written, ...newNamesOf(mention)];
  }

  return {
    newNamesOf,
    namesNow,

    /** Whether following a rename would also find something that the filter never meant. */
    isAmbiguous(mention: Mention): boolean {
      const {qualifier, value} = mention;
      const added = newNamesOf(mention);
      if (added.length === 0) {
        return false;
      }
      const names = isWildcard(mention)
        ? added
        : namesNow(value?.text ?? qualifier, mention);
      // The value's field may have been renamed as well.
      const qualifiers = namesNow(qualifier, {qualifier}).map(qualifierOf);
      return names.some(name => {
        const meant = union(
          knownIds(mention),
          knownIds(withName(mention, name)),
        );
        return qualifiers
          .flatMap(it => idsOf(withName({...mention, qualifier: it}, name)))
          .some(id => !meant.includes(id));
      });
    },

    /** Nothing answers to the name, and no id would reveal a rename. A transferred issue gets a new id. */
    isLost: (mention: Mention): boolean =>
      idsOf(mention).length === 0 &&
      (knownIds(mention).length === 0 || mention.qualifier === 'parent-issue'),

    /** What each mention stands for now. Ids that aren't loaded are kept, since they may come back. */
    idsByName(mentions: Mention[], keepsRenamed: boolean): IdsByName {
      const named = new Set(mentions.flatMap(idsOf));
      const entries = mentions.map(mention => {
        const loaded = meantBy(mention).map(({id}) => id);
        const kept = knownIds(mention).filter(id =>
          loaded.includes(id)
            ? keepsRenamed && !named.has(id)
            : // An option that its own field lacks was deleted.
              !fields.some(field => id.startsWith(`${field.id}/`)),
        );
        return [keyOf(mention), union(idsOf(mention), kept).sort()] as const;
      });
      return Object.fromEntries(entries.filter(([, ids]) => ids.length > 0));
    },
  };
}
