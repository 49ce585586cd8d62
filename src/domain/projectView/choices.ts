import {iterationAt, type Day, type IterationTiming} from '../calendar';
import type {Content, Label, Person} from '../content';
import type {
  Entry,
  Iteration,
  OptionColor,
  Project,
  ProjectField,
} from '../project';
import {haveSameDays, unsetTitle} from '../project/duplicateNames';
import {namedValuesOf} from '../project/fieldValues';
import {capitalized, distinctByName, nameKey, sortedByName} from '../text';
import {
  choicesIn,
  choosing,
  criterionFields,
  criterionNoun,
  picksOf,
  type Criterion,
} from './criteria';
import {
  isReferredTo,
  refWithin,
  type Choice,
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

function iterationOffers(
  fields: ProjectField[],
  {scope, today}: OfferSource,
): Offer[] {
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
  // A title stands for each project's own iteration, whose days may differ.
  const hasOneSpan = ({choice, iteration}: (typeof named)[number]) =>
    named.every(
      other =>
        choiceKey(other.choice) !== choiceKey(choice) ||
        haveSameDays(other.iteration, iteration),
    );
  return [
    ...relative,
    ...distinctByName(named.reverse(), ({choice}) => choiceKey(choice)).map(
      offer => (hasOneSpan(offer) ? offer : {choice: offer.choice}),
    ),
  ];
}

function fieldOffers(criterion: Criterion, source: OfferSource): Offer[] {
  const fields = criterionFields(criterion, source.projects);
  const options = fields
    .flatMap(field => field.options)
    .map(option => ({
      choice: refWithin(source.scope, option),
      color: option.color,
    }));
  return [
    ...distinctByName(options, ({choice}) => choiceKey(choice)),
    ...iterationOffers(
      fields.filter(({type}) => type === 'iteration'),
      source,
    ),
  ];
}

type ContentCriterion = 'assignee' | 'label' | 'milestone';

const CONTENT_OFFERS: Record<
  ContentCriterion,
  (source: OfferSource) => Offer[]
> = {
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
};

const isOfContent = (criterion: Criterion): criterion is ContentCriterion =>
  typeof criterion === 'string' && criterion in CONTENT_OFFERS;

/** Empty where the items have nothing of the kind. */
export function offersFor(criterion: Criterion, source: OfferSource): Offer[] {
  const offers = isOfContent(criterion)
    ? CONTENT_OFFERS[criterion](source)
    : fieldOffers(criterion, source);
  const name = unsetTitle(
    criterionNoun(criterion, source.projects),
    offers.map(({choice}) => choice.name),
  );
  return offers.length > 0
    ? [...offers, {choice: {keyword: 'none', name}}]
    : [];
}

const valuesOf = (
  criterion: Criterion,
  projects: readonly Project[],
): NamedRef[] => criterionFields(criterion, projects).flatMap(namedValuesOf);

/** What a choice is called now: options and iterations can be renamed. */
export const choiceName = (
  criterion: Criterion,
  {id, name}: Choice,
  projects: readonly Project[],
): string =>
  (id && valuesOf(criterion, projects).find(it => it.id === id)?.name) || name;

export interface GoneChoice {
  criterion: Criterion;
  noun: string;
  choice: Choice;
  /** One of the same name. Editing iterations on GitHub gives them new ids. */
  namesake?: Choice;
}

/** The options and iterations of a filter that none of the projects has. */
export const goneChoices = (
  filter: Filter,
  projects: readonly Project[],
): GoneChoice[] =>
  picksOf(filter)
    .filter(({criterion}) => !isOfContent(criterion))
    .flatMap(({criterion, choices}) => {
      const values = valuesOf(criterion, projects);
      const find = (ref: NamedRef) => values.find(it => isReferredTo(ref, it));
      return choices
        .filter(choice => !choice.keyword && !find(choice))
        .map(choice => ({
          criterion,
          noun: criterionNoun(criterion, projects),
          choice,
          namesake: find({name: choice.name}),
        }));
    });

/** In Followed it may well exist, in a project that is no longer followed. */
export const describeAbsence = (
  noun: string,
  name: string,
  scope: ViewScope,
): string =>
  scope.kind === 'followed'
    ? `No followed project has the ${noun} “${name}”`
    : `The ${noun} “${name}” is gone`;

/** Without a replacement nothing changes, since the filter would let everything through. */
export function withReplacement(
  filter: Filter,
  {criterion, choice}: GoneChoice,
  replacements: Choice[],
): Filter {
  const choices = choicesIn(filter, criterion).flatMap(it =>
    choiceKey(it) === choiceKey(choice) && replacements.length > 0
      ? replacements
      : it,
  );
  return {
    ...filter,
    ...choosing(filter, criterion, distinctByName(choices, choiceKey)),
  };
}
