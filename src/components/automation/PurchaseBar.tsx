import {useEffect} from 'react';
import {View} from 'react-native';
import {describeFailure} from '../../domain/failureText';
import {
  subscriptionOffer,
  useServiceUse,
  useSubscription,
} from '../../stores/automation';
import {useIsOnline} from '../../stores/deviceStore';
import {useResource} from '../../stores/resource';
import {Button, ButtonRow, FailureNotice, Notice, Text} from '../common';
import {useRouter} from '../layout';
import {Waiting} from './Waiting';

const WAITING_LABELS = {
  entitlement: 'Looking for your subscription…',
  store: 'Waiting for the store…',
  service: 'Confirming your purchase…',
};

export function PurchaseBar() {
  const {goBack} = useRouter();
  const offering = useResource(subscriptionOffer, null);
  const isOnline = useIsOnline();
  const isUnconfirmed = useServiceUse(state => Boolean(state.unsentReceipt));
  const waitingFor = useSubscription(state => state.waitingFor);
  const failure = useSubscription(state => state.failure);
  const subscribe = useSubscription(state => state.subscribe);
  const restore = useSubscription(state => state.restore);
  const cancel = useSubscription(state => state.cancel);
  useEffect(() => cancel, [cancel]);

  const offer = offering.data;
  if (waitingFor) {
    return <Waiting label={WAITING_LABELS[waitingFor]} onCancel={cancel} />;
  }
  if (offer === undefined && !offering.failure) {
    return <Waiting label={WAITING_LABELS.store} onCancel={goBack} />;
  }
  if (offer === null) {
    return (
      <Notice
        title="This build of Laneway has no store"
        detail="Ask whoever runs your automation service for access, then tap Connect."
      />
    );
  }

  return (
    <View className="gap-2.5">
      {offering.failure && (
        <FailureNotice failure={offering.failure} onRetry={offering.refresh} />
      )}
      {failure && !isUnconfirmed && <FailureNotice failure={failure} />}
      {isUnconfirmed && (
        <Notice
          tone="caution"
          title={
            failure ? describeFailure(failure).title : WAITING_LABELS.service
          }
          detail="Your purchase is safe. Laneway keeps trying until it is confirmed."
        />
      )}
      {offer && (
        <View className="items-center">
          <Text size="heading" font="semibold">
            {`${offer.price} a ${offer.period}`}
          </Text>
          <Text size="caption" tone="ink-faint" className="text-center">
            Renews until you cancel it in the store.
          </Text>
        </View>
      )}
      <ButtonRow>
        <Button
          label="Restore"
          variant="secondary"
          disabled={!isOnline}
          onPress={restore}
          className="grow"
        />
        <Button
          label="Subscribe"
          disabled={!isOnline || !offer || isUnconfirmed}
          onPress={subscribe}
          className="grow-[3]"
        />
      </ButtonRow>
    </View>
  );
}
