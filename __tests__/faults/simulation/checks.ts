import {unsavedEditOf} from '../../../src/stores/content/unsavedEdits';
import {preferencesShown} from './browsing';
import {allContents, wordsIn} from './model';
import {commentsOn, isPublished, lineCommentsOn, shownValue} from './screens';
import {changedLineAfter} from './stage';

const repeatsIn = list =>
  list.length === new Set(list).size
    ? []
    : list.filter((value, index) => list.indexOf(value) !== index);

function expectNone(complaint, offenders) {
  if (offenders.length > 0) {
    throw new Error(`${complaint}: ${offenders.join(', ')}`);
  }
}

export function expectSameAsGitHub({phone, github}) {
  const {name, shown, actual} = phone.screen;
  expect({[name]: shown(phone)}).toEqual({[name]: actual(github, phone.login)});
}

export function expectNothingTwice(run) {
  const contents = allContents(run);
  const made = [
    ...contents,
    ...contents.flatMap(lineCommentsOn),
    ...run.small.statusUpdates,
  ];
  expectNone(
    'Created twice',
    repeatsIn(wordsIn(made.map(({title, body}) => [title, body]))),
  );
  expectNone(
    'Posted twice',
    contents.flatMap(content =>
      repeatsIn(commentsOn(content).flatMap(({body}) => body || [])),
    ),
  );
  expectNone(
    'Listed twice',
    repeatsIn(run.phone.entries().map(({item}) => item.id)),
  );
}

export function expectGitHubAsAsked({model, pulls}) {
  expectNone('Not as asked', model.ledger.faults());
  expectNone(
    'Arrived in the wrong place',
    [...model.words.keys()].filter(word => model.words.get(word).isAstray),
  );
  expectNone(
    'Published on the wrong line',
    pulls.flatMap(({threads, oids}) =>
      threads
        .filter(({line, oid}) => line !== changedLineAfter(oids.indexOf(oid)))
        .flatMap(({comments}) => comments.filter(isPublished))
        .map(({body}) => body),
    ),
  );
}

/** The item in view leads to its unsaved edit, also if that was typed while it was a draft. */
export function expectEditInReach({phone}, key) {
  if (key.startsWith('edit/') && phone.screen.content.items.length > 0) {
    expect(
      unsavedEditOf(phone.account, phone.screen.content.id).get(),
    ).toBeDefined();
  }
}

/** No slow or lagging read takes back an edit that GitHub confirmed and still has. */
export function expectEditsToStand({model, phone, github}) {
  if ([...model.underWay].some(({isEdit}) => isEdit)) {
    return;
  }
  const undone = [...model.confirmed.values()].filter(
    ({account, item, field, value, updatedAt}) => {
      const shown = phone.records().items.get(item.id);
      return (
        shown &&
        account === phone.account &&
        item.updatedAt === updatedAt &&
        github.fieldValue(item, field.name) === value &&
        shownValue(shown, field) !== value
      );
    },
  );
  expectNone(
    'Edit undone',
    undone.map(({item, field}) => `${field.name} of ${item.id}`),
  );
}

export function expectOnlyOwnText({model, phone}) {
  expectNone(
    'Another account’s text',
    wordsIn(phone.unsent().values).filter(word => {
      const {login, hasArrived} = model.words.get(word);
      return login !== phone.login && !hasArrived;
    }),
  );
}

export function expectNoTextGone({model, phone}) {
  const kept = wordsIn(
    Object.values(phone.unsent().values).map(({title, body, text, edited}) => [
      title,
      body,
      text,
      edited,
    ]),
  );
  expectNone(
    'Text gone',
    [...model.words]
      .filter(([, {login}]) => login === phone.login)
      .filter(([, {hasArrived, mayBeLost}]) => !hasArrived && !mayBeLost)
      .map(([word]) => word)
      .filter(word => !kept.includes(word)),
  );
}

export function expectPreferencesKept({model, phone}) {
  const shown = preferencesShown(phone.preferences(), phone.login);
  expectNone(
    'Preference changed',
    [...model.preferences]
      .filter(([key]) => key === 'compact' || key.startsWith(`${phone.login}:`))
      .filter(([key, allowed]) => !allowed.includes(shown.get(key)))
      .map(([key]) => key),
  );
}

export function expectNoSurprises({failures}) {
  expectNone(
    'Unexpected failure',
    failures.filter(({kind}) => kind === 'unexpected'),
  );
}
