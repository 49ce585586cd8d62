import {today} from '../calendar';
import {KIND_LABELS} from '../content';
import {without} from '../lists';
import type {Project} from '../project';
import {capitalized} from '../text';
import {arrangementLabel, missingFields} from './arrangement';
import {choiceKey, choiceName, describeGone, goneChoices} from './choices';
import {compileFilter} from './filtering';
import {CRITERIA, type Filter, type ViewConfig} from './viewConfig';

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
  ...CRITERIA.flatMap(criterion =>
    filter[criterion].map(choice => {
      const name = choiceName(criterion, choice, projects);
      return {
        key: `${criterion}/${choiceKey(choice)}`,
        label:
          choice.keyword === 'none'
            ? name
            : `${capitalized(criterion)}: ${name}`,
        removal: {[criterion]: without(filter[criterion], choice)},
      };
    }),
  ),
];

type ViewContents = Pick<ViewConfig, 'filter' | 'grouping' | 'sort'>;

/** "Label: bug · “crash” · Grouped by Priority" */
export function summarizeView(
  {filter, grouping, sort}: ViewContents,
  projects: readonly Project[],
): string {
  const query = filter.query.trim();
  const conditions = activeChoices(filter, projects).map(({label}) => label);
  return [
    ...conditions,
    query ? `“${query}”` : conditions.length === 0 && 'All items',
    !['status', 'none'].includes(grouping.by) &&
      `Grouped by ${arrangementLabel(grouping)}`,
    sort.length > 0 && `Sorted by ${sort.map(arrangementLabel).join(', ')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export const describeMissingField = (name: string): string =>
  `The field “${name}” is gone`;

/** What a view relies on that its projects don't have. */
export function viewFlaws(
  view: ViewContents,
  projects: readonly Project[],
): string[] {
  // Whether a query makes sense depends on neither the viewer nor the host.
  const context = {projects, today: today(), viewer: '', webUrl: ''};
  return [
    ...goneChoices(view.filter, projects).map(describeGone),
    ...missingFields(view, projects).map(describeMissingField),
    ...compileFilter(view.filter, context).problems.map(({title}) => title),
  ];
}
