import {disabledText, type DisabledReason} from '../../domain/disabledReason';
import type {ProjectSummary} from '../../domain/project';
import {useAllProjects} from '../../stores/project/openedProjects';
import {projectDirectory} from '../../stores/project/projectDirectory';
import {useResource} from '../../stores/resource';
import {Icon, Picker, type PickerOption, type PickerProps} from '../common';

interface ProjectPickerProps extends Omit<
  PickerProps,
  'options' | 'selected' | 'onPick'
> {
  projects: readonly ProjectSummary[];
  selectedId?: string;
  /** A project with a disabled reason shows it, and can't be picked. */
  disabledReasonOf?(project: ProjectSummary): DisabledReason | undefined;
  onPick(project: ProjectSummary): void;
  /** Offers "No project". */
  onClear?(): void;
}

export function ProjectPicker({
  projects,
  selectedId,
  disabledReasonOf,
  onPick,
  onClear,
  ...picker
}: ProjectPickerProps) {
  function optionOf(project: ProjectSummary): PickerOption {
    const disabledReason = disabledReasonOf?.(project);
    return {
      id: project.id,
      label: project.title,
      detail: disabledText(disabledReason) ?? project.ownerLogin,
      leading: <Icon name="square-kanban" size={16} tone="ink-faint" />,
      disabled: Boolean(disabledReason),
    };
  }

  function pick([pickedId]: string[]) {
    const project = projects.find(({id}) => id === pickedId);
    if (project) {
      onPick(project);
    } else {
      onClear?.();
    }
  }

  return (
    <Picker
      {...picker}
      options={projects.map(optionOf)}
      selected={selectedId ? [selectedId] : []}
      clearLabel={onClear && 'No project'}
      onPick={pick}
    />
  );
}

interface DirectoryPickerProps extends Omit<ProjectPickerProps, 'projects'> {
  exceptIds?: readonly string[];
  onlyPersonal?: boolean;
}

/** Offers the open projects that the viewer may change. */
export function DirectoryPicker({
  exceptIds = [],
  onlyPersonal,
  ...picker
}: DirectoryPickerProps) {
  const {data, isLoading, failure, refresh} = useResource(
    projectDirectory,
    null,
  );
  const all = useAllProjects();
  const listed = onlyPersonal ? data?.personal : all;
  return (
    <ProjectPicker
      emptyText="There is no other project that you can add to"
      {...picker}
      projects={(listed ?? []).filter(
        ({id, closed, viewerCanUpdate}) =>
          viewerCanUpdate && !closed && !exceptIds.includes(id),
      )}
      loading={isLoading && !data}
      failure={failure}
      onRetry={refresh}
    />
  );
}
