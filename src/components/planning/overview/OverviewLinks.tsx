import type {Planning} from '../../../stores/planning/usePlanning';
import {Card} from '../../common';
import {MeasureRow} from './MeasureRow';

/** The ways on from Overview. */
export function OverviewLinks({planning}: {planning: Planning}) {
  return (
    <Card>
      <MeasureRow planning={planning} />
    </Card>
  );
}
