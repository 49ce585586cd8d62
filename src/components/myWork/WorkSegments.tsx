import type {MyWorkBucket} from '../../domain/myWork';
import {withCommas} from '../../domain/text';
import {useMyWorkCount} from '../../stores/myWork/myWork';
import {usePlace} from '../../stores/navigation/placeStore';
import {Segmented} from '../common';

function useSegment(value: MyWorkBucket, label: string) {
  const count = useMyWorkCount(value);
  return {value, label, count: count === undefined ? '–' : withCommas(count)};
}

export function WorkSegments() {
  const bucket = usePlace(({place}) => place.bucket);
  const keepPlace = usePlace(state => state.keep);
  const segments = [
    useSegment('assigned', 'Assigned issues'),
    useSegment('authored_pr', 'My pull requests'),
    useSegment('review_requested', 'Review requests'),
  ];
  return (
    <Segmented
      label="Kind of work"
      options={segments}
      value={bucket}
      onChange={chosen => keepPlace({bucket: chosen})}
    />
  );
}
