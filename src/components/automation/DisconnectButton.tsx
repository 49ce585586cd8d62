import {useState} from 'react';
import {disabledText} from '../../domain/disabledReason';
import {useConnection} from '../../stores/automation';
import {useDisabledReason} from '../../stores/edit/disabledReasons';
import {Button, ConfirmDialog} from '../common';

export function DisconnectButton() {
  const [isAsking, setIsAsking] = useState(false);
  const disabledReason = useDisabledReason();
  const isBusy = useConnection(state => state.phase === 'disconnecting');
  const disconnect = useConnection(state => state.disconnect);
  return (
    <>
      <Button
        label="Disconnect"
        variant="danger"
        busy={isBusy}
        disabled={Boolean(disabledReason)}
        hint={disabledText(disabledReason)}
        onPress={() => setIsAsking(true)}
        className="mt-6"
      />
      {isAsking && (
        <ConfirmDialog
          title="Disconnect automation?"
          message="The service gives up its access to GitHub and deletes your rules and recent events. This doesn’t cancel a subscription."
          confirmLabel="Disconnect"
          destructive
          onConfirm={disconnect}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
