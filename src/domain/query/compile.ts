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
  /** GitHub wrote the filter, so it knows whatever this app doesn't. */
  isFromGitHub?: boolean;
}

interface Job extends Options {
  context: QueryContext;
  result: Compiled;
}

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

function presence(qualifier: string, name: string, job: Job): Test {
  const key = qualifierOf(name);
  let isSet = acrossProjects(
    job.context.projects,
    project => subjectIn(project, key),
    subject => subject.isSet,
  );
  if (!isSet && (job.isFromGitHub || REMOTE_QUALIFIERS.includes(key))) {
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
  if (job.isFromGitHub || REMOTE_QUALIFIERS.includes(qualifier)) {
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
  if (job.isFromGitHub && CONTENT_SUBJECTS.has(qualifier)) {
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
  const closed = term.isNegated ? /^is:open/ : /^reason:|^is:.*(closed|merged)/;
  result.wantsClosed ||= closed.test(source);
  if (/(?:[<>]=?|\.\.)\d+,\d+$/.test(source)) {
    result.problems.push({
      title: `The comma in ${source} means “or”`,
      detail: 'Write decimals with a point, such as 2.5.',
    });
  }
}

function compileTerm(term: Term, job: Job): Test | undefined {
  const {context} = job;
  const {values} = term;
  if (!term.qualifier) {
    return anyTest(values.map(({text}) => byWord(text, context)));
  }
  const qualifier = qualifierOf(term.qualifier);
  if (asksForPresence(qualifier)) {
    return anyTest(values.map(({text}) => presence(qualifier, text, job)));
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
