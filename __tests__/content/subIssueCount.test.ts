import {SECOND} from '../../dev/github/world/time';
import {addSubIssueTitled} from '../../src/stores/content/newSubIssues';
import {relations} from '../../src/stores/content/relations';
import {loaderOf} from '../../src/stores/resource';
import {openShed} from '../edit/fixtures';
import {finish, pass} from '../faults/simulation/time';

test('a colleague’s sub-issue is listed once the parent counts it', async () => {
  const {github, phone, repository, entry} = await openShed();
  const parent = entry('Ask ravi').content;
  const lists = loaderOf(phone.account, relations, parent.id);
  await finish(lists.load('open'));
  github.addIssue(repository, {title: 'Theirs', parent: parent.id});

  await finish(addSubIssueTitled(phone.account, parent, 'Mine'));
  await pass(3 * SECOND);

  const titleOf = id => phone.records().contents.get(id).title;
  expect(lists.state().data.subIssues.map(titleOf)).toEqual(['Theirs', 'Mine']);
});

test('a dozen sub-issues and the other relations are read for one point', async () => {
  const {github, phone, repository, entry} = await openShed();
  const parent = entry('Ask ravi').content.id;
  for (let count = 0; count < 12; count += 1) {
    github.addIssue(repository, {title: `Part ${count}`, parent});
  }

  const {data} = await finish(
    loaderOf(phone.account, relations, parent).load('open'),
  );

  expect(data.subIssues).toHaveLength(12);
  const reads = github.requestsFor('ReadRelations');
  expect(reads.map(({points}) => points)).toEqual([1]);
});
