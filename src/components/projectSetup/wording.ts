import type {ProjectField} from '../../domain/project';

/** What a person agrees to before a field's options or iterations are replaced. */
export const replacementText = ({name}: ProjectField): string =>
  `This changes ${name} for everyone in the project. GitHub replaces its whole list, so Laneway first saves every item’s value on this device, and puts back any that GitHub drops.`;
