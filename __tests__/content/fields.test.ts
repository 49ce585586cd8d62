import {valueText} from '../../src/domain/project/fieldValues';
import {
  setIssueField,
  setItemField,
} from '../../src/stores/projectItem/fieldEdits';
import {signedIn} from '../support/app';
import {isWrite, REFUSAL} from '../support/requests';
import {STALL} from '../support/sample';
import {openDetail} from './fixtures';

const option = name => field => ({
  type: 'single_select',
  optionId: field.options.find(it => it.name === name).id,
});
const sprint = title => field => ({
  type: 'iteration',
  iterationId: field.iterations.find(it => it.title === title).id,
});

async function opened(fieldName, options) {
  const phone = await signedIn(options);
  const {github} = phone;
  const page = await openDetail(phone, STALL);
  const field = phone.field('Orbit 2.0', fieldName);
  return {
    phone,
    github,
    page,
    field,
    set: value =>
      setItemField(phone.account, {item: page.item(), field, value}),
    stored: () =>
      github.fieldValue(github.item('Orbit 2.0', STALL), fieldName) ??
      undefined,
  };
}

describe.each([
  ['Status', option('Todo'), 'Todo'],
  ['Priority', option('Low'), 'Low'],
  [
    'Platforms',
    ({options}) => ({
      type: 'multi_select',
      optionIds: options.slice(1).map(({id}) => id),
    }),
    ['Android', 'Web'],
  ],
  ['Iteration', sprint('Sprint 11'), 'Sprint 11'],
  ['Target date', () => ({type: 'date', date: '2031-01-01'}), '2031-01-01'],
  ['Notes', () => ({type: 'text', text: '"} mutation {'}), '"} mutation {'],
  ['Estimate', () => ({type: 'number', number: 12.37}), 12.37],
  ['Estimate', () => ({type: 'number', number: 0}), 0],
  ['Urgency', option('Soon'), 'Soon'],
])('%s', (name, valueFor, expected) => {
  test(`is set to ${expected}, and reads so after a relaunch offline`, async () => {
    const {phone, field, set, stored} = await opened(name);
    await set(valueFor(field));
    expect(stored()).toEqual(expected);
    const relaunched = await phone.relaunch({online: false});
    const {fieldValues} = (await openDetail(relaunched, STALL)).item();
    expect(
      valueText(relaunched.field('Orbit 2.0', name), fieldValues[field.id]),
    ).toBe([expected].flat().join(', '));
  });

  test(`keeps its value when GitHub refuses ${expected}, and can be cleared`, async () => {
    const {phone, github, page, field, set, stored} = await opened(name);
    const before = page.item().fieldValues[field.id];
    github.fail(isWrite, REFUSAL);
    await set(valueFor(field));
    expect(page.item().fieldValues[field.id]).toEqual(before);
    expect(phone.toasts()).toEqual(['No access. Not today.']);

    await set(undefined);
    expect(stored()).toBeUndefined();
    expect(page.item().fieldValues[field.id]).toBeUndefined();
  });
});

test('assigning an iteration leaves the list of iterations alone', async () => {
  const {github, field, set} = await opened('Iteration');
  await set(sprint('Sprint 16')(field));
  expect(github.field('Orbit 2.0', 'Iteration').iterations).toMatchObject(
    field.iterations,
  );
  expect(github.requestsFor(isWrite).flatMap(({fields}) => fields)).toEqual([
    'updateProjectV2ItemFieldValue',
  ]);
});

test('an issue field that the item omits is read from the issue, and written there', async () => {
  const {github, page, field, set} = await opened('Urgency', {
    omitsIssueFieldValues: true,
  });
  const shown = () =>
    page.issueValues().map(held => valueText(held.field, held.value));
  expect(page.item().fieldValues[field.id]).toBeUndefined();
  expect(shown()).toEqual(['Now']);
  await set(option('Soon')(field));
  expect(shown()).toEqual(['Soon']);
  await set(undefined);
  expect(shown()).toEqual(['']);
  expect(github.requestsFor('setIssueFieldValue')).toHaveLength(2);
});

test.each([
  ['is saved', undefined, 'Later'],
  [
    'is saved although the reply is lost',
    ['drop', {afterApplying: true}],
    'Later',
  ],
  ['keeps its value when GitHub refuses', [REFUSAL], 'Now'],
])('an issue field that no project shows %s', async (_, fault, expected) => {
  const phone = await signedIn();
  const {github} = phone;
  github.removeItem(github.item('Orbit 2.0', STALL));
  const page = await openDetail(phone, STALL);
  const [{field}] = page.issueValues();
  if (fault) {
    github.fail('setIssueFieldValue', ...fault);
  }
  await setIssueField(phone.account, page.id, {
    field,
    value: option('Later')(field),
  });
  expect(valueText(field, page.issueValues()[0].value)).toBe(expected);
  expect(github.fieldValue(github.addItem('Orbit 2.0', STALL), 'Urgency')).toBe(
    expected,
  );
});
