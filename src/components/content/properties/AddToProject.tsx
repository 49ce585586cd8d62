import {useState} from 'react';
import {disabledText} from '../../../domain/disabledReason';
import type {Entry} from '../../../domain/project';
import {useProjectDisabledReason} from '../../../stores/edit/disabledReasons';
import {useIsPending} from '../../../stores/edit/editStore';
import {addToProject} from '../../../stores/projectItem/addToProject';
import {useAccount} from '../../../stores/scope';
import {Button} from '../../common';
import {DirectoryPicker} from '../../project';

interface AddToProjectProps {
  contentId: string;
  entries: readonly Entry[];
}

export function AddToProject({contentId, entries}: AddToProjectProps) {
  const account = useAccount();
  const disabledReason = useProjectDisabledReason();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Button
        label="Add to project"
        icon="plus"
        variant="plain"
        compact
        busy={useIsPending(contentId, 'projects')}
        disabled={Boolean(disabledReason)}
        hint={disabledText(disabledReason)}
        onPress={() => setIsPicking(true)}
        className="-mb-2 -ml-2.5 mt-1 self-start"
      />
      {isPicking && (
        <DirectoryPicker
          title="Add to project"
          exceptIds={entries.map(({project}) => project.id)}
          onPick={project => addToProject(account, project, contentId)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
