import {disabledText} from '../../domain/disabledReason';
import {useProjectDisabledReason} from '../../stores/edit/disabledReasons';
import {useProject} from '../../stores/records/recordStore';
import {unsentUpdates} from '../../stores/statusUpdate/unsentUpdates';
import {useUnsent} from '../../stores/unsentKind';
import {useRouter} from '../layout';

/** The props of a button that opens the form for a new status update. */
export function useNewUpdate(projectId: string, closedSprintId?: string) {
  const {openScreen} = useRouter();
  const reason = useProjectDisabledReason(useProject(projectId));
  const hasUnsent = useUnsent(unsentUpdates, projectId) !== undefined;
  return {
    label: hasUnsent ? 'Continue update' : 'New update',
    // Unsent text stays within reach, whether or not it can be sent now.
    disabled: Boolean(reason) && !hasUnsent,
    hint: disabledText(reason),
    onPress: () => openScreen('UpdateEditor', {projectId, closedSprintId}),
  };
}
