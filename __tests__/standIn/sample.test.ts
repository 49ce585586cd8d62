import {start} from './fixtures';

test('a seed always gives the same project, and another seed a different one', async () => {
  const generate = async seed => {
    const {github} = await start({sample: false});
    return github
      .addLargeProject(200, {seed})
      .items.map(item => [
        item.id,
        item.content.title,
        github.fieldValue(item, 'Status'),
      ]);
  };
  expect(await generate(1)).toEqual(await generate(1));
  expect(await generate(1)).not.toEqual(await generate(2));
});

test('every repository’s newest issue has its highest number', async () => {
  const {ask} = await start({largeProject: true});
  const {data} =
    await ask(`{ organization(login: "orbit") { repositories(first: 9) { nodes {
    issues(first: 100, orderBy: {field: CREATED_AT, direction: DESC}) { nodes { number } }
  } } } }`);
  const lists = data.organization.repositories.nodes.map(({issues}) =>
    issues.nodes.map(({number}) => number),
  );
  expect(lists).toHaveLength(5);
  expect(lists.map(([newest]) => newest)).toEqual(
    lists.map(numbers => Math.max(...numbers)),
  );
});

test.each([4, 5, 6, 7, 8, 9, 10])(
  'Sprint 14 is current on January %i, 2027',
  async day => {
    const {github, read} = await start({clock: () => Date.UTC(2027, 0, day)});
    const {configuration} = await read(
      github.field('Orbit 2.0', 'Iteration'),
      'configuration { iterations { title startDate } }',
    );
    const [{title, startDate}] = configuration.iterations;
    expect(title).toBe('Sprint 14');
    expect(Date.parse(startDate)).toBeLessThan(github.now());
  },
);
