import {parseRepositoryName} from '../../src/domain/repository';
import {
  namedRepository,
  viewerRepositories,
} from '../../src/stores/repository/viewerRepositories';
import {signedIn} from '../support/app';

test('the list has every repository, also those that GraphQL omits', async () => {
  const phone = await signedIn();
  const names = Array.from({length: 120}, (_, n) => `orbit/part-${n}`);
  names.forEach(name => phone.github.addRepository(name, {isUnlisted: true}));
  const {data} = await phone.open(viewerRepositories, null);
  expect(data.map(({nameWithOwner}) => nameWithOwner)).toEqual(
    expect.arrayContaining([...names, 'orbit/app', 'mira/trailhead']),
  );
});

test.each([
  [' lena/lamp ', 'lena/lamp'],
  ['lena / lamp.js', 'lena/lamp.js'],
  ['@lena/lamp', 'lena/lamp'],
  ['https://github.com/lena/lamp/issues?q=x', 'lena/lamp'],
  ['github.com/lena/lamp.git', 'lena/lamp'],
  ['https://example.test/lena/lamp', undefined],
  ['lamp', undefined],
  ['lena/', undefined],
])('%j names the repository %s', (typed, name) => {
  expect(parseRepositoryName(typed, 'https://github.com')).toBe(name);
});

test('a typed name finds a repository that is not the viewer’s, or finds nothing without failing', async () => {
  const phone = await signedIn();
  const {id} = phone.github.addRepository('lena/lamp', {isPrivate: false});
  expect((await phone.open(namedRepository, 'Lena/Lamp')).data).toMatchObject([
    {id, nameWithOwner: 'lena/lamp', takesIssues: true},
  ]);
  expect(await phone.open(namedRepository, 'lena/la')).toMatchObject({
    data: [],
    failure: undefined,
  });
});
