import {View} from 'react-native';
import {navigationRef, openScreen} from '../../navigation/routes';
import {useConnection} from '../../stores/automation';
import {useBarrier} from '../../stores/edits/barriers';
import {Button, FailureNotice} from '../common';
import {Waiting} from './Waiting';

export function ConnectBar() {
  const barrier = useBarrier();
  const phase = useConnection(state => state.phase);
  const failure = useConnection(state => state.failure);
  const connect = useConnection(state => state.connect);
  const openPage = useConnection(state => state.openPage);
  const cancel = useConnection(state => state.cancel);

  async function connectOrSubscribe() {
    const outcome = await connect();
    const isStillHere = navigationRef.getCurrentRoute()?.name === 'Automation';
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
          disabled={Boolean(barrier) || phase === 'disconnecting'}
          hint={barrier}
          onPress={connectOrSubscribe}
        />
      )}
    </View>
  );
}
