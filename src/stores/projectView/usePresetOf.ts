import {useCallback} from 'react';
import type {Preset} from '../../domain/content/newProperties';
import {measureOf} from '../../domain/planning/figures';
import type {Project} from '../../domain/project';
import {fixingTermsOf} from '../../domain/projectView/fixedValues';
import {presetOf} from '../../domain/projectView/preset';
import {completeValue} from '../../domain/query/suggestions';
import {useDoneChoices} from '../preferences/doneStatusStore';
import {useAccount} from '../scope';
import type {ItemView} from './itemView';

/** Gives what a project's new item needs in order to stay in the view. */
export function usePresetOf({
  state: {filter},
  context,
  entries,
}: ItemView): (project: Project) => Preset {
  const {viewer} = useAccount();
  const doneChoices = useDoneChoices(({values}) => values);
  return useCallback(
    project => {
      const query = filter.isTyped
        ? completeValue(filter.query, {...context, entries})
        : filter.query;
      return presetOf({
        terms: fixingTermsOf({...filter, query}, context.viewQuery),
        project,
        entries,
        measure: measureOf(project, {done: doneChoices[project.id]}),
        viewer,
        today: context.today,
      });
    },
    [filter, context, entries, doneChoices, viewer],
  );
}
