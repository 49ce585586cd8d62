import {useState} from 'react';
import {View} from 'react-native';
import {isNoAccess} from '../../domain/failure';
import {failureLine} from '../../domain/failureText';
import type {ValueBackup} from '../../domain/projectSetup/valueBackup';
import {countOf} from '../../domain/text';
import {useIsOnline} from '../../stores/deviceStore';
import {
  discardBackup,
  restoreBackups,
  useRestoreFailures,
  valueBackups,
} from '../../stores/projectSetup/valueBackups';
import {useAccount} from '../../stores/scope';
import {useUnsentList} from '../../stores/unsentKind';
import {Button, ConfirmDialog, Notice} from '../common';

function BackupNotice({
  fieldId,
  backup: {fieldName, items, isDropped},
}: {
  fieldId: string;
  backup: ValueBackup;
}) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const failure = useRestoreFailures(failures => failures[fieldId]);
  const [isGivingUp, setIsGivingUp] = useState(false);
  const values = countOf(items.length, `${fieldName} value`);
  const retry = {label: 'Retry', onPress: () => restoreBackups(account)};
  // Such a refusal may never pass, and the backup holds up the field's next edit.
  const isRefused =
    failure && (isNoAccess(failure) || failure.kind === 'rejected');
  return (
    <View>
      <Notice
        tone={failure || isDropped ? 'caution' : 'info'}
        title={`${values} to ${isDropped ? 'put back' : 'check'}`}
        detail={`They are kept on this device until GitHub has them all. ${failure ? failureLine(failure) : ''}`}
        action={failure && isOnline ? retry : undefined}
      />
      {isRefused && (
        <Button
          label="Give up"
          variant="plain"
          compact
          onPress={() => setIsGivingUp(true)}
          className="self-end"
        />
      )}
      {isGivingUp && (
        <ConfirmDialog
          title={`Discard ${values}?`}
          message="This may be the only copy. Items that lost their value stay without one, and out of the archive if they had to leave it."
          confirmLabel="Discard"
          destructive
          onConfirm={() => discardBackup(account, fieldId)}
          onClose={() => setIsGivingUp(false)}
        />
      )}
    </View>
  );
}

interface BackupNoticesProps {
  projectId: string;
  /** An edit is under way, which begins by reading the values. */
  isEditing?: boolean;
}

/** Says which of a project's values are still to be checked or put back. */
export function BackupNotices({projectId, isEditing}: BackupNoticesProps) {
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
  return backups.map(({id, value}) => (
    <BackupNotice key={id} fieldId={id} backup={value} />
  ));
}
