import type {Planning} from '../../../stores/planning/usePlanning';
import {Card} from '../../common';
import {ArchivedItemsRow} from '../../projectItem';
import {TriageRow} from '../../triage';
import {MeasureRow} from './MeasureRow';

/** The ways on from Overview. */
export function OverviewLinks({planning}: {planning: Planning}) {
  return (
    <Card>
      <TriageRow planning={planning} />
      <ArchivedItemsRow projectId={planning.project.id} />
      <MeasureRow planning={planning} />
    </Card>
  );
}
