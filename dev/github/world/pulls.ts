import {changeContent, recordEvent} from './changes';
import {changedFile, type FileSeed} from './diffs';
import * as find from './find';
import type {Ref} from './find';
import {
  close,
  fileIssuable,
  issuableParts,
  type IssuableSeed,
} from './issuables';
import type {Actor, Issue, PullRequest, Repository, Team} from './model';
import {digest, type World} from './world';

export interface PullSeed
  extends
    IssuableSeed,
    Partial<
      Pick<PullRequest, 'state' | 'isDraft' | 'checks' | 'commitStatuses'>
    > {
  /** Issues that it links by a closing keyword. */
  closes?: Ref<Issue>[];
  reviewers?: Ref<Actor | Team>[];
  files?: FileSeed[];
}

function link(world: World, pull: PullRequest, issue: Issue) {
  pull.closes.push(issue);
  issue.linkedPulls.push(pull);
  world.announce('Pull request linked to issue', issue.items);
}

function recordHeadCommit(world: World, pull: PullRequest) {
  const {author, headRefOid: oid} = pull;
  recordEvent(world, pull, 'PullRequestCommit', author, {
    commit: {
      pull,
      oid,
      committedDate: world.now(),
      author: {
        name: author?.login ?? null,
        user: author?.__typename === 'User' ? author : null,
      },
    },
  });
}

export function addPullRequest(
  world: World,
  within: Ref<Repository>,
  seed: PullSeed,
) {
  const parts = issuableParts(world, within, seed);
  const {state = 'OPEN', isDraft = false, checks = {}} = seed;
  const headRefOid = digest(world.shortId());
  const pull = world.create<PullRequest>('PullRequest', {
    ...parts,
    state,
    isDraft,
    checks,
    laterCheckRuns: [],
    earlierFiles: new Map(),
    viewedFiles: new Map(),
    threads: [],
    commitStatuses: seed.commitStatuses ?? {},
    mergedAt: state === 'MERGED' ? world.now() : null,
    mergedBy: state === 'MERGED' ? parts.author : null,
    baseRefName: 'main',
    headRefName: seed.title.toLowerCase().split(/\W+/).slice(0, 3).join('-'),
    headRefOid,
    oids: [headRefOid],
    closes: [],
    reviewers: (seed.reviewers ?? []).map(ref =>
      typeof ref === 'string' ? find.user(world, ref) : ref,
    ),
    files: (seed.files ?? []).map(changedFile),
  });
  fileIssuable(world, pull);
  recordHeadCommit(world, pull);
  for (const ref of seed.closes ?? []) {
    const issue = find.issue(world, ref);
    link(world, pull, issue);
    recordEvent(world, issue, 'CrossReferencedEvent', pull.author, {
      source: pull,
      target: issue,
      willCloseTarget: true,
      referencedAt: world.now(),
    });
  }
  return pull;
}

/** Links by hand, which moves no stamp on either side. */
export function linkPullRequest(
  world: World,
  pullRef: Ref<PullRequest>,
  issueRef: Ref<Issue>,
) {
  const pull = find.pull(world, pullRef);
  const issue = find.issue(world, issueRef);
  link(world, pull, issue);
  recordEvent(world, issue, 'ConnectedEvent', pull.author, {
    source: issue,
    subject: pull,
  });
  recordEvent(world, pull, 'ConnectedEvent', pull.author, {
    source: pull,
    subject: issue,
  });
}

const draftSetter =
  (isDraft: boolean) => (world: World, ref: Ref<PullRequest>) => {
    const pull = find.pull(world, ref);
    if (pull.isDraft !== isDraft) {
      changeContent(world, pull, {isDraft});
      recordEvent(
        world,
        pull,
        isDraft ? 'ConvertToDraftEvent' : 'ReadyForReviewEvent',
        pull.author,
      );
    }
  };

export const markReady = draftSetter(false);
export const markDraft = draftSetter(true);

export function pushCommit(
  world: World,
  ref: Ref<PullRequest>,
  files?: FileSeed[],
  {isForced = false} = {},
) {
  const pull = find.pull(world, ref);
  const headRefOid = digest(world.shortId());
  pull.earlierFiles.set(pull.headRefOid, pull.files);
  changeContent(world, pull, {
    headRefOid,
    oids: [...(isForced ? [] : pull.oids), headRefOid],
    files: files?.map(changedFile) ?? pull.files,
  });
  recordHeadCommit(world, pull);
  if (isForced) {
    recordEvent(world, pull, 'HeadRefForcePushedEvent', pull.author);
  }
  return headRefOid;
}

/** Merges, and closes the linked issues. */
export function merge(
  world: World,
  ref: Ref<PullRequest>,
  by: Ref<Actor> = world.viewer,
) {
  const pull = find.pull(world, ref);
  const mergedBy = find.actor(world, by);
  const now = world.now();
  changeContent(world, pull, {
    state: 'MERGED',
    isDraft: false,
    mergedAt: now,
    closedAt: now,
    mergedBy,
  });
  recordEvent(world, pull, 'MergedEvent', mergedBy, {mergeRefName: 'main'});
  recordEvent(world, pull, 'ClosedEvent', mergedBy, {
    stateReason: null,
    duplicateOf: null,
  });
  world.announce('Pull request merged', pull.items);
  pull.closes
    .filter(issue => issue.state === 'OPEN')
    .forEach(issue => close(world, issue, {by}));
}
