import {saveEdit} from '../../src/stores/content/textEdits';
import {openShed} from '../edit/fixtures';
import {finish} from '../faults/simulation/time';
import {isWrite} from '../support/requests';

test('an edited title that was pasted with line ends is saved as one line, and found after a lost reply', async () => {
  const {github, phone, shed} = await openShed();
  const issue = shed.item('Ask ravi').content;
  const base = {title: issue.title, body: issue.body};
  const edited = {...base, title: ' Ask ravi\r\n  about the key\n'};
  github.fail(isWrite, 'drop', {afterApplying: true});

  const saved = await finish(saveEdit(phone.account, issue.id, {base, edited}));

  expect(issue.title).toBe('Ask ravi about the key');
  expect(saved.ok).toBe(true);
});
