import {memo} from 'react';
import {View} from 'react-native';
import {titleOf, type Entry, type Project} from '../../../domain/project';
import {titleAmong} from '../../../domain/project/duplicateNames';
import {useDoneChoices} from '../../../stores/preferences/doneStatusStore';
import type {ViewFields} from '../../../stores/projectView/useViewFields';
import {useToday} from '../../../stores/todayStore';
import {Avatars, Badge, Fact, Spinner, Text} from '../../common';
import {
  ContentSummary,
  hasPullRequestFacts,
  PullRequestFacts,
} from '../../content/list';
import {factsOf} from './entryFacts';
import {EntryIcon} from './EntryIcon';

export interface EntryLook extends ViewFields {
  isCompact: boolean;
  /** Of the facts, only those that call for action. */
  alertsOnly: boolean;
  showsProject: boolean;
  projects: readonly Project[];
}

interface EntrySummaryProps extends EntryLook {
  entry: Entry;
  isPending?: boolean;
}

/** The inside of a project's row or card. */
export const EntrySummary = memo(function Summary({
  entry,
  isCompact,
  alertsOnly,
  showsProject,
  projects,
  isPending,
  ...shown
}: EntrySummaryProps) {
  const today = useToday(state => state.day);
  const doneChoices = useDoneChoices(({values}) => values);
  const {item, content, project} = entry;
  const spinner = isPending && <Spinner label="Saving" tone="brand-ink" />;
  const projectTag = showsProject && (
    <Fact
      icon="square-kanban"
      label={titleAmong(project, projects)}
      tone="brand-ink"
    />
  );

  if (!content) {
    const isHidden = item.type === 'redacted';
    return (
      <View className="shrink grow gap-1">
        <View className="flex-row items-center gap-1.5">
          <EntryIcon entry={entry} />
          <Text font="medium" tone="ink-soft" className="flex-1">
            {titleOf(entry)}
          </Text>
          {spinner}
        </View>
        <Text size="caption" tone="ink-faint">
          {isHidden
            ? 'It’s in a repository that your account can’t see.'
            : 'GitHub couldn’t say what this item holds.'}
        </Text>
        {projectTag}
      </View>
    );
  }

  const assignees = shown.fields.some(({by}) => by === 'assignee')
    ? content.assignees
    : [];
  const facts = factsOf(entry, shown, today, doneChoices).filter(
    ({tone}) => !alertsOnly || tone === 'bad',
  );
  const showsReview = !isCompact && hasPullRequestFacts(content);
  // Numbered within their kind, so that a recycled row keeps its views.
  const counts: Record<string, number> = {};
  const keyFor = (kind: string) =>
    kind + (counts[kind] = (counts[kind] ?? 0) + 1);
  return (
    <ContentSummary
      content={content}
      titleLines={isCompact ? 2 : 3}
      corner={
        spinner || (assignees.length > 0 && <Avatars people={assignees} />)
      }>
      {projectTag}
      {facts.map(({icon, ...fact}) =>
        icon ? (
          <Fact key={keyFor(icon)} icon={icon} {...fact} />
        ) : (
          <Badge key={keyFor('badge')} {...fact} />
        ),
      )}
      {showsReview && <PullRequestFacts content={content} />}
    </ContentSummary>
  );
});
