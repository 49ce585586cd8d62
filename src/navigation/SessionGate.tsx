import {useEffect} from 'react';
import {View} from 'react-native';
import {ErrorState, Mark} from '../components/common';
import {SafeFrame} from '../components/layout';
import {SignInScreen} from '../screens/SignInScreen';
import {AccountContext} from '../stores/scope';
import {useSession} from '../stores/sessionStore';
import {Navigation} from './Navigation';

/** Shows the app to whoever is signed in, and Sign-in to everyone else. */
export function SessionGate() {
  const status = useSession(state => state.status);
  const account = useSession(state => state.account);
  const failure = useSession(state => state.failure);
  const restore = useSession(state => state.restore);

  useEffect(() => {
    restore();
  }, [restore]);

  if (account) {
    return (
      <AccountContext key={account.key} value={account}>
        <Navigation />
      </AccountContext>
    );
  }
  if (status === 'signedOut') {
    return <SignInScreen />;
  }
  if (failure) {
    return (
      <SafeFrame>
        <ErrorState failure={failure} onRetry={restore} />
      </SafeFrame>
    );
  }
  // The launch screen's picture, so that nothing jumps while the session opens.
  return (
    <View className="flex-1 items-center justify-center bg-page">
      <Mark size={96} />
    </View>
  );
}
