import clsx from 'clsx';
import {memo, type ReactNode} from 'react';
import type {Content} from '../../../domain/content';
import {shortTimeAgo} from '../../../domain/timeAgo';
import {useAccount} from '../../../stores/scope';
import {
  Fact,
  LabelBadge,
  Pressable,
  StateBadge,
  Text,
  useNow,
} from '../../common';
import {ContentSummary} from './ContentSummary';
import {IssueFacts} from './IssueFacts';
import {PullRequestFacts} from './PullRequestFacts';

const MAX_LABELS = 3;

function Age({since}: {since: string}) {
  return (
    <Text size="caption" tone="ink-faint">
      {shortTimeAgo(since, useNow())}
    </Text>
  );
}

export interface ContentRowProps {
  content: Content;
  /** It is the item in the pane. */
  isOpen?: boolean;
  /** More facts, drawn after the state. Keep it stable. */
  renderFacts?(content: Content): ReactNode;
  onPress(content: Content): void;
}

export const ContentRow = memo(function PressableContent({
  content,
  isOpen,
  renderFacts,
  onPress,
}: ContentRowProps) {
  const {viewer} = useAccount();
  const {authorLogin} = content;
  return (
    <Pressable
      role="button"
      recyclingKey={content.id}
      onPress={() => onPress(content)}
      aria-expanded={isOpen || undefined}
      className={clsx(
        'px-3.5 py-3 active:bg-pressed',
        isOpen && 'bg-brand-tint',
      )}>
      <ContentSummary
        content={content}
        corner={<Age since={content.updatedAt} />}>
        <StateBadge state={content.state} kind={content.kind} />
        {authorLogin && authorLogin !== viewer.login ? (
          <Fact icon="user" label={authorLogin} />
        ) : null}
        {renderFacts?.(content)}
        <IssueFacts content={content} />
        {content.labels.slice(0, MAX_LABELS).map(label => (
          <LabelBadge key={label.id} label={label} />
        ))}
        <PullRequestFacts content={content} />
      </ContentSummary>
    </Pressable>
  );
});
