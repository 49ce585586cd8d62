import {useSelection} from '../../src/stores/projectView/selectionStore';
import {signedIn} from '../support/app';

async function withSelection() {
  const phone = await signedIn({sample: false});
  const store = useSelection.of(phone.account);
  return {
    phone,
    ...store.getState(),
    selected: key => store.getState().selected[key],
  };
}

test('a group is added unless all of it is selected, and is then removed', async () => {
  const {toggle, selected} = await withSelection();
  toggle('shed', ['a', 'x']);

  toggle('shed', ['a', 'b']);
  expect(selected('shed')).toEqual(['a', 'x', 'b']);
  toggle('shed', ['a', 'b']);
  expect(selected('shed')).toEqual(['x']);
  expect(selected('followed')).toBeUndefined();
});

test('the fifty-first item is refused, with the reason', async () => {
  const {phone, toggle, selected} = await withSelection();
  const sixty = Array.from({length: 60}, (_, index) => `item${index}`);

  toggle('shed', sixty);
  toggle('shed', ['another']);

  expect(selected('shed')).toEqual(sixty.slice(0, 50));
  expect(phone.toasts()).toEqual(['You can select up to 50 items at a time.']);
  toggle('shed', sixty);
  expect(selected('shed')).toEqual([]);
});

test('select mode ends once every selected item is dealt with', async () => {
  const {select, release, selected} = await withSelection();
  select('shed', ['a', 'b']);

  release('shed', ['a']);
  expect(selected('shed')).toEqual(['b']);
  release('shed', ['b']);
  expect(selected('shed')).toBeUndefined();
});
