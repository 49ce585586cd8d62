import {View} from 'react-native';
import {
  PULL_EVENT_LABELS,
  type EventOutcome,
  type HandledEvent,
} from '../../domain/automation';
import {shortTimeAgo} from '../../domain/timeAgo';
import {Card, Row, SectionLabel, Text, useNow} from '../common';
import {EVENT_ICONS} from './labels';

const OUTCOME_TEXT: Record<EventOutcome, (status: string) => string> = {
  moved: status => `Moved to ${status}`,
  already_there: status => `Already in ${status}`,
  set_by_person: () => 'Left as a person set it',
  item_closed: () => 'Left alone, as it is closed',
};

const describeEvent = (handled: HandledEvent) =>
  [
    OUTCOME_TEXT[handled.outcome](handled.statusName),
    `${handled.pull} ${PULL_EVENT_LABELS[handled.event].toLowerCase()}`,
  ].join('\n');

export function RecentEvents({events}: {events: HandledEvent[]}) {
  const now = useNow();
  return (
    <View>
      <SectionLabel>Recent events</SectionLabel>
      <Card>
        {events.map(handled => (
          <Row
            key={handled.id}
            icon={EVENT_ICONS[handled.event]}
            label={handled.itemTitle}
            tone="ink"
            detail={describeEvent(handled)}>
            <Text size="caption" tone="ink-faint">
              {shortTimeAgo(handled.appliedAt, now)}
            </Text>
          </Row>
        ))}
        {events.length === 0 && (
          <Row
            label="No events yet"
            tone="ink-soft"
            detail="Items move about a minute after an event, later in very large projects. Earlier events aren’t replayed."
          />
        )}
      </Card>
    </View>
  );
}
