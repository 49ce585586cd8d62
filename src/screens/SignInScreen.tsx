import clsx from 'clsx';
import {ScrollView, View} from 'react-native';
import {Headline, SignInProblem, UserCode, Welcome} from '../components/auth';
import {Mark, Spinner} from '../components/common';
import {OfflineBanner, SafeFrame} from '../components/layout';
import {IndependenceNote} from '../components/settings';
import {describeFailure} from '../domain/failureText';
import {useSession} from '../stores/auth/sessionStore';
import {useSignIn} from '../stores/auth/signInStore';
import {useIsWide} from '../theme';

function Pause(text: {title: string; detail: string}) {
  return (
    <>
      <Headline {...text} />
      <Spinner />
    </>
  );
}

function CurrentStep() {
  const isSignedIn = useSession(state => state.status === 'signedIn');
  const step = useSignIn(state => state.step);
  switch (step.name) {
    case 'welcome':
      return <Welcome />;
    case 'requesting':
      return isSignedIn ? (
        <Pause title="More access" detail="Asking GitHub for a code." />
      ) : (
        <Welcome />
      );
    case 'waiting':
      return <UserCode {...step} />;
    case 'finishing':
      return <Pause title="Approved" detail="Getting your account ready." />;
    case 'expired':
      return (
        <SignInProblem
          title="Code expired"
          detail="It wasn’t approved in time. A new one takes a moment."
        />
      );
    case 'denied':
      return (
        <SignInProblem
          title="Access denied"
          detail="The request was declined on GitHub, so nothing was granted to Laneway."
        />
      );
    case 'failed':
      return <SignInProblem {...describeFailure(step.failure)} />;
  }
}

export function SignInScreen() {
  const isWide = useIsWide();
  return (
    <SafeFrame>
      <OfflineBanner hint="Signing in needs a connection" />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow items-center p-6">
        <View className="w-full max-w-sm grow">
          <View className={clsx('grow', !isWide && 'max-h-[72px]')} />
          <Mark size={56} />
          <CurrentStep />
          <View className="grow" />
          <IndependenceNote />
        </View>
      </ScrollView>
    </SafeFrame>
  );
}
