import {useState, type ReactNode} from 'react';
import {
  disabledText,
  type DisabledReason,
} from '../../../domain/disabledReason';
import {useIsPending, type EditTarget} from '../../../stores/edit';
import {Chip, Row, Text, type ChipProps} from '../../common';

/** A `chip` shows only while it has a value, and a `fixedChip` always. */
export type PropertyLook = 'row' | 'chip' | 'fixedChip';

export interface ShownValue {
  /** The value in words. Empty while there is none. */
  text?: string;
  /** Drawn in a row, in place of the words. */
  drawing?: ReactNode;
  chip?: Partial<Pick<ChipProps, 'icon' | 'leading' | 'label' | 'detail'>>;
}

interface PropertyControlProps extends ShownValue {
  label: string;
  look?: PropertyLook;
  /** What shows as pending while an edit is under way. */
  target: EditTarget;
  disabledReason?: DisabledReason;
  detail?: string;
  renderPicker(onClose: () => void): ReactNode;
}

/** A property's value, which opens its picker. It does so while pending too, since edits queue. */
export function PropertyControl({
  label,
  look = 'row',
  text,
  drawing,
  chip,
  target,
  disabledReason,
  detail,
  renderPicker,
}: PropertyControlProps) {
  const [isOpen, setIsOpen] = useState(false);
  const pending = useIsPending(target.id, target.aspect);
  const control = {
    'aria-label': `${label}, ${text || 'None'}`,
    hint: disabledText(disabledReason),
    disabled: Boolean(disabledReason),
    pending,
    onPress: () => setIsOpen(true),
  };
  const face: ChipProps = text
    ? {label: text, ...chip, variant: 'value'}
    : {label, icon: 'plus', variant: 'dashed'};
  return (
    <>
      {look === 'row' ? (
        <Row
          {...control}
          label={label}
          detail={detail}
          value={drawing ? undefined : text}>
          {text ? drawing : <Text tone="ink-faint">None</Text>}
        </Row>
      ) : (
        (Boolean(text) || pending || look === 'fixedChip') && (
          <Chip {...control} {...face} />
        )
      )}
      {isOpen && renderPicker(() => setIsOpen(false))}
    </>
  );
}
