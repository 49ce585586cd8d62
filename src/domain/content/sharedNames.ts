import {weakMemoize} from '../memo';
import type {Content, Label, Milestone, Person, Repository} from '.';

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

const renewEach = <Part>(parts: Part[], renew: (part: Part) => Part) =>
  parts.some(part => renew(part) !== part) ? parts.map(renew) : parts;

/**
 * A row repeats the names of its labels, people, milestone, type, repository and
 * parent, and GitHub changes those without stamping the row. The returned function
 * renews them, with colours and due dates, and gives back a row that needs no change.
 * It checks a part that rows share only once, so make one for each pass.
 */
export function createNameRenewer(current: CurrentName) {
  const renewed = <Part extends {id: string}>(
    part: Part,
    member: keyof Part & string,
  ) => withMember(part, member, current(part.id, member, part[member]));

  const renewLabel = weakMemoize((it: Label) =>
    renewed(renewed(it, 'name'), 'color'),
  );
  const renewPerson = weakMemoize((it: Person) => renewed(it, 'login'));
  const renewMilestone = weakMemoize((it: Milestone) =>
    renewed(renewed(it, 'title'), 'dueOn'),
  );
  const renewRepository = weakMemoize((it: Repository) =>
    renewed(it, 'nameWithOwner'),
  );

  return (content: Content): Content => {
    const labels = renewEach(content.labels, renewLabel);
    const assignees = renewEach(content.assignees, renewPerson);
    const milestone = content.milestone && renewMilestone(content.milestone);
    const repository =
      content.repository && renewRepository(content.repository);
    const issueType = content.issueTypeId
      ? current(content.issueTypeId, 'name', content.issueType)
      : content.issueType;
    const oldHome = content.repository?.nameWithOwner;
    const home = repository?.nameWithOwner;
    let {parent} = content;
    if (parent) {
      // A parent's repository comes without its id, but is mostly the row's own.
      const placed =
        parent.repository !== oldHome
          ? renewed(parent, 'repository')
          : withMember(parent, 'repository', home ?? oldHome);
      parent = renewed(placed, 'title');
    }
    if (
      labels === content.labels &&
      assignees === content.assignees &&
      milestone === content.milestone &&
      repository === content.repository &&
      issueType === content.issueType &&
      parent === content.parent
    ) {
      return content;
    }
    const url = content.url?.replace(`/${oldHome}/`, `/${home}/`);
    return {
      ...content,
      labels,
      assignees,
      milestone,
      repository,
      issueType,
      parent,
      url,
    };
  };
}
