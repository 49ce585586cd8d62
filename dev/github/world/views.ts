import * as find from './find';
import type {Ref} from './find';
import type {Project, View} from './model';
import type {World} from './world';

interface ViewSeed extends Partial<Pick<View, 'filter' | 'layout'>> {
  name: string;
  groupBy?: string;
  columnsBy?: string;
  sortBy?: Record<string, 'ASC' | 'DESC'>;
  /** The fields that it shows after the title. */
  fields?: string[];
}

/** What a new view shows on GitHub. */
const USUAL_VIEW_FIELDS = [
  'Assignees',
  'Status',
  'Linked pull requests',
  'Sub-issues progress',
];

export function addView(
  world: World,
  within: Ref<Project>,
  {groupBy, columnsBy, sortBy = {}, fields, ...rest}: ViewSeed,
) {
  const project = find.project(world, within);
  const field = (name: string) => find.named(project.fields, name);
  const view = world.create<View>('ProjectV2View', {
    project,
    number: project.views.length + 1,
    filter: null,
    layout: columnsBy ? 'BOARD_LAYOUT' : 'TABLE_LAYOUT',
    groupByFields: groupBy ? [field(groupBy)] : [],
    verticalGroupByFields: columnsBy ? [field(columnsBy)] : [],
    sortByFields: Object.entries(sortBy).map(([name, direction]) => ({
      field: field(name),
      direction,
    })),
    visibleFields: [
      field('Title'),
      ...(fields?.map(field) ??
        project.fields.filter(({name}) => USUAL_VIEW_FIELDS.includes(name))),
    ],
    ...rest,
  });
  project.views.push(view);
  return view;
}
