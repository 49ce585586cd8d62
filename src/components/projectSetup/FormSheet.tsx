import type {PropsWithChildren} from 'react';
import {useState} from 'react';
import {View} from 'react-native';
import {disabledText, type DisabledReason} from '../../domain/disabledReason';
import type {Failure} from '../../domain/failure';
import {
  Button,
  FailureNotice,
  LeaveDialog,
  Notice,
  Sheet,
  type ButtonProps,
} from '../common';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  action: ButtonProps;
  disabledReason?: DisabledReason;
  failure?: Failure;
  /** Closing would lose what was entered, so it asks first. */
  hasChanges?: boolean;
  onClose(): void;
}

export function FormSheet({
  action,
  disabledReason,
  failure,
  hasChanges,
  onClose,
  children,
  ...sheet
}: FormSheetProps) {
  const [isAsking, setIsAsking] = useState(false);
  const hint = disabledText(disabledReason);
  return (
    <Sheet
      {...sheet}
      onClose={hasChanges && !action.busy ? () => setIsAsking(true) : onClose}
      footer={
        <>
          {failure && <FailureNotice failure={failure} />}
          <Button
            {...action}
            disabled={action.disabled || Boolean(disabledReason)}
            hint={hint}
          />
        </>
      }>
      <View className="gap-3">
        {hint && <Notice tone="caution" title={hint} />}
        {children}
      </View>
      {isAsking && (
        <LeaveDialog onConfirm={onClose} onClose={() => setIsAsking(false)} />
      )}
    </Sheet>
  );
}
