import type {ReactNode} from 'react';
import type {FieldValue, ProjectField} from '../../../domain/project';

export interface FieldValuePickerProps {
  field: ProjectField;
  value?: FieldValue;
  subtitle?: string;
  /** Gets the value after `onClose`. Undefined clears the field. */
  onPick(value: FieldValue | undefined): void;
  onClose(): void;
  /** A caution about a typed value, which can be saved all the same. */
  warningFor?(value: FieldValue): string | undefined;
  /** Leaves it to the owner to close a sheet with typed text, so that a refusal loses none. */
  keepsTypedText?: boolean;
  /** Stands under typed text. */
  notice?: ReactNode;
  busy?: boolean;
}
