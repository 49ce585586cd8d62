import {
  describeTerm,
  ExampleRules,
  NoService,
  Pitch,
  PurchaseBar,
} from '../components/automation';
import {Button, EmptyState} from '../components/common';
import {Screen, ScrollBody, useRouter} from '../components/layout';
import {useAutomationLink, useHasService} from '../stores/automation';

export function PaywallScreen() {
  const {goBack, openScreen} = useRouter();
  const hasService = useHasService();
  const entitlement = useAutomationLink().data?.entitlement;

  const topBar = {
    title: 'Subscription',
    actions: (
      <Button
        label="Privacy policy"
        variant="plain"
        compact
        onPress={() => openScreen('Privacy')}
      />
    ),
  };

  function continueToAutomation() {
    goBack();
    openScreen('Automation');
  }

  if (!hasService) {
    return (
      <Screen {...topBar}>
        <NoService />
      </Screen>
    );
  }

  if (entitlement?.automation) {
    return (
      <Screen {...topBar}>
        <EmptyState
          icon="circle-check"
          title="You’re subscribed"
          detail={describeTerm(entitlement)}
          action={{label: 'Continue', onPress: continueToAutomation}}
        />
      </Screen>
    );
  }

  return (
    <Screen {...topBar} bottomBar={<PurchaseBar />}>
      <ScrollBody>
        <Pitch title="Laneway Automation" />
        <ExampleRules />
      </ScrollBody>
    </Screen>
  );
}
