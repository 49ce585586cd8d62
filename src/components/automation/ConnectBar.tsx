import {View} from 'react-native';
import {disabledText} from '../../domain/disabledReason';
import {useConnection} from '../../stores/automation';
import {useDisabledReason} from '../../stores/edit/disabledReasons';
import {Button, FailureNotice} from '../common';
import {useRouter} from '../layout';
import {Waiting} from './Waiting';

export function ConnectBar() {
  const {currentScreen, openScreen} = useRouter();
  const disabledReason = useDisabledReason();
  const phase = useConnection(state => state.phase);
  const failure = useConnection(state => state.failure);
  const connect = useConnection(state => state.connect);
  const openPage = useConnection(state => state.openPage);
  const cancel = useConnection(state => state.cancel);

  async function connectOrSubscribe() {
    const outcome = await connect();
    const isStillHere = currentScreen() === 'Automation';
    if (outcome.ok && outcome.value === 'needsSubscription' && isStillHere) {
      openScreen('Paywall');
    }
  }

  return (
    <View className="gap-2.5">
      {failure && <FailureNotice failure={failure} />}
      {phase === 'authorizing' ? (
        <Waiting
          label="Waiting for your approval on GitHub…"
          action={{label: 'Open GitHub', onPress: openPage}}
          onCancel={cancel}
        />
      ) : (
        <Button
          label="Connect"
          busy={phase === 'starting'}
          disabled={Boolean(disabledReason) || phase === 'disconnecting'}
          hint={disabledText(disabledReason)}
          onPress={connectOrSubscribe}
        />
      )}
    </View>
  );
}
