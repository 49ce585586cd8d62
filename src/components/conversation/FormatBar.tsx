import {FORMATS, type Format} from '../../domain/markdown/formatting';
import {IconButton, useIsCramped, type IconName} from '../common';
import {Toolbar} from './Toolbar';

const BUTTONS: {label: string; icon: IconName; format: Format}[] = [
  {label: 'Bold', icon: 'bold', format: FORMATS.bold},
  {label: 'Italic', icon: 'italic', format: FORMATS.italic},
  {label: 'Code', icon: 'code', format: FORMATS.code},
  {label: 'Link', icon: 'link', format: FORMATS.link},
  {label: 'Bulleted list', icon: 'list', format: FORMATS.bullets},
  {label: 'Numbered list', icon: 'list-ordered', format: FORMATS.numbers},
  {label: 'Task list', icon: 'list-checks', format: FORMATS.tasks},
  {label: 'Heading', icon: 'heading', format: FORMATS.heading},
  {label: 'Quote', icon: 'quote', format: FORMATS.quote},
];

/** Markdown's marks, which a phone's keyboard hides. It gives way where only a strip is free. */
export function FormatBar({onFormat}: {onFormat(format: Format): void}) {
  return useIsCramped() ? null : (
    <Toolbar
      aria-label="Formatting"
      contentContainerClassName="grow justify-center py-0.5">
      {BUTTONS.map(({format, ...button}) => (
        <IconButton
          key={button.label}
          {...button}
          variant="plain"
          onPress={() => onFormat(format)}
        />
      ))}
    </Toolbar>
  );
}
