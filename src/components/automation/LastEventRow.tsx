import {timeAgo} from '../../domain/timeAgo';
import {Row, useNow} from '../common';

export function LastEventRow({appliedAt}: {appliedAt?: string}) {
  const now = useNow();
  return (
    <Row
      icon="clock"
      label="Last event applied"
      value={appliedAt ? timeAgo(appliedAt, now) : 'None yet'}
    />
  );
}
