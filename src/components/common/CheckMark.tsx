import {Icon} from './Icon';

interface CheckMarkProps {
  checked: boolean;
  size?: number;
}

/** Only the drawing: the row around it is the checkbox. */
export function CheckMark({checked, size = 20}: CheckMarkProps) {
  return (
    <Icon
      name={checked ? 'square-check' : 'square'}
      size={size}
      tone={checked ? 'brand-ink' : 'ink-faint'}
    />
  );
}
