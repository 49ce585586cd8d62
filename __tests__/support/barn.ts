export const BARN = 'Barn';
export const FRAME = 'Raise the frame';
export const ROOF = 'Lay the roof';
export const DOORS = 'Hang the doors';
export const PAINT = 'Paint the walls';

const dates = (start, target) => ({'Start date': start, 'Target date': target});

/** A project planned around Wednesday, 15 January 2031, and what the stand-in holds of it. */
export function addBarn(github, {dateType = 'DATE', ...seed} = {}) {
  github.addOrganization('farm', {members: ['mira']});
  const repository = github.addRepository('farm/barn');
  const names = Object.keys(dates());
  names.forEach(name => github.addIssueField('farm', {name, type: 'DATE'}));
  const project = github.addProject({
    title: BARN,
    owner: 'farm',
    fields: [
      ...names.map(name => ({name, type: dateType})),
      {
        name: 'Sprint',
        type: 'ITERATION',
        iterations: [
          {title: 'Sprint 1', startDate: '2031-01-13'},
          {title: 'Sprint 2', startDate: '2031-01-27'},
        ],
      },
    ],
    ...seed,
  });
  const items = new Map();

  function add(title, values, issueSeed) {
    const issue = github.addIssue(repository, {title, ...issueSeed});
    items.set(
      title,
      github.addItem(project, issue, {Status: 'Todo', ...values}),
    );
    return issue;
  }
  const parent = add(FRAME, dates('2031-01-13', '2031-01-22'), {
    milestone: 'Dry inside',
  });
  parent.milestone.dueOn = Date.parse('2031-01-24');
  add(ROOF, dates('2031-01-20', '2031-01-24'), {parent});
  add(DOORS, {Sprint: 'Sprint 1'});
  add(PAINT);

  const value = (title, field) => github.fieldValue(items.get(title), field);
  return {
    project,
    parent,
    value,
    add: (title, start, target, issueSeed) =>
      add(title, dates(start, target), issueSeed),
    set: (title, field, to) => github.setValue(items.get(title), field, to),
    dates: title => names.map(name => value(title, name) ?? null),
  };
}
