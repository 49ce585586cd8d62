import {useMemo} from 'react';
import {arrangementKey} from '../../domain/projectView/arrangement';
import {
  fixedValuesOf,
  fixingTermsOf,
  haveSeveral,
} from '../../domain/projectView/fixedValues';
import {
  defaultFieldsOf,
  isGroupedBy,
} from '../../domain/projectView/shownFields';
import type {ShownField} from '../../domain/projectView/viewConfig';
import {nameKey} from '../../domain/text';
import type {ItemView} from './itemView';

export interface ViewFields {
  fields: readonly ShownField[];
  /** By name key, the labels that the filter puts on every row. */
  omittedLabels: readonly string[];
}

/** The chosen fields, or else the default ones that tell the items apart. */
export function useViewFields(view: ItemView): ViewFields {
  const {scope, projects, weightFields, layout, grouping, matches} = view;
  const {
    shownFields: chosen,
    state: {filter},
    context: {viewQuery},
  } = view;
  const swimlanes = layout === 'board' ? view.swimlanes : undefined;

  const wanted = useMemo(() => {
    const isInHeader = (field: ShownField) =>
      [grouping, swimlanes].some(
        way => way && isGroupedBy(field, way, projects),
      );
    // A table keeps the column that it is grouped by, since its cells move items.
    return chosen && layout === 'table'
      ? chosen
      : (
          chosen ?? defaultFieldsOf(projects, scope, weightFields, layout)
        ).filter(field => !isInHeader(field));
  }, [chosen, projects, scope, weightFields, layout, grouping, swimlanes]);

  // Joined into text, so that a keystroke that changes neither list redraws no row.
  const [fixedKeys, fixedLabels] = useMemo(() => {
    const terms = chosen ? [] : fixingTermsOf(filter, viewQuery);
    const isFixed = (field: ShownField) =>
      fixedValuesOf(field, terms, projects).length > 0 &&
      !haveSeveral(matches, field);
    return [
      wanted.filter(isFixed).map(arrangementKey).join('\n'),
      fixedValuesOf({by: 'label'}, terms, projects).map(nameKey).join('\n'),
    ];
  }, [chosen, filter, viewQuery, projects, matches, wanted]);

  const fields = useMemo(
    () =>
      wanted.filter(
        field => !fixedKeys.split('\n').includes(arrangementKey(field)),
      ),
    [wanted, fixedKeys],
  );
  return useMemo(
    () => ({fields, omittedLabels: fixedLabels.split('\n').filter(Boolean)}),
    [fields, fixedLabels],
  );
}
