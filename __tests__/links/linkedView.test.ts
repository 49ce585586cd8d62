import {showLinkedView} from '../../src/stores/links/linkedProject';
import {useViewStates} from '../../src/stores/projectView/viewStateStore';
import {run} from '../projectView/fixtures';
import {signedIn} from '../support/app';

test('GitHub is asked about the terms of a link’s filter that the app doesn’t know', async () => {
  const {account} = await signedIn();
  const filterQuery = 'label:bug novelty:x no:oddity';

  showLinkedView(account, {projectId: 'linked'}, {filterQuery});

  const {filter} = useViewStates.of(account).getState().byScope.linked;
  expect(run(filter)).toMatchObject({
    questions: ['novelty:x', '-no:oddity'],
    problems: [],
  });
});
