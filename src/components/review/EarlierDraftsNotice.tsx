import type {Changes} from '../../domain/review/diff';
import {newPlaceFor} from '../../domain/review/draftComment';
import {countOf} from '../../domain/text';
import {draftComments, useDrafts} from '../../stores/review/draftComments';
import {useAccount} from '../../stores/scope';
import {Notice} from '../common';

interface EarlierDraftsProps {
  pullRequestId: string;
  changes: Changes;
}

/** After a push, moves every unsent comment whose code is still there. */
export function EarlierDraftsNotice({
  pullRequestId,
  changes,
}: EarlierDraftsProps) {
  const account = useAccount();
  const earlier = useDrafts(pullRequestId).filter(
    ({value}) => value.place.commit !== changes.commit,
  );
  const moved = earlier.flatMap(({id, value}) => {
    const place = newPlaceFor(value, changes);
    return place ? {id, value: {...value, place}} : [];
  });
  const move = () =>
    moved.forEach(({id, value}) => draftComments.at(account, id).keep(value));
  return (
    moved.length > 0 && (
      <Notice
        title={`${countOf(earlier.length, 'comment')} on an earlier commit`}
        detail={`${moved.length} can move to the same code in this one.`}
        action={{label: 'Move', onPress: move}}
        className="m-3"
      />
    )
  );
}
