import {parse} from 'graphql/language';
import {monotonicNow} from '../../../domain/clock';
import {Failure, type FailureKind} from '../../../domain/failure';
import type {Answer} from './answer';
import {
  optionalFieldsAt,
  optionalFieldsIn,
  textWithout,
  type OptionalField,
} from './optionalFields';

export interface Reply<Data> extends Omit<Answer<Data>, 'data'> {
  data?: Data | null;
}

type Path = readonly (string | number)[];

const ASK_AGAIN_AFTER_MS = 60_000;

const REFUSALS: FailureKind[] = ['rejected', 'missingScope'];
/** These are reported as missing details. Other failures, such as a rate limit, keep their own message. */
const FIELD_FAULTS: FailureKind[] = [...REFUSALS, 'server', 'forbidden'];

const SUBJECTS: [RegExp, string][] = [
  [/^viewerCan|^(is|has)[A-Z]|^locked|^projectsV2/, 'permissions'],
  [/^subIssues|^parent/, 'sub-issues'],
  [/^block|^issueDependencies/, 'dependencies'],
  [/^clos.*References/, 'links between issues and pull requests'],
  [/issueField/i, 'issue fields'],
  [/^issueType/, 'issue types'],
  [/^statusCheck/, 'checks'],
  [/events$/i, 'activity'],
  [/review/i, 'reviews'],
  [/^bodyHTML|^avatarUrl/, 'images'],
  [/^views/, 'the project’s views'],
];

function absenceOf(optionalFields: OptionalField[]): Failure[] {
  const subjects = new Set(
    optionalFields.map(
      ({name}) =>
        SUBJECTS.find(([names]) => names.test(name))?.[1] ?? 'other details',
    ),
  );
  return subjects.size > 0
    ? [new Failure('incomplete', [...subjects].join(', '))]
    : [];
}

const valueAt = (data: unknown, path: Path): unknown =>
  path.reduce((value, key) => value && Reflect.get(value, key), data);

/** The optional fields inside which an error occurred, and whether its null spread beyond them. */
function failedOptionalFields(
  asked: OptionalField[],
  data: unknown,
  {kind, facts}: Failure,
) {
  const path = FIELD_FAULTS.includes(kind) ? (facts.path ?? []) : [];
  const depth = Math.max(-1, ...asked.map(({name}) => path.lastIndexOf(name)));
  return {
    optionalFields: asked.filter(({name}) => name === path[depth]),
    hasSpread: !valueAt(data, path.slice(0, depth)),
  };
}

/**
 * Keeps a secondary field from taking the rest with it. One that an older
 * Enterprise Server lacks fails the whole operation, and one that may not be
 * null empties its parent when it fails. Either is left out from then on.
 */
export function createOptionalFieldGuard() {
  const leftOut = new Map<string, {until: number; isMissed: boolean}>();
  const isLeftOut = ({id}: OptionalField) =>
    monotonicNow() < (leftOut.get(id)?.until ?? 0);

  function leaveOut(
    optionalFields: OptionalField[],
    forMs: number,
    isMissed: boolean,
  ) {
    const until = monotonicNow() + forMs;
    optionalFields.forEach(({id}) => leftOut.set(id, {until, isMissed}));
  }

  function shorten(whole: string) {
    const document = leftOut.size > 0 ? parse(whole) : undefined;
    const omitted = document
      ? optionalFieldsIn(document).filter(isLeftOut)
      : [];
    return {
      text: document && omitted[0] ? textWithout(document, omitted) : whole,
      missed: omitted.filter(({id}) => leftOut.get(id)?.isMissed),
    };
  }

  /** Whether an operation that failed validation may pass without some optional fields. */
  function learnFromRefusal(text: string, failures: Failure[]): boolean {
    const document = parse(text);
    const culprits = failures.map(({kind, facts: {refusedLine: line}}) =>
      line && REFUSALS.includes(kind) ? optionalFieldsAt(document, {line}) : [],
    );
    const lacksScope = failures.some(({kind}) => kind === 'missingScope');
    if (
      lacksScope &&
      culprits.some(optionalFields => optionalFields.length === 0)
    ) {
      return false;
    }
    // A field that the host's schema lacks needs no notice.
    leaveOut(culprits.flat(), Infinity, lacksScope);
    return culprits.flat().length > 0;
  }

  return async function guarded<Data>(
    whole: string,
    send: (text: string) => Promise<Reply<Data>>,
  ): Promise<Reply<Data>> {
    const {text, missed} = shorten(whole);
    const {data, failures, omission} = await send(text);
    if (failures.some(({facts}) => facts.refusedLine)) {
      return learnFromRefusal(text, failures)
        ? guarded(whole, send)
        : {failures};
    }

    const asked = failures.length > 0 ? optionalFieldsIn(parse(text)) : [];
    const holes = failures.map(failure =>
      failedOptionalFields(asked, data, failure),
    );
    const culprits = holes.flatMap(hole =>
      hole.hasSpread ? hole.optionalFields : [],
    );
    leaveOut(culprits, ASK_AGAIN_AFTER_MS, true);
    // A write has happened by now, so only a read may be repeated.
    if (culprits.length > 0 && /^\s*query/.test(whole)) {
      return guarded(whole, send);
    }
    if (!Object.values(data ?? {}).some(Boolean)) {
      return {data, failures};
    }
    const others = failures.filter(
      (_, index) => !holes[index]?.optionalFields.length,
    );
    const absent = [
      ...missed,
      ...holes.flatMap(({optionalFields}) => optionalFields),
    ];
    return {data, omission, failures: [...others, ...absenceOf(absent)]};
  };
}
