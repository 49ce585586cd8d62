import {memo} from 'react';
import {View} from 'react-native';
import {titleOf, type Entry, type Project} from '../../../domain/project';
import {titleAmong} from '../../../domain/project/duplicateNames';
import {useToday} from '../../../stores/todayStore';
import {
  Avatars,
  Badge,
  Fact,
  Icon,
  LabelBadge,
  Spinner,
  Text,
} from '../../common';
import {
  ContentSummary,
  hasPullRequestFacts,
  PullRequestFacts,
} from '../../content/list';
import {factsOf} from './entryFacts';

const MAX_LABELS = 4;

export interface EntryLook {
  /** No labels, and of the facts only those that call for action. */
  isCompact: boolean;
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
  showsProject,
  projects,
  isPending,
}: EntrySummaryProps) {
  const today = useToday(state => state.day);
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
          <Icon
            name={isHidden ? 'lock' : 'circle-alert'}
            size={14}
            tone="ink-faint"
          />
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

  const {assignees, issueType} = content;
  const labels = isCompact ? [] : content.labels;
  const facts = factsOf(entry, today).filter(
    ({tone}) => !isCompact || tone === 'bad',
  );
  const showsReview = !isCompact && hasPullRequestFacts(content);
  // Keyed by place, so that a recycled row keeps its views.
  return (
    <ContentSummary
      content={content}
      titleLines={isCompact ? 2 : 3}
      corner={
        spinner || (assignees.length > 0 && <Avatars people={assignees} />)
      }>
      {projectTag}
      {labels.slice(0, MAX_LABELS).map((label, place) => (
        <LabelBadge key={place} label={label} />
      ))}
      {labels.length > MAX_LABELS && (
        <Badge label={`+${labels.length - MAX_LABELS}`} />
      )}
      {issueType && !isCompact ? (
        <Fact icon="shapes" label={issueType} />
      ) : null}
      {facts.map(fact => (
        <Fact key={fact.icon} {...fact} />
      ))}
      {showsReview && <PullRequestFacts content={content} />}
    </ContentSummary>
  );
});
