import {timeAgo} from '../../domain/timeAgo';
import {Pressable, useNow} from '../common';
import {Subtitle} from './TopBar';

interface UpdatedAgoProps {
  /** What the line says first, such as "orbit · 34 items". */
  prefix?: string;
  /** When the data came from GitHub, in epoch milliseconds. */
  at?: number;
  isRefreshing?: boolean;
  onRefresh(): void;
}

/** A top bar's second line. A tap refreshes, as pulling the list does. */
export function UpdatedAgo({
  prefix,
  at,
  isRefreshing,
  onRefresh,
}: UpdatedAgoProps) {
  const now = useNow();
  const age = at && `Updated ${timeAgo(at, now)}`;
  const line = [prefix, isRefreshing ? 'Updating…' : age]
    .filter(Boolean)
    .join(' · ');

  // The target reaches up over the title, to be tall enough for a thumb.
  return line ? (
    <Pressable
      role="button"
      accessibilityHint="Refreshes"
      onPress={() => onRefresh()}
      className="-mb-2 -mt-5 min-w-11 max-w-full self-start pb-2 pt-5 active:opacity-60">
      <Subtitle>{line}</Subtitle>
    </Pressable>
  ) : null;
}
