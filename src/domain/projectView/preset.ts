import type {Day} from '../calendar';
import type {Content, Person} from '../content';
import {combined, type Preset} from '../content/newProperties';
import type {NewProperties} from '../content/unsaved';
import type {Measure} from '../planning/figures';
import type {Entry, FieldValue, Project, ProjectField} from '../project';
import {choiceIdOf, choiceValue, namedValuesOf} from '../project/fieldValues';
import {union} from '../lists';
import {valueTest} from '../query/fieldSubjects';
import {readDay, readNumber} from '../query/ranges';
import type {Term, Value} from '../query/tokens';
import {byName} from '../query/words';
import {ownerAndName} from '../repository';
import {nameKey} from '../text';
import {requiredValuesOf} from './fixedValues';
import type {ContentPart} from './viewConfig';

interface PresetSource {
  /** From `fixingTermsOf`. */
  terms: readonly Term[];
  project: Project;
  /** Where a typed name finds its spelling, its colour and its id. */
  entries: readonly Entry[];
  measure: Measure;
  viewer: Person;
  today: Day;
}

/** The one option or iteration that a value stands for, if there is just one. */
function choiceIdsFor(field: ProjectField, value: Value, today: Day): string[] {
  const accepts = valueTest(field, value, today);
  const ids = namedValuesOf(field)
    .map(({id}) => id)
    .filter(id => {
      const candidate = choiceValue(field.type, [id]);
      return candidate && accepts?.(candidate);
    });
  return ids.length === 1 ? ids : [];
}

function fieldValueFor(
  field: ProjectField,
  values: Value[],
  today: Day,
): FieldValue | undefined {
  const {type} = field;
  const text = values[0]?.text ?? '';
  switch (type) {
    case 'text':
      return text ? {type, text} : undefined;
    case 'number': {
      const number = readNumber(text);
      return number === undefined ? undefined : {type, number};
    }
    case 'date': {
      const date = readDay(text, today);
      return date ? {type, date} : undefined;
    }
    default:
      return choiceValue(
        type,
        union(values.flatMap(value => choiceIdsFor(field, value, today))),
      );
  }
}

function fieldValuesFor({terms, project, measure, today}: PresetSource) {
  return Object.fromEntries(
    project.fields.flatMap(field => {
      const values = requiredValuesOf({by: 'field', field}, terms, [project]);
      const value = fieldValueFor(field, values, today);
      // GitHub's workflow would close an issue that starts out done.
      const isDone =
        field === measure.statusField &&
        choiceIdOf(value) === measure.doneOption?.id;
      return value && !isDone ? [[field.id, value]] : [];
    }),
  );
}

const loginIn = (text: string, viewer: Person) =>
  nameKey(text) === '@me' ? viewer.login : text.replace(/^@/, '');

/** The values that a new item needs in order to pass a view's filter. */
export function presetOf(source: PresetSource): Preset {
  const {terms, project, entries, viewer} = source;

  /** For each value required of a part, the thing of that name on an item, or else the fallback. */
  function resolve<Thing>(
    by: ContentPart | 'label',
    thingsOf: (content: Content) => (Thing | undefined)[],
    namesOf: (thing: Thing) => string[],
    fallback: (text: string) => Thing[] = () => [],
  ): Thing[] {
    return requiredValuesOf({by}, terms, [project]).flatMap(value => {
      const text = by === 'assignee' ? loginIn(value.text, viewer) : value.text;
      const matches = byName({...value, text});
      for (const {content} of entries) {
        const found =
          content &&
          thingsOf(content).find(it => it && namesOf(it).some(matches));
        if (found) {
          return [found];
        }
      }
      return fallback(text);
    });
  }

  type Member<List extends 'assignees' | 'labels'> = NonNullable<
    NewProperties[List]
  >[number];
  const [milestone] = resolve<{title: string}>(
    'milestone',
    it => [it.milestone],
    it => [it.title],
    title => [{title}],
  );
  const [issueType] = resolve(
    'type',
    it => [it.issueType],
    name => [name],
    name => [name],
  );
  const [parent] = resolve(
    'parent',
    it => [it.parent],
    it => [`${it.repository}#${it.number}`],
  );
  const [repository] = resolve(
    'repository',
    it => [it.repository],
    it => [it.nameWithOwner, ownerAndName(it.nameWithOwner).name],
  );
  const assignees = resolve<Member<'assignees'>>(
    'assignee',
    it => it.assignees,
    it => [it.login],
    login => [login === viewer.login ? viewer : {login}],
  );
  const labels = resolve<Member<'labels'>>(
    'label',
    it => it.labels,
    it => [it.name],
    name => [{name}],
  );
  return {
    repository,
    properties: combined(
      {fieldValues: fieldValuesFor(source)},
      {assignees, labels, milestone, issueType, parent},
    ),
  };
}
