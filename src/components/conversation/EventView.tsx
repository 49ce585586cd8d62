import {View} from 'react-native';
import {
  eventText,
  type ActivityEvent,
} from '../../domain/conversation/activity';
import {linkTargetOf} from '../../domain/links/linkTarget';
import {shortTimeAgo} from '../../domain/timeAgo';
import {useAccount} from '../../stores/scope';
import {Icon, Pressable, Text, useNow, type IconName} from '../common';
import {useOpenLink} from '../markdown';

const ICONS: Record<ActivityEvent['type'], IconName> = {
  status: 'square-kanban',
  assigned: 'user',
  unassigned: 'user',
  labeled: 'tag',
  unlabeled: 'tag',
  pushed: 'git-commit-horizontal',
  forcePushed: 'git-commit-horizontal',
  closed: 'circle-check',
  reopened: 'circle-dot',
  merged: 'git-merge',
  readyForReview: 'eye',
  referenced: 'link',
};

export function EventView({
  event,
  repository,
}: {
  event: ActivityEvent;
  repository?: string;
}) {
  const {webUrl} = useAccount();
  const openLink = useOpenLink();
  const link = 'link' in event ? event.link : undefined;
  const target = link && linkTargetOf(link.url, webUrl);
  // A bare number would be taken for one of this repository.
  const elsewhere =
    target?.kind === 'item' && target.repository !== repository
      ? target.repository
      : '';
  const line = (
    <View testID="event" className="flex-row gap-2 px-0.5 py-1">
      <View className="pt-0.5">
        <Icon name={ICONS[event.type]} size={14} tone="ink-faint" />
      </View>
      <Text size="footnote" tone="ink-faint" className="flex-1 text-left">
        <Text size="footnote" font="medium" tone="ink-soft">
          {event.actor}
        </Text>
        {` ${eventText(event)}`}
        {link && (
          <Text size="footnote" tone="link">{` ${elsewhere}${link.text}`}</Text>
        )}
        {` · ${shortTimeAgo(event.createdAt, useNow())}`}
      </Text>
    </View>
  );
  return (
    <View className="pb-2">
      {link ? (
        <Pressable
          role="link"
          onPress={() => openLink({url: link.url, target})}
          className="min-h-11 justify-center active:opacity-60">
          {line}
        </Pressable>
      ) : (
        line
      )}
    </View>
  );
}
