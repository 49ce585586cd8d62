import type {PropsWithChildren} from 'react';
import {useSignIn} from '../../stores/auth/signInStore';
import {Button, useBackButton, type ButtonProps} from '../common';
import {Headline} from './Headline';

interface SignInChoiceProps extends PropsWithChildren {
  title: string;
  detail: string;
  action?: ButtonProps;
  cancelLabel?: string;
}

/** A sign-in step with at most one action, and a way back to the first step. */
export function SignInChoice({
  action,
  cancelLabel = 'Cancel',
  children,
  ...text
}: SignInChoiceProps) {
  const cancel = useSignIn(state => state.cancel);
  useBackButton(cancel);
  return (
    <>
      <Headline {...text} />
      {children}
      {action && <Button {...action} />}
      <Button
        label={cancelLabel}
        variant="plain"
        onPress={cancel}
        className="mt-2"
      />
    </>
  );
}
