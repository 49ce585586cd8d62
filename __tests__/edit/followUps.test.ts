import {
  quickAdd,
  quickDrafts,
  sendQuickDraft,
} from '../../src/stores/projectView/quickAddStore';
import {finish} from '../faults/simulation/time';
import {REFUSAL} from '../support/requests';
import {openShed} from './fixtures';

/** "Sweep" was typed in Done. GitHub made the draft, and refused its status. */
async function withUnfinishedDraft() {
  const stage = await openShed();
  const {account} = stage.phone;
  stage.github.fail('SetFieldValue', REFUSAL);
  await finish(
    quickAdd(account, 'shed', stage.group('Done'), {
      projectId: stage.shed.project.id,
      title: 'Sweep',
    }),
  );
  const [draft] = quickDrafts.list(account, 'shed/');
  return {...stage, retry: () => sendQuickDraft(account, draft)};
}

test('a retried quick add sets its status after the moves asked for before it', async () => {
  const {shed, move, retry} = await withUnfinishedDraft();

  const moves = ['Doing', 'Todo', 'Doing'].map(to => move('Sweep', to));
  const [outcome] = await finish(Promise.all([retry(), ...moves]));

  expect(outcome.ok).toBe(true);
  expect(shed.value('Sweep')).toBe('Done');
});
