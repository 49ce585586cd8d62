import {fetchMatchingItemIds} from '../../src/api/github/projectItem/matchingItems';
import {signedIn} from '../support/app';
import {run} from './fixtures';

const QUERIES = [
  'label:bug,docs -status:done',
  'assignee:@me OR (is:pr is:merged)',
  'is:open no:assignee',
  'is:draft',
  'has:closed',
  'created:>2001-01-01 closed:>2001-01-01',
  'reason:completed estimate:2..3',
  'milestone:"2.0 beta" repo:orbit/app',
  'iteration:<"Sprint 13"',
  'has:target-date platforms:android',
  'urgency:now',
  'title:*folder*',
  'custom',
  '#412',
];

test('the device finds what the server finds', async () => {
  const phone = await signedIn();
  await phone.openProject('Orbit 2.0');
  const entries = phone.entries('Orbit 2.0');

  for (const query of QUERIES) {
    const ids = await fetchMatchingItemIds(
      phone.account.github,
      entries[0].project.id,
      query,
    );
    const found = run(query, {entries}).matches.map(({item}) => item.id);
    expect({query, found}).toEqual({query, found: ids});
    expect(found).not.toEqual([]);
  }
});
