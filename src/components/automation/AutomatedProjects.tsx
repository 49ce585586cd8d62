import {useState} from 'react';
import {View} from 'react-native';
import {
  MAX_AUTOMATED_PROJECTS,
  projectIdsOf,
  TOO_MANY_PROJECTS,
  type AutomationLink,
} from '../../domain/automation';
import {useRules} from '../../stores/automation';
import {useIsOnline} from '../../stores/deviceStore';
import {Card, ConfirmDialog, Row, SectionLabel} from '../common';
import {DirectoryPicker} from '../project';
import {ProjectRules} from './ProjectRules';

export function AutomatedProjects({link}: {link: AutomationLink}) {
  const isOnline = useIsOnline();
  const setProjectRules = useRules(state => state.setProjectRules);
  const [isAdding, setIsAdding] = useState(false);
  const [removingId, setRemovingId] = useState<string>();

  // A card keeps its place while it has no rules, although the service then forgets it.
  const [shownIds, setShownIds] = useState<string[]>([]);
  const ruledIds = projectIdsOf(link.rules);
  const newIds = ruledIds.filter(id => !shownIds.includes(id));
  if (newIds.length > 0) {
    setShownIds([...shownIds, ...newIds]);
  }
  const isFull = shownIds.length >= MAX_AUTOMATED_PROJECTS;

  const hide = (projectId: string) =>
    setShownIds(ids => ids.filter(id => id !== projectId));

  async function remove(projectId: string) {
    if ((await setProjectRules(projectId, [])).ok) {
      hide(projectId);
    }
  }

  return (
    <View>
      <SectionLabel>Projects</SectionLabel>
      {shownIds.map(id => (
        <ProjectRules
          key={id}
          projectId={id}
          rules={link.rules.filter(({projectId}) => projectId === id)}
          problems={link.problems.filter(({projectId}) => projectId === id)}
          onRemove={() =>
            ruledIds.includes(id) ? setRemovingId(id) : hide(id)
          }
        />
      ))}
      <Card>
        <Row
          icon="plus"
          label="Add project"
          detail={
            isFull
              ? TOO_MANY_PROJECTS
              : 'Then choose a status for each pull request event.'
          }
          tone="brand-ink"
          trailingIcon={null}
          disabled={!isOnline || isFull}
          onPress={() => setIsAdding(true)}
        />
      </Card>
      {isAdding && (
        <DirectoryPicker
          title="Add project"
          subtitle="Automation works on personal projects"
          onlyPersonal
          exceptIds={shownIds}
          emptyText="No personal project left to add"
          onPick={({id}) => setShownIds([...shownIds, id])}
          onClose={() => setIsAdding(false)}
        />
      )}
      {removingId !== undefined && (
        <ConfirmDialog
          title="Remove this project’s rules?"
          message="Its items stay where they are and no longer move by themselves."
          confirmLabel="Remove"
          destructive
          onConfirm={() => remove(removingId)}
          onClose={() => setRemovingId(undefined)}
        />
      )}
    </View>
  );
}
