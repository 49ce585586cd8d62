import {View} from 'react-native';
import {
  PULL_EVENT_LABELS,
  PULL_EVENTS,
  suggestOption,
  suggestRules,
  type AutomationProblem,
  type Rule,
} from '../../domain/automation';
import type {FieldOption} from '../../domain/project';
import {statusFieldOf} from '../../domain/project/fields';
import {rulesTargetOf, useRules} from '../../stores/automation';
import {useIsOnline} from '../../stores/deviceStore';
import {useIsPending} from '../../stores/edit/editStore';
import {projectFields} from '../../stores/project/projectFields';
import {useProject} from '../../stores/records/recordStore';
import {useResource} from '../../stores/resource';
import {Card, FailureNotice, IconButton, Row, Spinner, Text} from '../common';
import {ProblemNotice} from './ProblemNotice';
import {RuleRow} from './RuleRow';

interface SuggestionsRowProps {
  projectId: string;
  options: FieldOption[];
  disabled: boolean;
}

function SuggestionsRow({projectId, options, disabled}: SuggestionsRowProps) {
  const setProjectRules = useRules(state => state.setProjectRules);
  const suggestions = suggestRules(projectId, options);
  const summary = suggestions.map(
    ({event}) =>
      `${PULL_EVENT_LABELS[event]} → ${suggestOption(event, options)?.name}`,
  );
  return (
    <Row
      icon="lightbulb"
      label="Use suggestions"
      detail={summary.join(', ')}
      tone="brand-ink"
      trailingIcon={null}
      disabled={disabled}
      onPress={() => setProjectRules(projectId, suggestions)}
    />
  );
}

interface ProjectRulesProps {
  projectId: string;
  /** This project's alone. */
  rules: Rule[];
  problems: AutomationProblem[];
  onRemove(): void;
}

export function ProjectRules({
  projectId,
  rules,
  problems,
  onRemove,
}: ProjectRulesProps) {
  const {failure, refresh} = useResource(projectFields, projectId);
  const project = useProject(projectId);
  const isSaving = useIsPending(rulesTargetOf(projectId), 'all');
  const isLocked = !useIsOnline() || isSaving;

  const options = project && statusFieldOf(project)?.options;
  const title =
    project?.title ?? (failure ? 'Unavailable project' : 'Loading…');
  const canSuggest =
    options &&
    rules.length === 0 &&
    suggestRules(projectId, options).length > 0;

  return (
    <View role="group" aria-label={title} className="mb-3 gap-2">
      <Card>
        <View className="flex-row items-center gap-2 py-1.5 pl-3.5 pr-1">
          <View className="flex-1">
            <Text font="semibold">{title}</Text>
            {project && (
              <Text size="caption" tone="ink-faint">
                {options
                  ? 'When a pull request is…'
                  : 'It has no Status field to move items in.'}
              </Text>
            )}
          </View>
          {(isSaving || (!project && !failure)) && <Spinner />}
          <IconButton
            icon="trash-2"
            label={`Remove ${title}`}
            variant="plain"
            disabled={isLocked}
            onPress={onRemove}
          />
        </View>
        {options &&
          PULL_EVENTS.map(event => (
            <RuleRow
              key={event}
              projectId={projectId}
              event={event}
              options={options}
              statusOptionId={
                rules.find(rule => rule.event === event)?.statusOptionId
              }
              isFlagged={problems.some(problem => problem.event === event)}
            />
          ))}
        {canSuggest && (
          <SuggestionsRow
            projectId={projectId}
            options={options}
            disabled={isLocked}
          />
        )}
      </Card>
      {failure && !project && problems.length === 0 && (
        <FailureNotice failure={failure} onRetry={refresh} />
      )}
      {problems.map(problem => (
        <ProblemNotice key={Object.values(problem).join()} problem={problem} />
      ))}
    </View>
  );
}
