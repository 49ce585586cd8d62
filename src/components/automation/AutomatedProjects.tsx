import {useState} from 'react';
import {View} from 'react-native';
import {
  MAX_AUTOMATED_PROJECTS,
  projectIdsOf,
  type AutomationLink,
} from '../../domain/automation';
import {useRules} from '../../stores/automation';
import {useDevice} from '../../stores/deviceStore';
import {projectDirectory} from '../../stores/projectDirectory';
import {useResource} from '../../stores/resource';
import {Card, ConfirmDialog, Picker, Row, SectionLabel} from '../common';
import {ProjectRules} from './ProjectRules';

interface ProjectChooserProps {
  takenIds: string[];
  onPick(ids: string[]): void;
  onClose(): void;
}

function PersonalProjectPicker({takenIds, ...handlers}: ProjectChooserProps) {
  const {data, failure, refresh} = useResource(projectDirectory, null);
  const choices = (data?.personal ?? []).filter(
    ({id, closed}) => !closed && !takenIds.includes(id),
  );
  return (
    <Picker
      {...handlers}
      title="Add project"
      subtitle="Automation works on personal projects"
      options={choices.map(({id, title}) => ({id, label: title}))}
      loading={!data && !failure}
      failure={failure}
      onRetry={refresh}
      emptyText="No personal project left to add"
    />
  );
}

export function AutomatedProjects({link}: {link: AutomationLink}) {
  const isOnline = useDevice(state => state.isOnline);
  const setProjectRules = useRules(state => state.setProjectRules);
  const [isAdding, setIsAdding] = useState(false);
  const [doomedId, setDoomedId] = useState<string>();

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
          onRemove={() => (ruledIds.includes(id) ? setDoomedId(id) : hide(id))}
        />
      ))}
      <Card>
        <Row
          icon="plus"
          label="Add project"
          detail={
            isFull
              ? `At most ${MAX_AUTOMATED_PROJECTS} projects can be automated.`
              : 'Then choose a status for each pull request event.'
          }
          tone="brand-ink"
          trailingIcon={null}
          disabled={!isOnline || isFull}
          onPress={() => setIsAdding(true)}
        />
      </Card>
      {isAdding && (
        <PersonalProjectPicker
          takenIds={shownIds}
          onPick={ids => setShownIds([...shownIds, ...ids])}
          onClose={() => setIsAdding(false)}
        />
      )}
      {doomedId !== undefined && (
        <ConfirmDialog
          title="Remove this project’s rules?"
          message="Its items stay where they are and no longer move by themselves."
          confirmLabel="Remove"
          destructive
          onConfirm={() => remove(doomedId)}
          onClose={() => setDoomedId(undefined)}
        />
      )}
    </View>
  );
}
