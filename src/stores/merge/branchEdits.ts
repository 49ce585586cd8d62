import {
  fetchHeadBranch,
  sendBranchDeletion,
  sendBranchUpdate,
} from '../../api/github/merge/branch';
import {Failure} from '../../domain/failure';
import {defineStep, nothingToSend, runStep, type StepMaker} from '../edit';
import {trueIfGone} from '../edit/step';
import {loaderOf} from '../resource';
import {rereadSummarySoon, reviewSummary} from '../review/review';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';
import {refreshMergeStatus} from './planMergeEdit';

const updateStep: StepMaker<{id: string; commit: string}, true> = defineStep({
  target: ({id}) => ({id, aspect: 'branch'}),

  plan: (account, {id, commit}) => ({
    send: github => sendBranchUpdate(github, id, commit).then(() => true),
    async readBack() {
      const {merge} = await refreshMergeStatus(account, id);
      const isUpdated =
        merge.headCommit !== commit && !merge.rights.updateBranch;
      return isUpdated || undefined;
    },
    apply() {
      toastsOf(account).show({message: 'GitHub is updating the branch'});
      loaderOf(account, reviewSummary, id).load('changed');
      rereadSummarySoon(account, id);
    },
  }),
});

/** The caller shows a failure. */
export const updateBranch = (account: Account, id: string, commit: string) =>
  runStep(account, updateStep({id, commit}), {isQuiet: true});

const deletionStep: StepMaker<{id: string; name: string}, true> = defineStep({
  target: ({id}) => ({id, aspect: 'branch'}),

  async plan(account, {id, name}) {
    const read = () => fetchHeadBranch(account.github, id, name);
    const apply = () =>
      loaderOf(account, reviewSummary, id).updatePart('merge', merge => ({
        ...merge,
        hasHeadBranch: false,
      }));
    const branch = await read();
    if (!branch) {
      return nothingToSend(true, apply);
    }
    if (branch.hasLaterCommits) {
      throw new Failure(
        'rejected',
        `${name} has commits that this pull request lacks.`,
      );
    }
    // GitHub's own button would move such a pull request to another base. Its API doesn't.
    if (branch.usedBy) {
      throw new Failure(
        'rejected',
        `Deleting ${name} here would close #${branch.usedBy}, which uses it.`,
      );
    }
    return {
      send: github =>
        sendBranchDeletion(github, branch.id).then(() => true, trueIfGone),
      readBack: async () => !(await read()) || undefined,
      apply,
    };
  },
});

/** The caller shows a failure. */
export const deleteBranch = (account: Account, id: string, name: string) =>
  runStep(account, deletionStep({id, name}), {isQuiet: true});
