import {memoizeLast} from '../../src/domain/memo';

test('the last result is kept, even if undefined, and no earlier one', () => {
  const compute = jest.fn(key => key.value);
  const valueOf = memoizeLast(compute);
  const [one, empty] = [{value: 1}, {}];

  const values = [one, one, empty, empty, one].map(key => valueOf(key));

  expect(values).toEqual([1, 1, undefined, undefined, 1]);
  expect(compute.mock.calls.flat()).toEqual([one, empty, one]);
});
