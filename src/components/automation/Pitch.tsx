import {View} from 'react-native';
import {PULL_EVENT_LABELS} from '../../domain/automation';
import {Card, Icon, OptionBadge, Row, SectionLabel, Text} from '../common';
import {EVENT_ICONS} from './labels';

const EXAMPLE = [
  {event: 'opened', name: 'In progress', color: 'YELLOW'},
  {event: 'ready_for_review', name: 'In review', color: 'BLUE'},
  {event: 'review_approved', name: 'Ready to merge', color: 'GREEN'},
  {event: 'merged', name: 'Shipped', color: 'PURPLE'},
] as const;

export function Pitch({title}: {title: string}) {
  return (
    <View className="items-center gap-1.5 px-2 pt-3">
      <View className="mb-2 h-14 w-14 items-center justify-center rounded-lg bg-brand-tint">
        <Icon name="zap" size={26} tone="brand-ink" />
      </View>
      <Text role="heading" size="title" font="bold" className="text-center">
        {title}
      </Text>
      <Text tone="ink-soft" className="max-w-md text-center">
        Items in your personal projects move as their pull requests progress,
        even while Laneway is closed.
      </Text>
    </View>
  );
}

export function ExampleRules() {
  return (
    <View>
      <SectionLabel>For example, when a pull request is</SectionLabel>
      <Card>
        {EXAMPLE.map(({event, ...option}) => (
          <Row
            key={event}
            icon={EVENT_ICONS[event]}
            label={PULL_EVENT_LABELS[event]}>
            <OptionBadge option={option} />
          </Row>
        ))}
      </Card>
    </View>
  );
}
