import {useRef, useState} from 'react';
import {View} from 'react-native';
import {cleanTitle, titleProblem} from '../../../domain/content/itemText';
import {disabledText} from '../../../domain/disabledReason';
import type {Project} from '../../../domain/project';
import {titleAmong} from '../../../domain/project/duplicateNames';
import {placementForDraft} from '../../../domain/projectItem/placement';
import type {Group} from '../../../domain/projectView/grouping';
import {useProjectDisabledReasonOf} from '../../../stores/edit/disabledReasons';
import type {ItemView} from '../../../stores/projectView/itemView';
import {
  quickAdd,
  useQuickTitle,
} from '../../../stores/projectView/quickAddStore';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {useAccount} from '../../../stores/scope';
import {useUnsentText} from '../../../stores/unsentTextStore';
import {
  Button,
  Chip,
  IconButton,
  Text,
  TextField,
  useBackButton,
  type InputRef,
} from '../../common';
import {ProjectPicker} from '../../project';
import {useItemControls} from '../itemsContext';
import {QuickDrafts} from './QuickDrafts';

export const projectsTakingDrafts = (
  projects: readonly Project[],
  group: Group,
) =>
  projects.filter(
    project => project.viewerCanUpdate && placementForDraft(group, project).ok,
  );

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
  const isLoaded = useUnsentText(state => state.isLoaded);
  const account = useAccount();
  const updateView = useViewStates(state => state.update);
  const [title, setTitle] = useQuickTitle(scopeKey);
  const [chosenId, setChosenId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const field = useRef<InputRef>(null);
  useBackButton(onClose);

  const candidates = projectsTakingDrafts(view.projects, group);
  const project = candidates.find(({id}) => id === chosenId) ?? candidates[0];
  const problem = titleProblem(title);
  const canAdd = project && !problem && !disabledReason;

  async function submit() {
    field.current?.focus();
    if (canAdd) {
      const adding = quickAdd(account, scopeKey, group, {
        projectId: project.id,
        title,
      });
      setTitle('');
      updateView(view.scope, {
        collapsed: {...view.collapsed, [group.key]: false},
      });
      const outcome = await adding;
      if (outcome.ok && outcome.value.item) {
        onAdded(outcome.value.item.id);
      }
    }
  }

  return (
    <View role="form" aria-label="Quick add" className="-mt-3">
      <View className="-mr-[3px] flex-row items-center gap-1">
        <Text
          size="footnote"
          font="semibold"
          tone="ink-soft"
          numberOfLines={1}
          className="min-w-16 flex-1 pl-1">
          New draft in {group.title}
        </Text>
        <IconButton
          icon="x"
          label="Close quick add"
          variant="plain"
          onPress={onClose}
        />
      </View>
      <QuickDrafts />
      {isLoaded && (
        <View className="flex-row items-start gap-2">
          <TextField
            ref={field}
            label="Draft title"
            hideLabel
            placeholder="Type a title"
            autoFocus
            enterKeyHint="send"
            submitBehavior="submit"
            value={title}
            onChangeText={setTitle}
            onSubmitEditing={submit}
            hint={
              view.isFiltered ? 'The filter may hide new drafts.' : undefined
            }
            error={cleanTitle(title) && problem}
            className="flex-1"
          />
          <Button
            label="Add"
            aria-label="Add draft"
            compact
            disabled={!canAdd}
            hint={disabledText(disabledReason)}
            onPress={submit}
          />
        </View>
      )}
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
