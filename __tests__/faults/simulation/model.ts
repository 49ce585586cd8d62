import {createLedger} from './ledger';
import {commentsOn, lineCommentsOn} from './screens';

const WORD = /word\d+x/g;
/** How long the app may take to store text once storage works again. */
const RETRY_MS = 10_000;

export const wordsIn = value => JSON.stringify(value)?.match(WORD) ?? [];

const isWrite = body => /\bmutation\b/.test(body);

export const allContents = ({repository, projects}) => [
  ...new Set([
    ...repository.issuables.values(),
    ...projects.flatMap(({items}) => items.map(({content}) => content)),
  ]),
];

/** Everything on GitHub that has a title or a body. */
export const allTexts = stage => [
  ...allContents(stage).flatMap(content => [
    content,
    ...commentsOn(content),
    ...lineCommentsOn(content),
    ...(content.mergedWith ? [{title: content.mergedWith.commitHeadline}] : []),
  ]),
  ...stage.projects.flatMap(({statusUpdates}) => statusUpdates),
];

/** What the person has done, and may therefore count on. */
export function createModel(stage) {
  const model = {
    /** Each word is typed once, so it can be followed wherever it goes. */
    words: new Map(),
    /** By key, the values that a preference may have: two if a kill cut a change short. */
    preferences: new Map(),
    /** By item id, the last field value that the app reported as saved. */
    confirmed: new Map(),
    ledger: createLedger(stage),
    underWay: new Set(),
    storageFailedAt: 0,

    /**
     * `keep` puts the word into a field, and resolves when that is stored.
     * `belongsIn` tests what the word first reaches on GitHub.
     */
    type(keep, belongsIn = () => true) {
      const word = `word${model.words.size}x`;
      const typed = {login: stage.phone.login, at: Date.now(), belongsIn};
      model.words.set(word, typed);
      keep(word)?.then(({ok}) => (typed.isStored = ok));
    },

    noteArrivals(words) {
      const texts = allTexts(stage);
      for (const word of words) {
        const typed = model.words.get(word);
        const text = texts.find(({title, body}) =>
          `${title} ${body}`.includes(word),
        );
        if (text && !typed.hasArrived) {
          typed.hasArrived = true;
          typed.isAstray = !typed.belongsIn(text);
        }
      }
    },

    async prefer(key, value, change) {
      const before = model.preferences.get(key) ?? [undefined];
      model.preferences.set(key, [...before, value]);
      const outcome = await change();
      model.preferences.set(key, outcome.ok ? [value] : before);
      return outcome;
    },

    /** Only text that storage had no chance to take may go down with the app. */
    noteKill() {
      for (const typed of model.words.values()) {
        const chanceFrom = Math.max(typed.at, model.storageFailedAt);
        typed.mayBeLost ??=
          !typed.isStored && Date.now() - chanceFrom < RETRY_MS;
      }
      model.ledger.cutOff();
      model.confirmed.clear();
      model.underWay.clear();
    },
  };
  stage.network.onArrival = ({data}) =>
    isWrite(data) && model.ledger.noteTheirChanges();
  stage.network.onHandled = ({data}, sentAt) => {
    if (isWrite(data)) {
      model.ledger.noteAppsChanges(sentAt);
    }
    const words = wordsIn(data);
    return words.length > 0 && model.noteArrivals(words);
  };
  return model;
}
