import {iterationAt, type Day, type IterationTiming} from '../calendar';
import type {Content, Label, Person} from '../content';
import type {Entry, Iteration, OptionColor, Project} from '../project';
import {unsetTitle} from '../project/duplicateNames';
import {choiceIdOf, namedValuesOf} from '../project/fieldValues';
import {capitalized, distinctByName, nameKey, sortedByName} from '../text';
import {CRITERION_FIELDS} from './filtering';
import {groupEntries} from './grouping';
import {
  isReferredTo,
  refWithin,
  type Choice,
  type Criterion,
  type Filter,
  type NamedRef,
  type ViewScope,
} from './viewConfig';

/** A choice that the Filter sheet offers, with what it takes to draw it. */
export interface Offer {
  choice: Choice;
  color?: OptionColor;
  person?: Person;
  label?: Label;
  iteration?: Iteration;
}

interface OfferSource {
  scope: ViewScope;
  projects: readonly Project[];
  entries: readonly Entry[];
  today: Day;
}

export const choiceKey = ({keyword, id, name}: Choice): string =>
  keyword ?? (id ? `id/${id}` : `name/${nameKey(name)}`);

function foundIn<Thing>(
  entries: readonly Entry[],
  thingsOf: (content: Content) => readonly Thing[] | undefined,
  nameOf: (thing: Thing) => string,
): Thing[] {
  const found = new Map<string, Thing>();
  const note = (thing: Thing) => found.set(nameOf(thing), thing);
  entries.forEach(({content}) => content && thingsOf(content)?.forEach(note));
  return sortedByName(distinctByName(found.values(), nameOf), nameOf);
}

const TIMINGS: IterationTiming[] = ['current', 'next', 'previous'];

function iterationOffers({scope, projects, today}: OfferSource): Offer[] {
  const fields = projects.flatMap(it => CRITERION_FIELDS.iteration(it) ?? []);
  const [first] = fields;
  if (!first) {
    return [];
  }
  const relative = TIMINGS.map(keyword => ({
    choice: {keyword, name: capitalized(keyword)},
    iteration:
      fields.length > 1 ? undefined : iterationAt(first, keyword, today),
  }));
  const named = sortedByName(
    fields.flatMap(({iterations}) => iterations),
    ({startDate}) => startDate,
  ).map(iteration => ({
    choice: refWithin(scope, {id: iteration.id, name: iteration.title}),
    iteration,
  }));
  return [
    ...relative,
    ...distinctByName(named.reverse(), ({choice}) => choiceKey(choice)),
  ];
}

const OFFERS: Record<Criterion, (source: OfferSource) => Offer[]> = {
  status: ({scope, projects}) =>
    groupEntries([], projects, {by: 'status'})
      .filter(({isUnset}) => !isUnset)
      .map(({title: name, color, values}) => ({
        choice: refWithin(scope, {
          id: choiceIdOf(Object.values(values)[0]),
          name,
        }),
        color,
      })),
  assignee: ({entries}) => [
    {choice: {keyword: 'me', name: 'Me'}},
    ...foundIn(
      entries,
      it => it.assignees,
      it => it.login,
    ).map(person => ({
      choice: {name: person.login},
      person,
    })),
  ],
  label: ({entries}) =>
    foundIn(
      entries,
      it => it.labels,
      it => it.name,
    ).map(label => ({
      choice: {name: label.name},
      label,
    })),
  milestone: ({entries}) =>
    foundIn(
      entries,
      it => it.milestone && [it.milestone],
      it => it.title,
    ).map(({title}) => ({choice: {name: title}})),
  iteration: iterationOffers,
};

/** Empty where the items have nothing of the kind. */
export function offersFor(criterion: Criterion, source: OfferSource): Offer[] {
  const offers = OFFERS[criterion](source);
  const name = unsetTitle(
    criterion,
    offers.map(({choice}) => choice.name),
  );
  return offers.length > 0
    ? [...offers, {choice: {keyword: 'none', name}}]
    : [];
}

const valuesOf = (
  criterion: Criterion,
  projects: readonly Project[],
): NamedRef[] =>
  projects
    .flatMap(project => CRITERION_FIELDS[criterion](project) ?? [])
    .flatMap(namedValuesOf);

/** What a choice is called now: options and iterations can be renamed. */
export const choiceName = (
  criterion: Criterion,
  {id, name}: Choice,
  projects: readonly Project[],
): string =>
  (id && valuesOf(criterion, projects).find(it => it.id === id)?.name) || name;

export interface GoneChoice {
  criterion: Criterion;
  choice: Choice;
  /** One of the same name. Editing iterations on GitHub gives them new ids. */
  namesake?: Choice;
}

/** The statuses and iterations of a filter that no longer exist. */
export const goneChoices = (
  filter: Filter,
  projects: readonly Project[],
): GoneChoice[] =>
  (['status', 'iteration'] as const).flatMap(criterion => {
    const values = valuesOf(criterion, projects);
    const find = (ref: NamedRef) => values.find(it => isReferredTo(ref, it));
    return filter[criterion]
      .filter(choice => !choice.keyword && !find(choice))
      .map(choice => ({
        criterion,
        choice,
        namesake: find({name: choice.name}),
      }));
  });

export const describeGone = ({criterion, choice}: GoneChoice): string =>
  `The ${criterion} “${choice.name}” is gone`;

export function withReplacement(
  filter: Filter,
  {criterion, choice}: GoneChoice,
  replacements: Choice[],
): Filter {
  const choices = filter[criterion].flatMap(it =>
    choiceKey(it) === choiceKey(choice) ? replacements : it,
  );
  return {...filter, [criterion]: distinctByName(choices, choiceKey)};
}
