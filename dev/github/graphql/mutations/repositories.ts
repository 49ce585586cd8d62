import {addLabel} from '../../world/accounts';
import {sameName} from '../../world/find';
import {close} from '../../world/issuables';
import {deleteIssue} from '../../world/items';
import {pullsOf, removeBranch} from '../../world/merging';
import type {
  Branch,
  ChangedFile,
  Issue,
  Label,
  Repository,
} from '../../world/model';
import {addPullRequest} from '../../world/pulls';
import {digest} from '../../world/world';
import {demand, load} from '../access';
import type {Call, Mutations} from '../context';
import {apiError, unprocessable} from '../errors';
import {refuseOthers, validBody, validTitle} from './checks';

interface CommitInput {
  branch: {id: string};
  expectedHeadOid: string;
  fileChanges?: {additions: {path: string; contents: string}[]} | null;
}

interface PullRequestInput {
  repositoryId: string;
  baseRefName: string;
  headRefName: string;
  title: string;
  body?: string | null;
  draft: boolean;
}

function writableRepository(call: Call, id: string) {
  const repository = load<Repository>(call, id, 'Repository');
  demand(call, repository, 'WRITE');
  return repository;
}

function writable<Node extends Branch | Label>(
  call: Call,
  id: string,
  type: Node['__typename'],
) {
  const node = load<Node>(call, id, type);
  demand(call, node.repository, 'WRITE');
  return node;
}

function addedFile(path: string, base64: string): ChangedFile {
  const lines = Buffer.from(base64, 'base64')
    .toString()
    .replace(/\n$/, '')
    .split('\n');
  return {
    path,
    status: 'added',
    additions: lines.length,
    deletions: 0,
    patch: [`@@ -0,0 +1,${lines.length} @@`, ...lines].join('\n+'),
  };
}

export const repositoryMutations: Mutations = {
  createLabel: (
    {
      repositoryId,
      name,
      color,
      ...others
    }: {repositoryId: string; name: string; color: string},
    call,
  ) => {
    refuseOthers(others);
    const repository = writableRepository(call, repositoryId);
    if (repository.labels.some(label => sameName(label.name, name))) {
      throw unprocessable('Name has already been taken');
    }
    return {label: addLabel(call.world, repository, name, {color})};
  },

  deleteLabel: ({id}: {id: string}, call) => {
    const {repository} = writable<Label>(call, id, 'Label');
    for (const holder of [repository, ...repository.issuables.values()]) {
      holder.labels = holder.labels.filter(label => label.id !== id);
    }
    call.world.nodes.delete(id);
    return {};
  },

  deleteIssue: ({issueId}: {issueId: string}, call) => {
    const issue = load<Issue>(call, issueId, 'Issue');
    demand(call, issue.repository, 'ADMIN');
    deleteIssue(call.world, issue);
    return {repository: issue.repository};
  },

  createRef: (
    input: {repositoryId: string; name: string; oid: string},
    call,
  ) => {
    const repository = writableRepository(call, input.repositoryId);
    const name = /^refs\/heads\/(\S+)$/.exec(input.name)?.[1];
    if (!name || repository.branches.some(branch => branch.name === name)) {
      throw unprocessable(`"${input.name}" is not a valid new ref name.`);
    }
    const ref = call.world.create<Branch>('Ref', {
      repository,
      name,
      oid: input.oid,
      files: [],
    });
    repository.branches.push(ref);
    return {ref};
  },

  deleteRef: ({refId}: {refId: string}, call) => {
    const branch = writable<Branch>(call, refId, 'Ref');
    removeBranch(call.world, branch);
    // Unlike the button on GitHub's site, this retargets nothing.
    pullsOf(branch.repository)
      .filter(
        ({state, baseRefName, headRefName}) =>
          state === 'OPEN' && [baseRefName, headRefName].includes(branch.name),
      )
      .forEach(pull => close(call.world, pull, {by: call.viewer}));
    return {};
  },

  createCommitOnBranch: (input: CommitInput, call) => {
    const ref = writable<Branch>(call, input.branch.id, 'Ref');
    if (ref.oid !== input.expectedHeadOid) {
      throw apiError(
        'STALE_DATA',
        `Expected branch to point to "${input.expectedHeadOid}" but it did not.`,
      );
    }
    const additions = input.fileChanges?.additions ?? [];
    ref.files.push(
      ...additions.map(({path, contents}) => addedFile(path, contents)),
    );
    ref.oid = digest(call.world.shortId());
    // A closed pull request keeps its head.
    pullsOf(ref.repository)
      .filter(pull => pull.headBranchId === ref.id && pull.state !== 'OPEN')
      .forEach(pull => (pull.laterHeadOid = ref.oid));
    return {ref};
  },

  createPullRequest: (input: PullRequestInput, call) => {
    const repository = writableRepository(call, input.repositoryId);
    const head = repository.branches.find(
      ({name}) => name === input.headRefName,
    );
    if (!head?.files.length) {
      throw unprocessable(
        `No commits between ${input.baseRefName} and ${input.headRefName}`,
      );
    }
    const pull = addPullRequest(call.world, repository, {
      title: validTitle(input.title),
      body: validBody(input.body),
      author: call.viewer,
      isDraft: input.draft,
      files: head.files,
    });
    return {
      pullRequest: Object.assign(pull, {
        baseRefName: input.baseRefName,
        headRefName: head.name,
        headBranchId: head.id,
        headRefOid: head.oid,
        oids: [head.oid],
      }),
    };
  },
};
