import type {FailureText} from '../../domain/failureText';
import {useSignIn} from '../../stores/auth/signInStore';
import {Button, useBackButton} from '../common';
import {Headline} from './Headline';

/** A sign-in that ended without a session. */
export function SignInProblem(text: FailureText) {
  const start = useSignIn(state => state.start);
  const cancel = useSignIn(state => state.cancel);
  useBackButton(cancel);
  return (
    <>
      <Headline {...text} />
      <Button label="Retry" onPress={start} />
      <Button
        label="Cancel"
        variant="plain"
        onPress={cancel}
        className="mt-2"
      />
    </>
  );
}
