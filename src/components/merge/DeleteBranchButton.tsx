import {useState} from 'react';
import {deleteBranch} from '../../stores/merge/branchEdits';
import {useAccount} from '../../stores/scope';
import {ConfirmDialog} from '../common';
import {WriteButton} from './WriteButton';

interface DeleteBranchButtonProps {
  /** The pull request's. */
  id: string;
  name: string;
  onStart(deletion: ReturnType<typeof deleteBranch>): void;
}

export function DeleteBranchButton({
  id,
  name,
  onStart,
}: DeleteBranchButtonProps) {
  const account = useAccount();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <WriteButton
        target={{id, aspect: 'branch'}}
        label="Delete branch"
        icon="trash-2"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title="Delete this branch?"
          subtitle={name}
          message="The pull request’s page on GitHub can restore it."
          confirmLabel="Delete"
          destructive
          onConfirm={() => onStart(deleteBranch(account, id, name))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
