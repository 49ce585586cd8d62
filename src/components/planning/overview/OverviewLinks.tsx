import type {Planning} from '../../../stores/planning/usePlanning';
import {Card} from '../../common';
import {ArchivedItemsRow} from '../../projectItem';
import {StandUpRow} from '../../standUp';
import {StatusUpdatesRow} from '../../statusUpdate';
import {TriageRow} from '../../triage';
import {MeasureRow} from './MeasureRow';

export function OverviewLinks({planning}: {planning: Planning}) {
  return (
    <Card>
      <StandUpRow planning={planning} />
      <TriageRow planning={planning} />
      <StatusUpdatesRow projectId={planning.project.id} />
      <ArchivedItemsRow projectId={planning.project.id} />
      <MeasureRow planning={planning} />
    </Card>
  );
}
