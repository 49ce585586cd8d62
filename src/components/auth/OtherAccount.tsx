import {View} from 'react-native';
import {hostLabel} from '../../domain/address';
import {useSession} from '../../stores/auth/sessionStore';
import type {StepNamed} from '../../stores/auth/signInStore';
import {Card} from '../common';
import {AccountRow} from './AccountRow';
import {SignInChoice} from './SignInChoice';

export function OtherAccount(next: StepNamed<'otherAccount'>) {
  // It is missing if GitHub ended that session meanwhile.
  const current = useSession(state => state.account);
  const [switchTo, stay] =
    current?.viewer.login === next.viewer.login
      ? [hostLabel(next.webUrl), `Stay on ${hostLabel(current.webUrl)}`]
      : [next.viewer.login, current && `Stay as ${current.viewer.login}`];
  return (
    <SignInChoice
      title="Switch accounts?"
      detail="That sign-in is for another account. If you switch, both stay signed in, and Settings takes you back."
      action={{label: `Switch to ${switchTo}`, onPress: next.confirm}}
      cancelLabel={stay}>
      <View className="mb-6">
        <Card>
          {current && <AccountRow account={current} note="Signed in" />}
          <AccountRow account={next} note="New" />
        </Card>
      </View>
    </SignInChoice>
  );
}
