import {useMemo, useState} from 'react';
import {View} from 'react-native';
import type {NewProperties} from '../../../domain/content/unsaved';
import {disabledText} from '../../../domain/disabledReason';
import type {Project} from '../../../domain/project';
import {titleAmong} from '../../../domain/project/duplicateNames';
import {valueText} from '../../../domain/project/fieldValues';
import {
  placementForDraft,
  propertiesForDraft,
} from '../../../domain/projectItem/placement';
import type {Group} from '../../../domain/projectView/grouping';
import {useProjectDisabledReasonOf} from '../../../stores/edit/disabledReasons';
import type {ItemView} from '../../../stores/projectView/itemView';
import {quickAdd, quickTitles} from '../../../stores/projectView/quickAddStore';
import {usePresetOf} from '../../../stores/projectView/usePresetOf';
import {useAccount} from '../../../stores/scope';
import {useUnsentString} from '../../../stores/unsentKind';
import {Chip} from '../../common';
import {TitleForm} from '../../content/quickAdd';
import {ProjectPicker} from '../../project';
import {useItemControls} from '../itemsContext';
import {QuickDrafts} from './QuickDrafts';

const LABELS = {
  field: 'Draft title',
  add: 'Add draft',
  close: 'Close quick add',
};

export const projectsTakingDrafts = (
  projects: readonly Project[],
  group: Group,
) =>
  projects.filter(
    project => project.viewerCanUpdate && placementForDraft(group, project).ok,
  );

/** Names what a new draft gets, since the filter adds to its group's value. */
function filterHint(
  {fields}: Project,
  {fieldValues = {}, assignees = []}: NewProperties,
) {
  const values = [
    ...fields.flatMap(field => {
      const value = fieldValues[field.id];
      return value ? `${field.name}: ${valueText(field, value)}` : [];
    }),
    ...assignees.map(({login}) => `@${login}`),
  ];
  return values.length > 0
    ? `Sets ${values.join(', ')}. Other filters may hide it.`
    : 'The filter may hide new drafts.';
}

interface QuickAddProps {
  view: ItemView;
  group: Group;
  onAdded(itemId: string): void;
  onClose(): void;
}

/** Makes a draft of each title entered, and is ready for the next one at once. */
export function QuickAdd({view, group, onAdded, onClose}: QuickAddProps) {
  const {scopeKey, disabledReason, look} = useItemControls();
  const disabledReasonOf = useProjectDisabledReasonOf();
  const account = useAccount();
  const [title, setTitle] = useUnsentString(quickTitles, scopeKey);
  const [chosenId, setChosenId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);

  const candidates = projectsTakingDrafts(view.projects, group);
  const project = candidates.find(({id}) => id === chosenId) ?? candidates[0];
  const presetOf = usePresetOf(view);
  const fromFilter = useMemo(
    () => project && presetOf(project).properties,
    [presetOf, project],
  );
  const hint =
    view.isFiltered && project
      ? filterHint(project, propertiesForDraft(group, project, fromFilter))
      : undefined;

  async function add(projectId: string, entered: string) {
    const draft = {projectId, title: entered};
    const adding = quickAdd(account, scopeKey, group, draft, fromFilter);
    if (view.collapsed[group.key]) {
      view.toggleGroup(group.key);
    }
    const outcome = await adding;
    if (outcome.ok && outcome.value.item) {
      onAdded(outcome.value.item.id);
    }
  }

  return (
    <View role="form" aria-label="Quick add" className="-mt-3">
      <TitleForm
        heading={`New draft in ${group.title}`}
        labels={LABELS}
        title={title}
        hint={hint}
        disabled={!project || Boolean(disabledReason)}
        disabledHint={disabledText(disabledReason)}
        onChange={setTitle}
        onAdd={entered => project && add(project.id, entered)}
        onClose={onClose}>
        <QuickDrafts />
      </TitleForm>
      {look.showsProject && project && (
        <View className="-mb-1.5 flex-row">
          <Chip
            icon="square-kanban"
            label={titleAmong(project, view.projects)}
            onPress={() => setIsChoosing(true)}
          />
        </View>
      )}
      {isChoosing && (
        <ProjectPicker
          title="Choose a project"
          projects={candidates}
          selectedId={project?.id}
          disabledReasonOf={disabledReasonOf}
          onPick={({id}) => setChosenId(id)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
