import {Icon} from './Icon';

/** Only the drawing: the row around it is the checkbox. */
export function CheckMark({checked}: {checked: boolean}) {
  return (
    <Icon
      name={checked ? 'square-check' : 'square'}
      size={20}
      tone={checked ? 'brand-ink' : 'ink-faint'}
    />
  );
}
