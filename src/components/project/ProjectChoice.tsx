import type {Project} from '../../domain/project';
import {useEditBarrierOf} from '../../stores/editBarrier';
import {Icon, Picker} from '../common';

interface ProjectChoiceProps {
  projects: readonly Project[];
  selectedId?: string;
  onPick(projectId: string): void;
  onClose(): void;
}

/** Asks which of the followed projects a new item is for. */
export function ProjectChoice({
  projects,
  selectedId,
  onPick,
  onClose,
}: ProjectChoiceProps) {
  const barrierOf = useEditBarrierOf();
  return (
    <Picker
      title="Choose a project"
      options={projects.map(project => ({
        id: project.id,
        label: project.title,
        detail: barrierOf(project) ?? project.ownerLogin,
        leading: <Icon name="square-kanban" />,
        disabled: Boolean(barrierOf(project)),
      }))}
      selected={selectedId ? [selectedId] : []}
      onPick={([id]) => id && onPick(id)}
      onClose={onClose}
    />
  );
}
