import {today} from '../calendar';
import {KIND_LABELS} from '../content';
import {without} from '../lists';
import type {Project} from '../project';
import {capitalized} from '../text';
import {
  arrangementLabel,
  asNamedNow,
  missingFields,
  type Arrangeable,
} from './arrangement';
import {choiceKey, choiceName, describeAbsence, goneChoices} from './choices';
import {choosing, criterionLabel, PERIODS, picksOf} from './criteria';
import {compileFilter} from './filtering';
import type {Filter, ViewConfig, ViewScope} from './viewConfig';

/** One picked value of a filter, and the change that takes it out. */
interface ActiveChoice {
  key: string;
  label: string;
  removal: Partial<Filter>;
}

export const activeChoices = (
  filter: Filter,
  projects: readonly Project[],
): ActiveChoice[] => [
  ...filter.types.map(type => ({
    key: type,
    label: KIND_LABELS[type],
    removal: {types: without(filter.types, type)},
  })),
  ...filter.states.map(state => ({
    key: state,
    label: capitalized(state),
    removal: {states: without(filter.states, state)},
  })),
  ...filter.flags.map(flag => ({
    key: flag,
    label: capitalized(flag),
    removal: {flags: without(filter.flags, flag)},
  })),
  ...picksOf(filter).flatMap(({criterion, choices}) =>
    choices.map(choice => {
      const name = choiceName(criterion, choice, projects);
      const title = criterionLabel(criterion, projects);
      return {
        key: `${title}/${choiceKey(choice)}`,
        label: choice.keyword === 'none' ? name : `${title}: ${name}`,
        removal: choosing(filter, criterion, without(choices, choice)),
      };
    }),
  ),
  ...without([filter.updated], 'any').map(period => ({
    key: period,
    label: `Updated: ${PERIODS[period].label}`,
    removal: {updated: 'any' as const},
  })),
];

type ViewContents = Pick<
  ViewConfig,
  'filter' | 'grouping' | 'swimlanes' | 'sort'
>;

/** "Label: bug · “crash” · Grouped by Priority" */
export function summarizeView(
  {filter, grouping, swimlanes, sort}: ViewContents,
  projects: readonly Project[],
): string {
  const query = filter.query.trim();
  const conditions = activeChoices(filter, projects).map(({label}) => label);
  const labelOf = (way: Arrangeable) =>
    arrangementLabel(asNamedNow(way, projects) ?? way);
  return [
    ...conditions,
    query ? `“${query}”` : conditions.length === 0 && 'All items',
    !['status', 'none'].includes(grouping.by) &&
      `Grouped by ${labelOf(grouping)}`,
    swimlanes && `Swimlanes by ${labelOf(swimlanes)}`,
    sort.length > 0 && `Sorted by ${sort.map(labelOf).join(', ')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What a view relies on that its projects don't have. */
export function viewFlaws(
  view: ViewContents & {scope: ViewScope},
  projects: readonly Project[],
): string[] {
  // Whether a query makes sense depends on neither the viewer nor the host.
  const context = {projects, today: today(), viewer: '', webUrl: ''};
  return [
    ...goneChoices(view.filter, projects).map(({noun, choice}) =>
      describeAbsence(noun, choice.name, view.scope),
    ),
    ...missingFields(view, projects).map(name =>
      describeAbsence('field', name, view.scope),
    ),
    ...compileFilter(view.filter, context).problems.map(({title}) => title),
  ];
}
