import {weakMemoize} from '../memo';
import type {Project} from '../project';
import {CONTENT_SUBJECTS} from './contentSubjects';
import {fieldSubject} from './fieldSubjects';
import type {Condition} from './parse';
import {asksForPresence, REMOTE_QUALIFIERS, subjectIn} from './qualifiers';
import {
  both,
  either,
  never,
  not,
  qualifierOf,
  type QueryContext,
  type Subject,
  type Test,
} from './subject';
import {sourceOf, type Term, type Value} from './tokens';
import {byWord} from './words';

export interface Problem {
  title: string;
  detail: string;
}

/** The items that GitHub found, for each project and question put to it. */
export type Answers = readonly {
  projectId: string;
  question: string;
  itemIds: readonly string[];
}[];

export interface Compiled {
  /** Missing when the condition rules nothing out. */
  test?: Test;
  problems: Problem[];
  /** Terms that only GitHub can evaluate. */
  questions: string[];
  /** Whether it asks for closed items by name. */
  wantsClosed: boolean;
}

interface Options {
  answers?: Answers;
  /** The filter is from a view on GitHub, so unknown qualifiers are sent there, not reported as errors. */
  isFromGitHub?: boolean;
  /** The same, for these qualifiers alone. */
  githubQualifiers?: readonly string[];
}

interface Job extends Options {
  context: QueryContext;
  result: Compiled;
}

const isForGitHub = (
  qualifier: string,
  {isFromGitHub, githubQualifiers = []}: Job,
) =>
  isFromGitHub ||
  [...REMOTE_QUALIFIERS, ...githubQualifiers].includes(qualifier);

/** What a question put to GitHub is about. */
export const qualifierIn = (question: string): string =>
  qualifierOf(question.replace(/^-no:|:.*/g, ''));

function ask(question: string, {result, answers = []}: Job): Test {
  result.questions.push(question);
  const ids = new Set(
    answers.flatMap(it => (it.question === question ? it.itemIds : [])),
  );
  return ({item}) => ids.has(item.id);
}

/** Each project has its own fields. Undefined if none of them gives a test. */
function acrossProjects(
  projects: readonly Project[],
  subjectOf: (project: Project) => Subject | undefined,
  testOf: (subject: Subject) => Test | undefined,
): Test | undefined {
  const sharedTestOf = weakMemoize(testOf);
  const tests = new Map(
    projects.map(project => {
      const subject = subjectOf(project);
      return [project.id, subject && sharedTestOf(subject)];
    }),
  );
  const [first, ...others] = new Set(tests.values());
  return others.length === 0
    ? first
    : entry => tests.get(entry.project.id)?.(entry) ?? false;
}

function presence(name: string, term: Term, job: Job): Test {
  const qualifier = qualifierOf(term.qualifier ?? '');
  const key = qualifierOf(name);
  let isSet =
    acrossProjects(
      job.context.projects,
      subjectFinder({...term, qualifier: key}),
      subject => subject.isSet,
    ) ??
    (term.fieldOf && never);
  if (!isSet && isForGitHub(key, job)) {
    isSet = ask(`-no:${key}`, job);
  }
  if (!isSet) {
    job.result.problems.push({
      title: `Unknown field “${name}”`,
      detail: `${qualifier}: takes assignee, label, milestone or a field’s name.`,
    });
    return never;
  }
  return qualifier === 'has' ? isSet : not(isSet);
}

function unknownQualifier(term: Term, job: Job): Test | undefined {
  const qualifier = qualifierOf(term.qualifier ?? '');
  if (isForGitHub(qualifier, job)) {
    return term.values.length > 0
      ? ask(sourceOf({...term, qualifier}), job)
      : undefined;
  }
  // Titles such as "fix: crash on launch" look just the same.
  job.result.problems.push({
    title: `Unknown qualifier “${term.qualifier}”`,
    detail: 'No field here has that name, so it is searched for as text.',
  });
  return [`${term.qualifier}:`, ...term.values.map(({text}) => text)]
    .map(word => byWord(word, job.context))
    .reduce(both);
}

const anyTest = (tests: Test[]) =>
  tests.length > 0 ? tests.reduce(either) : undefined;

function subjectFinder({qualifier = '', fieldOf}: Term) {
  const key = qualifierOf(qualifier);
  return (project: Project) => {
    if (!fieldOf) {
      return subjectIn(project, key);
    }
    const field = fieldOf(project);
    return field ? fieldSubject(field) : CONTENT_SUBJECTS.get(key);
  };
}

function compileValue(value: Value, term: Term, job: Job): Test {
  const {context} = job;
  const subjectOf = subjectFinder(term);
  const test = acrossProjects(context.projects, subjectOf, subject =>
    subject.matching(value, context),
  );
  // A picked value that is gone has a notice of its own.
  if (test || term.fieldOf) {
    return test ?? never;
  }
  const qualifier = qualifierOf(term.qualifier ?? '');
  if (isForGitHub(qualifier, job) && CONTENT_SUBJECTS.has(qualifier)) {
    return ask(sourceOf({...term, values: [value]}), job);
  }
  const subject = context.projects.map(subjectOf).find(Boolean);
  job.result.problems.push({
    title: `Unknown value “${value.text}”`,
    detail: `${qualifier}: takes ${subject?.takes}.`,
  });
  return never;
}

function noteIntent(term: Term, {result}: Job): void {
  const source = sourceOf(term).toLowerCase();
  const closed = term.isNegated
    ? /^is:open|^no:(closed|reason)$/
    : /^(closed|reason):|^is:.*(closed|merged)|^has:(closed|reason)$/;
  result.wantsClosed ||= closed.test(source);
  if (/(?:[<>]=?|\.\.)\d+,\d+$/.test(source)) {
    result.problems.push({
      title: `The comma in ${source} means “or”`,
      detail: 'Write decimals with a point, such as 2.5.',
    });
  }
}

const BARE_RANGE = /^(\d{4}-\d\d-\d\d)?\.\.(\d{4}-\d\d-\d\d)?$/;

function compileWord(text: string, {context, result}: Job): Test {
  if (BARE_RANGE.test(text)) {
    result.problems.push({
      title: 'A range needs a qualifier',
      detail: 'Put updated:, closed: or a field’s name before it.',
    });
  }
  return byWord(text, context);
}

function compileTerm(term: Term, job: Job): Test | undefined {
  const {context} = job;
  const {values} = term;
  if (!term.qualifier) {
    return anyTest(values.map(({text}) => compileWord(text, job)));
  }
  const qualifier = qualifierOf(term.qualifier);
  if (asksForPresence(qualifier)) {
    noteIntent(term, job);
    return anyTest(values.map(({text}) => presence(text, term, job)));
  }

  const [subject, ...others] = new Set(
    context.projects.map(subjectFinder(term)),
  );
  const isShared = others.length === 0;
  if (isShared && !subject && !term.fieldOf) {
    return unknownQualifier(term, job);
  }
  noteIntent(term, job);
  return isShared && subject?.matchingAny && values.length > 0
    ? subject.matchingAny(values, context)
    : anyTest(values.map(value => compileValue(value, term, job)));
}

function compileCondition(condition: Condition, job: Job): Test | undefined {
  let test: Test | undefined;
  if (condition.kind === 'term') {
    test = compileTerm(condition, job);
  } else {
    const tests = condition.parts.flatMap(
      part => compileCondition(part, job) ?? [],
    );
    const join = condition.kind === 'all' ? both : either;
    test = tests.length > 0 ? tests.reduce(join) : undefined;
  }
  return test && condition.isNegated ? not(test) : test;
}

/** The one evaluator, for the search box, the Filter sheet and GitHub's views. */
export function compile(
  condition: Condition,
  context: QueryContext,
  options: Options = {},
): Compiled {
  const result: Compiled = {problems: [], questions: [], wantsClosed: false};
  // Until a project's fields are known, nothing can be called unknown.
  if (context.projects.length > 0) {
    result.test = compileCondition(condition, {...options, context, result});
  }
  return result;
}
