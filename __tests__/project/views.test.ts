import {fetchProject} from '../../src/api/github/project/project';
import {signedIn} from '../support/app';

test.each([
  ['in the view’s order', [], ['Title', 'Estimate', 'Labels']],
  [
    'in the project’s order on an older host',
    ['ProjectV2View.configuration'],
    ['Title', 'Labels', 'Estimate'],
  ],
])(
  'a board has its columns, its swimlanes and its fields %s',
  async (_, absentFromSchema, names) => {
    const {github, account} = await signedIn({absentFromSchema});
    github.addView('Orbit 2.0', {
      name: 'People',
      columnsBy: 'Priority',
      groupBy: 'Assignees',
      fields: ['Estimate', 'Labels'],
    });

    const {views} = await fetchProject(
      account.github,
      github.project('Orbit 2.0').id,
    );

    expect(views.at(-1)).toMatchObject({
      layout: 'board',
      groupBy: {name: 'Priority'},
      swimlanesBy: {name: 'Assignees'},
      visibleFields: names.map(name => ({name})),
    });
    expect(github.requestsFor('ProjectMeta').at(-1).points).toBe(1);
  },
);
