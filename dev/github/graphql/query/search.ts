import {canSee} from '../access';
import type {Caller} from '../context';
import {apiError} from '../errors';
import {commentsOf, reviewsOf} from '../../world/conversations';
import {allIssuables, sameName} from '../../world/find';
import type {Repository, Issuable} from '../../world/model';
import {DAY} from '../../world/time';
import {
  compile,
  negatedIf,
  rangeTest,
  readTerm,
  tokenize,
  wordsOf,
  type Term,
  type Test,
} from './syntax';
import {reasonOf, traitsOf} from './traits';

const MAX_TEXT = 256;
const MAX_OPERATORS = 5;
const PLACE_KEYS = ['repo', 'org', 'user', 'owner'];
const OPTION_KEYS = ['in', 'sort', 'fork'];

type Qualifiers<Subject> = Map<
  string,
  (subject: Subject) => (string | undefined)[]
>;

const ownerLogin = ({owner}: Repository) => [owner.login];
const privacy = ({isPrivate}: Repository) => [isPrivate ? 'private' : 'public'];

const REPOSITORY_QUALIFIERS: Qualifiers<Repository> = new Map(
  Object.entries({
    repo: ({nameWithOwner}: Repository) => [nameWithOwner],
    org: ownerLogin,
    user: ownerLogin,
    owner: ownerLogin,
    archived: ({isArchived}: Repository) => [String(isArchived)],
    is: privacy,
  }),
);

const logins = (people: ({login: string} | null)[]) =>
  people.map(person => person?.login);
const reviewersOf = (issuable: Issuable) =>
  issuable.__typename === 'PullRequest' ? issuable.reviewers : [];
const commenters = (issuable: Issuable) =>
  logins(commentsOf(issuable).map(({author}) => author));
const mentioned = (issuable: Issuable) =>
  [issuable, ...commentsOf(issuable)].flatMap(
    ({body}) => body.match(/(?<=@)[\w-]+/g) ?? [],
  );

const ISSUABLE_QUALIFIERS: Qualifiers<Issuable> = new Map([
  ...[...REPOSITORY_QUALIFIERS].map(
    ([key, read]) =>
      [key, (issuable: Issuable) => read(issuable.repository)] as const,
  ),
  ...Object.entries<(issuable: Issuable) => (string | undefined)[]>({
    is: issuable => [...traitsOf(issuable), ...privacy(issuable.repository)],
    type: issuable => [
      ...traitsOf(issuable),
      issuable.__typename === 'Issue' ? issuable.issueType?.name : undefined,
    ],
    state: traitsOf,
    reason: reasonOf,
    draft: issuable => [String(traitsOf(issuable).includes('draft'))],
    author: ({author}) => [author?.login],
    assignee: ({assignees}) => logins(assignees),
    commenter: commenters,
    mentions: mentioned,
    involves: issuable => [
      ...logins([issuable.author, ...issuable.assignees]),
      ...commenters(issuable),
      ...mentioned(issuable),
    ],
    label: ({labels}) => labels.map(({name}) => name),
    milestone: ({milestone}) => (milestone ? [milestone.title] : []),
    project: ({items}) =>
      items.map(({project}) => `${project.owner.login}/${project.number}`),
    'review-requested': issuable =>
      logins(
        reviewersOf(issuable).flatMap(reviewer =>
          reviewer.__typename === 'Team' ? reviewer.members : reviewer,
        ),
      ),
    'user-review-requested': issuable =>
      logins(
        reviewersOf(issuable).filter(
          reviewer => reviewer.__typename === 'User',
        ),
      ),
    'reviewed-by': issuable =>
      logins(reviewsOf(issuable).map(({author}) => author)),
  }),
]);

const optionOf = (terms: Term[], name: string) =>
  terms.findLast(({key}) => key === name)?.values;

/** An unknown qualifier is searched for as text. */
function termTest<Subject>(
  {viewer}: Caller,
  qualifiers: Qualifiers<Subject>,
  {key, values}: Term,
  textTest: (text: string) => Test<Subject>,
): Test<Subject> {
  if (key && OPTION_KEYS.includes(key)) {
    return () => true;
  }
  if (key === 'no') {
    return subject =>
      values.every(name => qualifiers.get(name)?.(subject).length === 0);
  }
  const read = qualifiers.get(key ?? '');
  if (!read) {
    return textTest([key, ...values].join(' ').trim());
  }
  const wanted = values.map(value => (value === '@me' ? viewer.login : value));
  return subject =>
    read(subject).some(
      held => held && wanted.some(value => sameName(value, held)),
    );
}

/** Every term must hold, except that any one of the places will do. */
function plainTest<Subject>(
  terms: Term[],
  testFor: (term: Term) => Test<Subject>,
): Test<Subject> {
  const isPlace = ({key, isNegated}: Term) =>
    !isNegated && PLACE_KEYS.includes(key ?? '');
  const places = terms.filter(isPlace).map(testFor);
  const others = terms
    .filter(term => !isPlace(term))
    .map(term => negatedIf(term.isNegated, testFor(term)));
  return subject =>
    terms.length > 0 &&
    (places.length === 0 || places.some(test => test(subject))) &&
    others.every(test => test(subject));
}

function readTerms(query: string) {
  const tokens = tokenize(query);
  const isOperator = (token: string) => /^(AND|OR|NOT)$/.test(token);
  const text = tokens.filter(
    token => !isOperator(token) && !readTerm(token).key,
  );
  if (text.join(' ').length > MAX_TEXT) {
    throw apiError(
      'INVALID',
      `The search is longer than ${MAX_TEXT} characters.`,
    );
  }
  if (tokens.filter(isOperator).length > MAX_OPERATORS) {
    throw apiError(
      'INVALID',
      'More than five AND / OR / NOT operators were used.',
    );
  }
  return tokens.map(readTerm);
}

function stampTest(
  key: 'createdAt' | 'updatedAt',
  range: string,
): Test<Issuable> {
  const unit = range.includes('t') ? 1 : DAY;
  const holds = rangeTest(range, bound =>
    Math.floor(Date.parse(bound.toUpperCase()) / unit),
  );
  return issuable => holds(Math.floor(issuable[key] / unit));
}

export function searchIssuables(
  caller: Caller,
  query: string,
  {advanced = false} = {},
) {
  const terms = readTerms(query);
  if (
    !advanced &&
    tokenize(query).includes('(') &&
    tokenize(query).includes('OR')
  ) {
    return [];
  }
  const parts = optionOf(terms, 'in') ?? ['title', 'body', 'comments'];
  const wholeWords = (text: string) => (issuable: Issuable) => {
    const texts: Record<string, string> = {
      title: issuable.title,
      body: issuable.body,
      comments: commentsOf(issuable)
        .map(({body}) => body)
        .join(' '),
    };
    const words = wordsOf(parts.map(part => texts[part]).join(' '));
    return wordsOf(text).every(word => words.includes(word));
  };
  const testFor = (term: Term) =>
    term.key === 'created' || term.key === 'updated'
      ? stampTest(`${term.key}At`, term.values.join())
      : termTest(caller, ISSUABLE_QUALIFIERS, term, wholeWords);
  const test = advanced ? compile(query, testFor) : plainTest(terms, testFor);

  const stale = caller.world.lag.staleIssuables();
  const [sort = 'created-desc'] = optionOf(terms, 'sort') ?? [];
  const key = sort.startsWith('updated') ? 'updatedAt' : 'createdAt';
  const direction = sort.endsWith('-asc') ? 1 : -1;
  return allIssuables(caller.world)
    .filter(issuable => {
      const indexed = stale.has(issuable) ? stale.get(issuable) : issuable;
      return indexed && test(indexed) && canSee(caller, issuable);
    })
    .sort(
      (a, b) => direction * (a[key] - b[key] || a.databaseId - b.databaseId),
    );
}

export function searchRepositories(caller: Caller, query: string) {
  const terms = readTerms(query);
  const withDescription =
    optionOf(terms, 'in')?.includes('description') ?? true;
  const inName = (text: string) => (repository: Repository) =>
    `${text.includes('/') ? repository.nameWithOwner : repository.name} ${(withDescription && repository.description) || ''}`
      .toLowerCase()
      .includes(text);
  const test = plainTest(terms, term =>
    termTest(caller, REPOSITORY_QUALIFIERS, term, inName),
  );
  return [...caller.world.repositories.values()].filter(
    repository => canSee(caller, repository) && test(repository),
  );
}
