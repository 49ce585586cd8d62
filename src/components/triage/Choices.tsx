import {View} from 'react-native';
import {
  disabledText,
  unlessOffline,
  type DisabledReason,
} from '../../domain/disabledReason';
import {union} from '../../domain/lists';
import type {Project} from '../../domain/project';
import {triageFieldsOf, type Candidate} from '../../domain/triage';
import {NO_PICKS, withRepeated, type Picks} from '../../domain/triage/picks';
import {
  issueFieldDisabledReason,
  useContentDisabledReason,
} from '../../stores/content/disabledReasons';
import {useProjectDisabledReason} from '../../stores/edit/disabledReasons';
import {lastPicksFor} from '../../stores/triage/triageStore';
import type {Triage} from '../../stores/triage/useTriage';
import {Chip, Text} from '../common';
import {AssigneeSection, FieldSection, LabelSection} from './propertySections';
import type {UsualChoices} from './useUsualChoices';

/** By a field's id or a list's name. What the content can't have is absent. */
function useDisabledReasons(
  project: Project,
  {content}: Candidate,
): Record<string, DisabledReason | undefined> {
  const ofProject = useProjectDisabledReason(project);
  const ofIssueFields =
    useContentDisabledReason(content, 'issueFields') ??
    issueFieldDisabledReason(content, project);
  const assignees = useContentDisabledReason(content, 'assignees');
  const labels = useContentDisabledReason(content, 'labels');
  return {
    ...Object.fromEntries(
      triageFieldsOf(project).map(({id, issueFieldId}) => [
        id,
        issueFieldId ? ofIssueFields : ofProject,
      ]),
    ),
    assignees,
    ...(content.repository && {labels}),
  };
}

interface ChoicesProps {
  triage: Triage;
  candidate: Candidate;
  usual: UsualChoices;
}

export function Choices({triage, candidate, usual}: ChoicesProps) {
  const {content} = candidate;
  const reasons = useDisabledReasons(triage.planning.project, candidate);
  const picks = triage.picks[content.id] ?? NO_PICKS;
  const last = lastPicksFor(triage, content);
  const onChange = (changed: Picks) => triage.pick(content, changed);
  const canSet = (aspect: string) => aspect in reasons && !reasons[aspect];
  const propsOf = (aspect: string) => ({
    candidate,
    picks,
    onChange,
    disabledReason: reasons[aspect],
  });
  const fieldSections = (ofIterations: boolean) =>
    usual.fields
      .filter(({field}) => (field.type === 'iteration') === ofIterations)
      .map(it => (
        <FieldSection key={it.field.id} {...it} {...propsOf(it.field.id)} />
      ));
  const notes = union(
    Object.values(reasons).flatMap(it => disabledText(unlessOffline(it)) ?? []),
  );

  return (
    <View>
      {fieldSections(false)}
      <AssigneeSection
        {...propsOf('assignees')}
        planning={triage.planning}
        usual={usual.assignees}
      />
      {content.repository && (
        <LabelSection
          {...propsOf('labels')}
          usual={usual.labelsOf(content.repository.id)}
        />
      )}
      {fieldSections(true)}
      <View className="items-start gap-1 pt-2">
        <Chip
          icon="copy"
          label="Same as last"
          disabled={!last || !Object.keys(reasons).some(canSet)}
          onPress={() =>
            last && onChange(withRepeated(picks, content, last, canSet))
          }
        />
        {notes.map(note => (
          <Text key={note} size="caption" tone="ink-faint">
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}
