import clsx from 'clsx';
import {View} from 'react-native';
import {
  OtherAccount,
  SignInButtons,
  SignInChoice,
  TokenEntry,
  UserCode,
  Welcome,
} from '../components/auth';
import {FormScrollView, Mark, Spinner} from '../components/common';
import {OfflineBanner, SafeFrame} from '../components/layout';
import {IndependenceNote} from '../components/settings';
import {hostLabel} from '../domain/address';
import {describeFailure} from '../domain/failureText';
import {useSession} from '../stores/auth/sessionStore';
import {useSignIn} from '../stores/auth/signInStore';
import {useIsWide} from '../theme';

function Pause(text: {title: string; detail: string}) {
  return (
    <SignInChoice {...text}>
      <View className="h-12 justify-center">
        <Spinner />
      </View>
    </SignInChoice>
  );
}

function CurrentStep() {
  const isSignedIn = useSession(state => state.status === 'signedIn');
  const step = useSignIn(state => state.step);
  const start = useSignIn(state => state.start);
  const codeWebUrl = useSignIn(state => state.codeWebUrl);
  const isAdding = useSignIn(state => state.isAdding);
  switch (step.name) {
    case 'welcome':
      return <Welcome />;
    case 'adding':
      return (
        <SignInChoice
          title="Add an account"
          detail={`Your other accounts stay signed in. A code is for ${hostLabel(codeWebUrl)}, so choose the new account there before you approve. A token works with any host.`}>
          <SignInButtons />
        </SignInChoice>
      );
    case 'requesting':
      return isSignedIn ? (
        <Pause
          title={isAdding ? 'Add an account' : 'More access'}
          detail="Asking GitHub for a code."
        />
      ) : (
        <Welcome />
      );
    case 'waiting':
      return <UserCode {...step} />;
    case 'finishing':
      return <Pause title="Approved" detail="Getting your account ready." />;
    case 'expired':
      return (
        <SignInChoice
          title="Code expired"
          detail={
            step.failure
              ? `${describeFailure(step.failure).title}, so Laneway couldn’t collect an approval. A new code takes a moment.`
              : 'It wasn’t approved in time. A new one takes a moment.'
          }
          action={{label: 'Retry', onPress: start}}
        />
      );
    case 'denied':
      return (
        <SignInChoice
          title="Access denied"
          detail="The request was declined on GitHub, so nothing was granted to Laneway."
          action={{label: 'Retry', onPress: start}}
        />
      );
    case 'failed':
      return (
        <SignInChoice
          {...describeFailure(step.failure)}
          action={{label: 'Retry', onPress: step.retry}}
        />
      );
    case 'token':
      return <TokenEntry {...step} />;
    case 'otherAccount':
      return <OtherAccount {...step} />;
    case 'offeringCode':
      return (
        <SignInChoice
          title="Automation needs a device code"
          detail={`Your personal token is never sent to the automation service. Approve a short code on ${hostLabel(codeWebUrl)}, and that sign-in takes the token’s place.`}
          action={{label: 'Sign in with a code', onPress: start}}
        />
      );
  }
}

export function SignInScreen() {
  const isWide = useIsWide();
  return (
    <SafeFrame>
      <OfflineBanner hint="Signing in needs a connection" />
      <FormScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow"
        contentClassName="grow p-6">
        <View className="w-full max-w-sm grow self-center">
          <View className={clsx('grow', !isWide && 'max-h-[72px]')} />
          <Mark size={56} />
          <CurrentStep />
          <View className="grow" />
          <IndependenceNote />
        </View>
      </FormScrollView>
    </SafeFrame>
  );
}
