export const SHED = 'Shed';

const CHORES = {
  'Oil the hinge': 'Todo',
  'Trim the wick': 'Todo',
  'Sharpen the saw': 'Todo',
  'Paint the door': 'Doing',
  'Mend the roof': 'Doing',
};

export const TITLES = Object.keys(CHORES);

/** A project that fits on a phone's screen, and what the stand-in holds of it. */
export function addShed(github, seed = {}) {
  const project = github.addProject({
    title: SHED,
    statuses: ['Todo', 'Doing', 'Done'],
    fields: [
      {name: 'Phase', type: 'SINGLE_SELECT', options: ['Plan', 'Build']},
    ],
    ...seed,
  });
  for (const [title, Status] of Object.entries(CHORES)) {
    github.addDraft(project, {title}, {Status, Phase: 'Plan'});
  }
  const item = title => github.item(project, title);
  const value = (title, field = 'Status') =>
    github.fieldValue(item(title), field);
  const titles = () => project.items.map(({content}) => content.title);
  return {
    project,
    item,
    value,
    titles,
    titlesIn: status => titles().filter(title => value(title) === status),
  };
}
