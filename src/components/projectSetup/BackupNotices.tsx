import {failureLine} from '../../domain/failureText';
import {countOf} from '../../domain/text';
import {useIsOnline} from '../../stores/deviceStore';
import {
  settleBackups,
  useRestoreFailures,
  valueBackups,
} from '../../stores/projectSetup/valueBackups';
import {useAccount} from '../../stores/scope';
import {useUnsentList} from '../../stores/unsentKind';
import {Notice} from '../common';

/** Says which of a project's values are still to be checked or put back. */
export function BackupNotices({projectId}: {projectId: string}) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const failures = useRestoreFailures(all => all);
  const retry = {label: 'Retry', onPress: () => settleBackups(account)};
  return useUnsentList(valueBackups)
    .filter(({value}) => value.projectId === projectId)
    .map(({id, value: {fieldName, items, isDropped}}) => {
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
