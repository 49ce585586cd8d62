import {isSameList} from '../lists';
import type {Content} from '.';

/** Given what a row says of a label's `name` or the like, tells what holds now. */
export type CurrentName = <Value>(
  id: string,
  member: string,
  value: Value,
) => Value;

const withMember = <Part, Key extends keyof Part>(
  part: Part,
  key: Key,
  value: Part[Key],
): Part => (value === part[key] ? part : {...part, [key]: value});

/**
 * A row repeats the names of its labels, people, milestone, type, repository and
 * parent, and GitHub changes those without stamping the row. This renews them,
 * with colours and due dates. With nothing to change, it returns the same object.
 */
export function withSharedNames(
  content: Content,
  current: CurrentName,
): Content {
  const renewed = <Part extends {id: string}>(
    part: Part,
    member: keyof Part & string,
  ) => withMember(part, member, current(part.id, member, part[member]));

  let result = content;
  function set<Key extends keyof Content>(key: Key, value: Content[Key]) {
    result = withMember(result, key, value);
  }

  const {labels, assignees, milestone, issueTypeId, repository, parent} =
    content;
  const newLabels = labels.map(it => renewed(renewed(it, 'name'), 'color'));
  set('labels', isSameList(labels, newLabels) ? labels : newLabels);
  const people = assignees.map(it => renewed(it, 'login'));
  set('assignees', isSameList(assignees, people) ? assignees : people);
  if (milestone) {
    set('milestone', renewed(renewed(milestone, 'title'), 'dueOn'));
  }
  if (issueTypeId) {
    set('issueType', current(issueTypeId, 'name', content.issueType));
  }
  if (repository) {
    set('repository', renewed(repository, 'nameWithOwner'));
  }
  const oldHome = repository?.nameWithOwner;
  const home = result.repository?.nameWithOwner;
  if (home !== oldHome) {
    set('url', content.url?.replace(`/${oldHome}/`, `/${home}/`));
  }
  if (parent) {
    // A parent's repository comes without its id, but is mostly the row's own.
    const placed =
      parent.repository !== oldHome
        ? renewed(parent, 'repository')
        : withMember(parent, 'repository', home ?? oldHome);
    set('parent', renewed(placed, 'title'));
  }
  return result;
}
