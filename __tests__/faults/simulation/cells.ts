import {commentsOn, isDraft} from './screens';

// A cell is the smallest thing on GitHub that someone can mean to change:
// `<subject>/<aspect>` for one value, `<subject>/<aspect>/<member>` for one
// member of a set or one word of a text. An empty cell holds null.

const WORD = /(word|note)\d+x/g;

/** The person's words and the teammates' notes, each of which is typed once. */
export const marksIn = text => text?.match(WORD) ?? [];

const membersOf = (aspect, names) =>
  names.map(name => [`${aspect}/${name}`, true]);

function fieldCells({name, dataType, options, iterations}, value) {
  const nameOf = id => options.find(option => option.id === id).name;
  switch (dataType) {
    case 'TEXT':
      return membersOf(name, marksIn(value));
    case 'MULTI_SELECT':
      return membersOf(name, value.map(nameOf));
    case 'SINGLE_SELECT':
      return [[name, nameOf(value)]];
    case 'ITERATION':
      return [[name, iterations.find(({id}) => id === value).title]];
    default:
      return [[name, value]];
  }
}

const itemCells = (item, place) => [
  ['exists', true],
  ['draft', isDraft(item.content) || null],
  ['archived', item.isArchived || null],
  ['place', place],
  ...[...item.values].flatMap(([field, {value}]) => fieldCells(field, value)),
];

const contentCells = ({title, body, assignees, labels = [], ...content}) => [
  ['closed', content.state === 'CLOSED' || null],
  ['merged', content.state === 'MERGED' ? content.headRefOid : null],
  ['milestone', content.milestone?.title],
  ['issueType', content.issueType?.name],
  ['parent', content.parent?.id],
  ...membersOf('text', marksIn(`${title} ${body}`)),
  ...membersOf(
    'assignees',
    assignees.map(({login}) => login),
  ),
  ...membersOf(
    'labels',
    labels.map(({name}) => name),
  ),
  ...[...(content.values ?? [])].flatMap(([field, value]) =>
    fieldCells(field, value),
  ),
];

export function createCellReader({github, projects, repository}) {
  const subjects = new Map();
  const firstContents = new Map();
  let last = {held: new Map(), at: 0};
  const subjectOf = id => subjects.get(id) ?? id;

  /** A new draft goes by its word, which is known before its id. A converted draft stays one subject. */
  function name({id, content}) {
    if (!firstContents.has(id)) {
      firstContents.set(id, content.id);
      subjects.set(id, (isDraft(content) && marksIn(content.title)[0]) || id);
    }
    if (firstContents.get(id) !== content.id) {
      subjects.set(content.id, firstContents.get(id));
    }
  }

  /** By subject, its cells' values. */
  function read() {
    const held = new Map();
    const contents = new Set(repository.issuables.values());
    const unchanged = ({id, updatedAt}) =>
      updatedAt < last.at ? last.held.get(subjectOf(id)) : undefined;
    for (const {items} of projects) {
      items.forEach((item, index) => {
        name(item);
        contents.add(item.content);
        const place = items[index - 1]?.id ?? 'top';
        const known = unchanged(item);
        held.set(
          subjectOf(item.id),
          known?.get('place') === place
            ? known
            : new Map(itemCells(item, place)),
        );
      });
    }
    for (const content of contents) {
      held.set(
        subjectOf(content.id),
        unchanged(content) ?? new Map(contentCells(content)),
      );
    }
    for (const {id, body} of [
      ...[...contents].flatMap(commentsOn),
      ...projects.flatMap(({statusUpdates}) => statusUpdates),
    ]) {
      held.set(id, new Map(membersOf('text', marksIn(body))));
    }
    last = {held, at: github.now()};
    return held;
  }

  return {read, cell: (id, ...aspect) => [subjectOf(id), ...aspect].join('/')};
}
