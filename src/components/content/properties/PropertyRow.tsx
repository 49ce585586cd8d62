import {useState, type ReactNode} from 'react';
import {
  disabledText,
  type DisabledReason,
} from '../../../domain/disabledReason';
import {useIsPending, type EditTarget} from '../../../stores/edit';
import {Row, Text} from '../../common';

interface PropertyRowProps {
  label: string;
  /** The value in words. Empty while there is none. */
  text?: string;
  /** Drawn in place of the words. */
  children?: ReactNode;
  /** What shows as pending while an edit is under way. */
  target: EditTarget;
  /** Why it can't be changed. */
  disabledReason?: DisabledReason;
  detail?: string;
  renderPicker(picker: {onClose(): void; busy: boolean}): ReactNode;
}

export function PropertyRow({
  label,
  text,
  children,
  target,
  disabledReason,
  detail,
  renderPicker,
}: PropertyRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const busy = useIsPending(target.id, target.aspect);
  return (
    <>
      <Row
        label={label}
        detail={detail}
        aria-label={`${label}, ${text || 'None'}`}
        value={children ? undefined : text}
        hint={disabledText(disabledReason)}
        disabled={Boolean(disabledReason)}
        busy={busy}
        onPress={() => setIsOpen(true)}>
        {text ? children : <Text tone="ink-faint">None</Text>}
      </Row>
      {isOpen && renderPicker({onClose: () => setIsOpen(false), busy})}
    </>
  );
}
