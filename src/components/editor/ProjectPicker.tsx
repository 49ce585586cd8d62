import type {ProjectSummary} from '../../domain/project';
import {allProjectsIn, projectDirectory} from '../../stores/projectDirectory';
import {useResource} from '../../stores/resource';
import {Icon, Picker} from '../common';

interface ProjectPickerProps {
  title?: string;
  selectedId?: string;
  exceptIds?: readonly string[];
  onPick(project: ProjectSummary): void;
  onClose(): void;
}

/** Offers the open projects that the viewer may add to. */
export function ProjectPicker({
  title = 'Project',
  selectedId,
  exceptIds = [],
  onPick,
  onClose,
}: ProjectPickerProps) {
  const {data, isLoading, failure, refresh} = useResource(
    projectDirectory,
    null,
  );
  const projects = (data ? allProjectsIn(data) : []).filter(
    ({id, closed, viewerCanUpdate}) =>
      viewerCanUpdate && !closed && !exceptIds.includes(id),
  );
  return (
    <Picker
      title={title}
      options={projects.map(project => ({
        id: project.id,
        label: project.title,
        detail: project.ownerLogin,
        leading: <Icon name="square-kanban" size={16} tone="ink-faint" />,
      }))}
      selected={selectedId ? [selectedId] : []}
      loading={isLoading && !data}
      failure={failure}
      onRetry={refresh}
      emptyText="There is no other project that you can add to"
      onPick={([id]) =>
        projects
          .filter(project => project.id === id)
          .forEach(project => onPick(project))
      }
      onClose={onClose}
    />
  );
}
