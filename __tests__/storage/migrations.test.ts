import * as v from 'valibot';
import {decode, migrateFrom} from '../../src/storage/format';
import {defineUnsent} from '../../src/stores/unsentKind';
import {unsentTextOf} from '../../src/stores/unsentTextStore';
import {signedIn} from '../support/app';

const FIRST = {name: 'note', schema: v.string()};
const THIRD = {
  name: 'note',
  schema: v.object({lines: v.array(v.string())}),
  migrations: {
    3: migrateFrom(v.object({text: v.string()}), ({text}) => ({
      lines: text.split('\n'),
    })),
    2: migrateFrom(v.string(), text => ({text})),
  },
};

test.each([
  [1, 'a\nb', {value: {lines: ['a', 'b']}}],
  [2, {text: 'a'}, {value: {lines: ['a']}}],
  [3, {lines: []}, {value: {lines: []}}],
  [1, {text: 'a'}, 'damaged'],
  [3, 'a', 'damaged'],
  [4, {lines: []}, 'newer'],
])('version %i holding %j reads as %j', (version, value, expected) => {
  expect(decode(THIRD, {version, value})).toEqual(expected);
});

async function noteAfterRelaunch(phone, format) {
  const {account} = await phone.relaunch();
  await unsentTextOf(account).whenLoaded;
  return defineUnsent(format).at(account, 'shed');
}

test('unsent text is migrated by a newer app, and left alone by an older one', async () => {
  const phone = await signedIn({sample: false});
  await (await noteAfterRelaunch(phone, FIRST)).keep('Oil');

  const newer = await noteAfterRelaunch(phone, THIRD);
  expect(newer.get()).toEqual({lines: ['Oil']});
  await newer.keep({lines: ['Oil', 'Trim']});

  const older = await noteAfterRelaunch(phone, FIRST);
  expect(older.get()).toBeUndefined();
  expect((await older.keep('x')).failure.message).toContain('newer version');
  await older.discard();

  expect((await noteAfterRelaunch(phone, THIRD)).get()).toEqual({
    lines: ['Oil', 'Trim'],
  });
});

test('a session from a newer version asks for an update, and is not erased', async () => {
  const phone = await signedIn({sample: false});
  const newer = '{"format":99,"passkey":"secret"}';
  await phone.device.secureStore.write(newer);

  const {failure} = (await phone.relaunch()).session();

  expect(failure.message).toContain('Update the app');
  expect(await phone.device.secureStore.read()).toBe(newer);
});
