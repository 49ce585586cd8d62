import {View} from 'react-native';
import {PULL_EVENT_LABELS, type AppliedMove} from '../../domain/automation';
import {shortTimeAgo} from '../../domain/timeAgo';
import {Card, Row, SectionLabel, useNow} from '../common';
import {EVENT_ICONS} from './labels';

const describeMove = (move: AppliedMove, now: number) =>
  [
    `Moved to ${move.statusName}`,
    `${move.pull} ${PULL_EVENT_LABELS[move.event].toLowerCase()}`,
    shortTimeAgo(move.appliedAt, now),
  ].join(' · ');

export function RecentMoves({moves}: {moves: AppliedMove[]}) {
  const now = useNow();
  return (
    <View>
      <SectionLabel>Recent moves</SectionLabel>
      <Card>
        {moves.map(move => (
          <Row
            key={move.id}
            icon={EVENT_ICONS[move.event]}
            label={move.itemTitle}
            detail={describeMove(move, now)}
          />
        ))}
        {moves.length === 0 && (
          <Row
            label="Nothing has moved yet"
            tone="ink-soft"
            detail="Items move about a minute after an event, later in very large projects. Earlier events aren’t replayed."
          />
        )}
      </Card>
    </View>
  );
}
