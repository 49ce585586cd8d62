import {
  fetchSubIssueOrder,
  reprioritizeSubIssue,
} from '../../api/github/content/subIssues';
import {
  isBeside,
  neighbourFor,
  type Place,
} from '../../domain/content/relations';
import {defineStep, nothingToSend, runStep} from '../edit';
import {recordsOf} from '../records/recordStore';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {relations, storeRelated} from './relations';

interface SubIssueMove {
  issueId: string;
  subIssueId: string;
  to: Place;
}

export const subIssueMoveStep = defineStep<SubIssueMove, string[]>({
  target: ({issueId, subIssueId}) => ({
    id: subIssueId,
    aspect: 'subIssuePosition',
    relatedIds: [issueId],
    sharedValue: `${issueId} subIssues`,
  }),

  async plan(account, {to, ...pair}) {
    const {issueId, subIssueId} = pair;
    const fetch = () => fetchSubIssueOrder(account.github, issueId);
    async function apply(order: string[]) {
      await storeRelated(account, issueId, 'subIssues', () => order);
      if (order.some(id => !recordsOf(account).contents.has(id))) {
        loaderOf(account, relations, issueId).load('changed');
      }
    }

    const present = await fetch();
    const neighbour = neighbourFor(present, subIssueId, to);
    return neighbour
      ? {
          send: github => reprioritizeSubIssue(github, {...pair, ...neighbour}),
          async readBack() {
            const order = await fetch();
            return isBeside(order, subIssueId, neighbour) ? order : undefined;
          },
          apply,
        }
      : nothingToSend(present, apply);
  },
});

export const moveSubIssue = (account: Account, move: SubIssueMove) =>
  runStep(account, subIssueMoveStep(move));
