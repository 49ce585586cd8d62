import {useSignIn} from '../../stores/auth/signInStore';
import {useIsOnline} from '../../stores/deviceStore';
import {Button, Text} from '../common';

export function SignInButtons() {
  const start = useSignIn(state => state.start);
  const openTokenForm = useSignIn(state => state.openTokenForm);
  const isRequesting = useSignIn(state => state.step.name === 'requesting');
  const isOnline = useIsOnline();
  return (
    <>
      <Button
        label="Sign in"
        onPress={start}
        busy={isRequesting}
        disabled={!isOnline}
      />
      <Text size="footnote" tone="ink-faint" className="mt-3 text-center">
        You approve a short code on GitHub. Laneway never sees your password.
      </Text>
      <Button
        label="Use a token"
        variant="plain"
        compact
        onPress={openTokenForm}
        className="mt-2 self-center"
      />
    </>
  );
}
