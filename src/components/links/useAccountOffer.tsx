import {View} from 'react-native';
import {isAccessBlocked, isNoAccess, type Failure} from '../../domain/failure';
import type {LinkTarget} from '../../domain/links/linkTarget';
import {useSession} from '../../stores/auth/sessionStore';
import {useIncomingLink} from '../../stores/links/incomingLink';
import {useAccount} from '../../stores/scope';
import {Button} from '../common';

/** Buttons for the other accounts on this host, once this one has been refused a link's target. */
export function useAccountOffer(target?: LinkTarget, failure?: Failure) {
  const {webUrl} = useAccount();
  const switchTo = useSession(state => state.switchTo);
  const receive = useIncomingLink(state => state.receive);
  const accounts = useSession(state => state.otherAccounts).filter(
    other => other.webUrl === webUrl,
  );
  const isRefused =
    failure && (isNoAccess(failure) || isAccessBlocked(failure));

  return target && isRefused && accounts.length > 0 ? (
    <View className="gap-2">
      {accounts.map(({key, viewer}) => (
        <Button
          key={key}
          label={`Try as ${viewer.login}`}
          icon="user"
          variant="secondary"
          onPress={() => {
            switchTo(key);
            receive(target);
          }}
        />
      ))}
    </View>
  ) : undefined;
}
