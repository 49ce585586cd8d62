import {useState, type ReactNode} from 'react';
import {disabledText} from '../../../domain/disabledReason';
import type {Entry} from '../../../domain/project';
import {useProjectDisabledReason} from '../../../stores/edit/disabledReasons';
import {useIsPending} from '../../../stores/edit/editStore';
import {addToProject} from '../../../stores/projectItem/addToProject';
import {useAccount} from '../../../stores/scope';
import {DirectoryPicker} from '../../project';

interface AddToProjectProps {
  contentId: string;
  entries?: readonly Entry[];
  subtitle?: string;
  children(control: {
    busy: boolean;
    disabled: boolean;
    hint?: string;
    onPress(): void;
  }): ReactNode;
}

export function AddToProject({
  contentId,
  entries = [],
  subtitle,
  children,
}: AddToProjectProps) {
  const account = useAccount();
  const disabledReason = useProjectDisabledReason();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      {children({
        busy: useIsPending(contentId, 'projects'),
        disabled: Boolean(disabledReason),
        hint: disabledText(disabledReason),
        onPress: () => setIsPicking(true),
      })}
      {isPicking && (
        <DirectoryPicker
          title="Add to project"
          subtitle={subtitle}
          exceptIds={entries.map(({project}) => project.id)}
          onPick={project => addToProject(account, project, contentId)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
