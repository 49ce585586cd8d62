import {correctMyWork, myWork} from '../../src/stores/myWork/myWork';
import {changeItem} from '../support/changeItem';
import {signedIn} from '../support/app';
import {addShed, SHED} from '../support/shed';
import {expectSameAsGitHub} from './fixtures';

test('a move and an archiving hold through a relaunch while the list lags', async () => {
  const phone = await signedIn({sample: false});
  const shed = addShed(phone.github);
  await phone.openProject(SHED);
  phone.github.settings.listLag = Infinity;
  const field = phone.field(SHED, 'Status');
  const [moved, archived] = phone.entries(SHED);
  const value = {type: 'single_select', optionId: field.options.at(-1).id};
  await changeItem(phone.account, {item: moved.item, field, value});
  await changeItem(phone.account, {item: archived.item, archived: true});

  const again = await phone.relaunch();
  await again.openProject(SHED);

  expect(shed.titlesIn('Done')).toEqual([moved.content.title]);
  expectSameAsGitHub(again, SHED);
});

test('an answered review request stays away through a relaunch while search lists it', async () => {
  const bucket = 'review_requested';
  const phone = await signedIn();
  const [contentId, ...others] = (await phone.open(myWork, bucket)).data
    .contentIds;
  phone.github.settings.searchLag = Infinity;
  phone.github.addReview(contentId, {by: 'mira', state: 'APPROVED'});
  await correctMyWork(phone.account, {bucket, contentId, belongs: false});

  const again = await phone.relaunch();

  expect((await again.open(myWork, bucket)).data.contentIds).toEqual(others);
});
