import {compactContents, compactItems} from '../../src/domain/project/compact';
import {withProjectOf} from '../projectItem/fixtures';

const option = optionId => ({type: 'single_select', optionId});
const item = (projectId, fieldValues) => ({projectId, fieldValues});

test('values that only look alike stay apart', () => {
  const items = [
    item('p', {a: option('5'), b: {type: 'text', text: '5'}}),
    item('p', {c: {type: 'number', number: 5}, d: {type: 'number', number: 0}}),
    item('p', {e: {type: 'multi_select', optionIds: ['5']}}),
    item('q', {f: {type: 'iteration', iterationId: '5'}}),
  ];

  const compacted = compactItems(structuredClone(items));

  expect(compacted).toEqual(items);
  expect(Object.keys(compacted[3].fieldValues)).toEqual(['f']);
});

test('an item has the same JSON whatever it came with', () => {
  const one = () => item('p', {b: option('x'), a: option('y')});
  const other = item('p', {c: option('x'), a: option('x'), b: option('x')});

  expect(JSON.stringify(compactItems([other, one()])[1])).toBe(
    JSON.stringify(compactItems([one()])[0]),
  );
});

test('rows that disagree about a label or a person keep their own', () => {
  const contents = [
    {labels: [{id: 'L', name: 'bug'}], assignees: [{id: 'U', isBot: true}]},
    {labels: [{id: 'L', name: 'defect'}], assignees: [{id: 'U'}]},
    {labels: [], assignees: [{id: 'U', avatarUrl: 'a.png'}]},
  ];

  expect(compactContents(structuredClone(contents))).toEqual(contents);
});

test('held rows share their parts, from GitHub and from the cache', async () => {
  const {phone, project} = await withProjectOf(100);
  async function expectShared(app) {
    await app.openProject(project);
    const {id} = app.field(project, 'Status');
    const copiesOf = partOf => new Set(app.entries(project).map(partOf)).size;
    expect(copiesOf(it => it.item.id)).toBe(100);
    expect(copiesOf(it => it.item.fieldValues[id])).toBeLessThan(30);
    expect(copiesOf(it => it.content.repository)).toBeLessThan(10);
  }

  await expectShared(phone);
  await expectShared(await phone.relaunch({online: false}));
});
