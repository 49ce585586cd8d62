export const fieldOf = (name, type, rest = {}) => ({
  id: name,
  name,
  type,
  options: [],
  iterations: [],
  ...rest,
});

/** As on GitHub, options get their ids by place, so that projects share them. */
export const selectOf = (id, name, names, type = 'single_select') =>
  fieldOf(name, type, {
    id,
    options: names.map((option, place) => ({
      id: `option${place}`,
      name: option,
      color: 'BLUE',
    })),
  });

export const projectOf = (title, fields = []) => ({
  id: title,
  title,
  fields,
  views: [],
});

export const entryOf = (id, project, fieldValues = {}, content = {}) => ({
  project,
  item: {id, projectId: project.id, type: content.kind ?? 'issue', fieldValues},
  content: {
    id,
    title: id,
    kind: 'issue',
    state: 'open',
    assignees: [],
    labels: [],
    ...content,
  },
});

export const idsOf = entries => entries.map(({item}) => item.id);
