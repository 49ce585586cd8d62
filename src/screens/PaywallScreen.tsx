import {
  describeTerm,
  ExampleRules,
  NoService,
  Pitch,
  PurchaseBar,
} from '../components/automation';
import {EmptyState} from '../components/common';
import {Screen, ScrollBody, useRouter} from '../components/layout';
import {useAutomationLink, useHasService} from '../stores/automation';

const TITLE = 'Subscription';

export function PaywallScreen() {
  const {goBack, openScreen} = useRouter();
  const hasService = useHasService();
  const entitlement = useAutomationLink().data?.entitlement;

  function continueToAutomation() {
    goBack();
    openScreen('Automation');
  }

  if (!hasService) {
    return (
      <Screen title={TITLE}>
        <NoService />
      </Screen>
    );
  }

  if (entitlement?.automation) {
    return (
      <Screen title={TITLE}>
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
    <Screen title={TITLE} bottomBar={<PurchaseBar />}>
      <ScrollBody>
        <Pitch title="Laneway Automation" />
        <ExampleRules />
      </ScrollBody>
    </Screen>
  );
}
