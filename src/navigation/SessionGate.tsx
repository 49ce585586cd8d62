import {useEffect} from 'react';
import {View} from 'react-native';
import {covered, ErrorState} from '../components/common';
import {SafeFrame} from '../components/layout';
import {SignInScreen} from '../screens/SignInScreen';
import {useSession} from '../stores/auth/sessionStore';
import {useSignIn} from '../stores/auth/signInStore';
import {useIncomingLink} from '../stores/links/incomingLink';
import {AccountContext, type Account} from '../stores/scope';
import {LaunchPicture} from './LaunchPicture';
import {Navigation} from './Navigation';

/** While more access is being asked for, Sign-in covers the app, so that it ends where it began. */
function SignedIn({account}: {account: Account}) {
  const isAsking = useSignIn(state => state.step.name !== 'welcome');
  const refreshViewer = useSession(state => state.refreshViewer);
  useEffect(() => {
    refreshViewer();
  }, [refreshViewer]);
  return (
    <>
      <View className="flex-1" {...covered(isAsking)}>
        <AccountContext value={account}>
          <Navigation />
        </AccountContext>
      </View>
      {isAsking && (
        <View className="absolute inset-0">
          <SignInScreen />
        </View>
      )}
    </>
  );
}

/** Shows the app to whoever is signed in, and Sign-in to everyone else. */
export function SessionGate() {
  const status = useSession(state => state.status);
  const account = useSession(state => state.account);
  const failure = useSession(state => state.failure);
  const restore = useSession(state => state.restore);
  // Listens from the launch on, so that a link outlasts signing in.
  useIncomingLink(state => state.clear);

  useEffect(() => {
    restore();
  }, [restore]);

  if (account) {
    return <SignedIn key={account.key} account={account} />;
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
  return <LaunchPicture />;
}
