import {failureLine} from '../../domain/failureText';
import {countOf} from '../../domain/text';
import {useIsOnline} from '../../stores/deviceStore';
import {
  restoreBackups,
  useRestoreFailures,
  valueBackups,
} from '../../stores/projectSetup/valueBackups';
import {useAccount} from '../../stores/scope';
import {useUnsentList} from '../../stores/unsentKind';
import {Notice} from '../common';

interface BackupNoticesProps {
  projectId: string;
  /** An edit is under way, which begins by reading the values. */
  isEditing?: boolean;
}

/** Says which of a project's values are still to be checked or put back. */
export function BackupNotices({projectId, isEditing}: BackupNoticesProps) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const failures = useRestoreFailures(all => all);
  const retry = {label: 'Retry', onPress: () => restoreBackups(account)};
  const backups = useUnsentList(valueBackups).filter(
    ({value}) => value.projectId === projectId,
  );
  if (isEditing && backups.length === 0) {
    return (
      <Notice
        title="Saving the items’ values first"
        detail="In a large project this takes minutes. It goes on if you close this sheet."
      />
    );
  }
  return backups.map(({id, value: {fieldName, items, isDropped}}) => {
    const failure = failures[id];
    const values = countOf(items.length, `${fieldName} value`);
    return (
      <Notice
        key={id}
        tone={failure || isDropped ? 'caution' : 'info'}
        title={`${values} to ${isDropped ? 'put back' : 'check'}`}
        detail={`They are kept on this device until GitHub has them all. ${failure ? failureLine(failure) : ''}`}
        action={failure && isOnline ? retry : undefined}
      />
    );
  });
}
