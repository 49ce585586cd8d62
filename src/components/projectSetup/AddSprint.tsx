import {useState, type ReactNode} from 'react';
import {disabledText} from '../../domain/disabledReason';
import type {Project} from '../../domain/project';
import {iterationFieldOf} from '../../domain/project/fields';
import {useListsDisabledReason} from '../../stores/projectSetup/fieldSetup';
import type {Action} from '../common';
import {AddSprintSheet} from './AddSprintSheet';

interface AddSprintProps {
  project: Project;
  children(control: Action & {disabled: boolean; hint?: string}): ReactNode;
}

/** Gives any control the props that open the Add sprint sheet. */
export function AddSprint({project, children}: AddSprintProps) {
  const [isOpen, setIsOpen] = useState(false);
  const reason = useListsDisabledReason(project, iterationFieldOf(project));
  return (
    <>
      {children({
        label: 'Add sprint',
        disabled: Boolean(reason),
        hint: disabledText(reason),
        onPress: () => setIsOpen(true),
      })}
      {isOpen && (
        <AddSprintSheet project={project} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
