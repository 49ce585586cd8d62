import {capacityIn, withCapacity} from '../../src/domain/planning/capacity';

const iteration = {id: 'a', title: 'Sprint 4', startDate: '2027-03-01'};
const sprintWith = changes => ({iteration: {...iteration, ...changes}});

test.each([
  ['gets a new id', {id: 'b'}, 0],
  ['is renamed and moved', {title: 'Beta', startDate: '2027-03-08'}, 0],
  ['gives its days to another', {id: 'b', title: 'Sprint 3'}, 13],
])('an exception stays with a sprint that %s', (_, changes, amount) => {
  const onLeave = withCapacity({usual: 13, exceptions: {}}, sprintWith({}), {
    amount: 0,
    isException: true,
  });
  expect(capacityIn(onLeave, sprintWith(changes))).toBe(amount);
});

test('an exception stored by id alone still holds, and can be cleared', () => {
  const stored = {usual: 13, exceptions: {a: 5}};
  expect(capacityIn(stored, sprintWith({}))).toBe(5);
  expect(withCapacity(stored, sprintWith({}), {amount: 13})).toEqual({
    usual: 13,
    exceptions: {},
  });
});
