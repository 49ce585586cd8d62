import {isClosed, type ContentKind} from '../content';
import {lastOfEach} from '../lists';
import type {Entry, Project} from '../project';
import {compile, type Answers, type Compiled} from '../query/compile';
import {allOf, anyOf, parseQuery, type Condition} from '../query/parse';
import {both, never, type QueryContext, type Test} from '../query/subject';
import type {Term} from '../query/tokens';
import {criterionFieldOf, PERIODS, picksOf, type Criterion} from './criteria';
import type {Choice, Filter} from './viewConfig';

const term = (qualifier: string, text: string): Term => ({
  kind: 'term',
  qualifier,
  values: [{text}],
});

const TYPE_CONDITIONS: Record<ContentKind, Condition> = {
  issue: term('is', 'issue'),
  pull_request: term('is', 'pr'),
  // `is:draft` takes in draft pull requests, which the sheet's Draft doesn't.
  draft: allOf([term('is', 'draft'), {...term('is', 'pr'), isNegated: true}]),
};

function criterionCondition(
  criterion: Criterion,
  choices: Choice[],
): Condition {
  const values = choices
    .filter(({keyword}) => keyword !== 'none')
    .map(({id, name, keyword}) =>
      keyword ? {text: `@${keyword}`} : {text: name, id, isLiteral: true},
    );
  const fieldOf = (project: Project) => criterionFieldOf(criterion, project);
  const qualifier = typeof criterion === 'object' ? 'field' : criterion;
  const picked: Term = {kind: 'term', qualifier, fieldOf, values};
  return values.length < choices.length
    ? anyOf([picked, {...term('no', qualifier), fieldOf}])
    : picked;
}

function updateTerms({updated}: Filter): Term[] {
  const {range} = PERIODS[updated];
  return range ? [term('updated', range)] : [];
}

export const sheetCondition = (filter: Filter): Condition =>
  allOf([
    anyOf(filter.types.map(type => TYPE_CONDITIONS[type])),
    anyOf(filter.states.map(state => term('is', state))),
    anyOf(filter.flags.map(flag => term('is', flag))),
    ...updateTerms(filter),
    ...picksOf(filter).map(({criterion, choices}) =>
      criterionCondition(criterion, choices),
    ),
  ]);

export interface FilterContext extends QueryContext {
  /** The filter of the chosen view from GitHub, which applies as well. */
  viewQuery?: string;
  answers?: Answers;
}

/** Until GitHub has answered for a project, to list its items would be a guess. */
function isAnswered(
  questions: string[],
  {projects, answers = []}: FilterContext,
): Test {
  const answered = projects
    .map(({id}) => id)
    .filter(id =>
      questions.every(question =>
        answers.some(it => it.projectId === id && it.question === question),
      ),
    );
  return ({project}) => answered.includes(project.id);
}

export function compileFilter(
  filter: Filter,
  context: FilterContext,
): Compiled {
  const {viewQuery = '', answers} = context;
  const compileQuery = (query: string, isFromGitHub: boolean): Compiled => {
    const parsed = parseQuery(query);
    if ('condition' in parsed) {
      return compile(parsed.condition, context, {
        answers,
        isFromGitHub,
        githubQualifiers: filter.githubQualifiers,
      });
    }
    const problem = {title: 'This search is too big', detail: parsed.refusal};
    return {
      test: never,
      problems: [problem],
      questions: [],
      wantsClosed: false,
    };
  };
  const parts = [
    compile(sheetCondition(filter), context),
    compileQuery(viewQuery, true),
    compileQuery(filter.query, false),
  ];

  const questions = [...new Set(parts.flatMap(part => part.questions))];
  const problems = parts.flatMap(part => part.problems);
  const tests = parts.flatMap(({test}) => test ?? []);
  if (questions.length > 0) {
    tests.push(isAnswered(questions, context));
  }
  return {
    test: tests.length > 0 ? tests.reduce(both) : undefined,
    questions,
    problems: lastOfEach(problems, ({title}) => title),
    wantsClosed: parts.some(({wantsClosed}) => wantsClosed),
  };
}

export interface Selection {
  matches: readonly Entry[];
  /** Items that match, but are left out by "Show closed items". */
  hiddenClosedCount: number;
}

export function selectEntries(
  entries: readonly Entry[],
  {test, wantsClosed}: Compiled,
  showClosed: boolean,
): Selection {
  const found = test ? entries.filter(test) : entries;
  const matches =
    showClosed || wantsClosed
      ? found
      : found.filter(({content}) => !content || !isClosed(content));
  return {matches, hiddenClosedCount: found.length - matches.length};
}

/** How many values are picked in the Filter sheet. */
export const criteriaCountOf = (filter: Filter): number =>
  [
    ...filter.types,
    ...filter.states,
    ...filter.flags,
    ...updateTerms(filter),
    ...picksOf(filter).flatMap(({choices}) => choices),
  ].length;

const askedBy = (filter: Filter) =>
  JSON.stringify([filter.query, sheetCondition(filter)]);

export const isSameFilter = (a: Filter, b: Filter): boolean =>
  askedBy(a) === askedBy(b);
