import {fetchLatestChecks, sendRerun} from '../../api/github/review/checks';
import {required} from '../../api/github/transport/answer';
import type {Content} from '../../domain/content';
import {failedRunIds, type Check} from '../../domain/review';
import {defineStep, nothingToSend, runIntent, type StepMaker} from '../edit';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {rereadSummarySoon, reviewSummary} from './review';

const rerunStep: StepMaker<{content: Content; runId: number}, true> =
  defineStep({
    target: ({content}) => ({id: content.id, aspect: 'checks'}),

    async plan(account, {content: {id, repository}, runId}) {
      async function isStillFailed() {
        const [latest] = await fetchLatestChecks(account.github, [id]);
        return failedRunIds(required(latest).checks).includes(runId);
      }
      const restarted = (check: Check): Check =>
        check.runId === runId && check.state === 'failed'
          ? {...check, state: 'running'}
          : check;
      async function apply() {
        await loaderOf(account, reviewSummary, id).updatePart(
          'checks',
          checks => checks?.map(restarted),
        );
        rereadSummarySoon(account, id);
      }

      // Rerunning an earlier commit's jobs can cancel those of the newest.
      if (!(await isStillFailed())) {
        return nothingToSend(true, () =>
          loaderOf(account, reviewSummary, id).load('changed'),
        );
      }
      return {
        send: github =>
          sendRerun(github, required(repository), runId).then(() => true),
        readBack: async () => !(await isStillFailed()) || undefined,
        apply,
      };
    },
  });

export const rerunFailedJobs = (
  account: Account,
  content: Content,
  checks: Check[],
) =>
  runIntent(account, {
    steps: failedRunIds(checks).map(runId => rerunStep({content, runId})),
    hasIndependentSteps: true,
  });
