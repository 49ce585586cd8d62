import {itemOnGitHub, pickNearEnds} from './asking';
import {busyContents} from './browsing';
import {commentsOn, isDraft, isPull} from './screens';
import {
  CLAYS,
  DAYS,
  fileAfter,
  FIRINGS,
  LABELS,
  LOGINS,
  MILESTONES,
  STATUSES,
  URGENCIES,
} from './stage';

const withNote = (run, text) =>
  `${text ?? ''} note${(run.noteCount += 1)}x`.trim();

const onIssuable =
  change =>
  (run, {content}) =>
    isDraft(content) || change(run, content);

export function reword(run, content) {
  const part = run.pick(['title', 'body']);
  run.github.edit(content, {[part]: withNote(run, content[part])});
}

export const rewordComment = (run, comment) =>
  run.github.editComment(comment, withNote(run, comment.body));

export const rewordUpdate = (run, update) =>
  run.github.editStatusUpdate(update, {body: withNote(run, update.body)});

const isAtOrBelow = (issue, other) =>
  Boolean(issue) && (issue === other || isAtOrBelow(issue.parent, other));

/** What a teammate may do to a given item. */
export const theirEdits = {
  theyMove: ({github, pick}, item) =>
    github.setValue(item, 'Status', pick([...STATUSES, null]), 'jonas'),
  theyEstimate: ({github, roll}, item) =>
    github.setValue(item, 'Estimate', roll(50), 'jonas'),
  theySetUrgency: ({github, pick, personal}, item) =>
    item.content.__typename === 'Issue' &&
    item.project !== personal &&
    github.setValue(item, 'Urgency', pick(URGENCIES), 'jonas'),
  theyReschedule({github, pick}, item) {
    const name = pick(['Start', 'Target', 'Firing']);
    const value = pick([...(name === 'Firing' ? FIRINGS : DAYS), null]);
    github.setValue(item, name, value, 'jonas');
  },
  theySetParent({github, pick, issues}, {content}) {
    const parent = pick([issues[0], issues[2], null]);
    if (content.__typename === 'Issue' && !isAtOrBelow(parent, content)) {
      github.setParent(content, parent);
    }
  },
  theyPickClays: ({github, pick, few}, item) =>
    github.setValue(
      item,
      'Clays',
      [...new Set([pick(CLAYS), ...few(CLAYS)])],
      'jonas',
    ),
  theyAddNote(run, item) {
    const notes = withNote(run, run.github.fieldValue(item, 'Notes'));
    run.github.setValue(item, 'Notes', notes, 'jonas');
  },
  theyReorder: (run, item) =>
    run.github.moveItem(item, pickNearEnds(run, item.project.items)),
  theyArchiveOrRestore: ({github}, item) =>
    github.setArchived(item, !item.isArchived),
  theyRemove: ({github}, item) => github.removeItem(item),
  theyConvert: ({github, repository}, item) =>
    isDraft(item.content) && github.convertDraft(item, repository, 'jonas'),
  theyReword: (run, {content}) => reword(run, content),
  theyAssign: ({github, few}, {content}) =>
    github.edit(content, {assignees: few(LOGINS)}),
  theyTriage: onIssuable(({github, few, pick}, issuable) =>
    github.edit(issuable, {
      labels: few(LABELS),
      milestone: pick([...MILESTONES, null]),
    }),
  ),
  theyCloseOrReopen: onIssuable(({github}, issuable) =>
    issuable.state === 'OPEN'
      ? github.close(issuable)
      : github.reopen(issuable),
  ),
  theyComment: onIssuable(({github}, issuable) =>
    github.addComment(issuable, `Comment ${issuable.entries.length}`, 'jonas'),
  ),
  theyPush: ({github}, {content}) =>
    isPull(content) &&
    content.state === 'OPEN' &&
    github.pushCommit(content, [fileAfter(content.oids.length)]),
  theyEditComment(run, {content}) {
    const [first] = commentsOn(content);
    return first && rewordComment(run, first);
  },
};

/** Half the time, a teammate gets in first, while a sheet or a toast is open. */
export function meanwhile(run, itemId, ...names) {
  const item = itemOnGitHub(run, itemId);
  if (item && run.roll(2)) {
    run.model.ledger.byTeammate(() => theirEdits[run.pick(names)](run, item));
  }
}

const pickProject = ({pick, phone, projects}) =>
  pick([...(phone.screen?.projects ?? []), pick(projects)]);

/** Most likely on an item that the person is looking at. */
const onSomeItem = edit => run => {
  const {items} = run.phone.screen?.content ?? pickProject(run);
  const item = itemOnGitHub(
    run,
    run.roll(3) ? pickNearEnds(run, items)?.id : run.lastItemId,
  );
  if (item) {
    run.model.ledger.byTeammate(() => edit(run, item));
  }
};

export const teammates = {
  ...Object.fromEntries(
    Object.entries(theirEdits).map(([name, edit]) => [name, onSomeItem(edit)]),
  ),
  theyRetitleNewest({github, repository}) {
    const newest = repository.issuables.get(repository.lastNumber);
    github.edit(newest, {title: `${newest.title} [triaged]`});
  },
  theyAdd(run) {
    const project = pickProject(run);
    const content = run.pick(busyContents(run));
    if (isDraft(content)) {
      run.github.addDraft(project, {title: 'Their idea'}, {}, 'jonas');
    } else if (!content.items.some(item => item.project === project)) {
      run.github.addItem(project, content, {}, 'jonas');
    }
  },
};
