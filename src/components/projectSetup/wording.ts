import type {FieldType, ProjectField} from '../../domain/project';
import type {ProjectPart} from '../../domain/projectSetup';
import type {IconName} from '../common';

export const PART_LABELS: Record<ProjectPart, string> = {
  title: 'Title',
  description: 'Description',
  readme: 'README',
};

export const FIELD_TYPES: Record<FieldType, {label: string; icon: IconName}> = {
  text: {label: 'Text', icon: 'file-text'},
  number: {label: 'Number', icon: 'hash'},
  date: {label: 'Date', icon: 'calendar'},
  single_select: {label: 'Single select', icon: 'circle-dot'},
  multi_select: {label: 'Multi select', icon: 'list-checks'},
  iteration: {label: 'Iteration', icon: 'repeat'},
};

/** What a person agrees to before a field's options or iterations are replaced. */
export const replacementText = ({name}: ProjectField): string =>
  `This changes ${name} for everyone in the project. GitHub replaces its whole list, so Laneway first saves every item’s value on this device, and puts back any that GitHub drops.`;
