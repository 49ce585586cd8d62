import {fetchFilingRules} from '../../src/api/github/issueTemplate/templates';
import {setUpScratch} from './support/scratch';

const scratch = setUpScratch();

test('filing rules are read whether or not the owner has a .github repository', async () => {
  const {github, repository} = scratch;
  expect(
    await fetchFilingRules(github, repository.nameWithOwner),
  ).toMatchObject({
    canTriage: true,
    takesIssueType: repository.isInOrganization,
    brokenFiles: [],
  });
  await expect(
    fetchFilingRules(github, repository.nameWithOwner + scratch.uniqueName()),
  ).rejects.toMatchObject({kind: 'notFound'});
});
