import {useState} from 'react';
import type {Entry} from '../../domain/project';
import {joinProject} from '../../stores/detail';
import {useProjectBarrier} from '../../stores/edits/barriers';
import {useIsPending} from '../../stores/edits/editStore';
import {useAccount} from '../../stores/scope';
import {Button} from '../common';
import {DirectoryPicker} from '../directory';

interface AddToProjectProps {
  contentId: string;
  entries: readonly Entry[];
}

export function AddToProject({contentId, entries}: AddToProjectProps) {
  const account = useAccount();
  const barrier = useProjectBarrier();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Button
        label="Add to project"
        icon="plus"
        variant="plain"
        compact
        busy={useIsPending(contentId, 'projects')}
        disabled={Boolean(barrier)}
        hint={barrier}
        onPress={() => setIsPicking(true)}
        className="-mb-2 -ml-2.5 mt-1 self-start"
      />
      {isPicking && (
        <DirectoryPicker
          title="Add to project"
          exceptIds={entries.map(({project}) => project.id)}
          onPick={project => joinProject(account, contentId, project)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
