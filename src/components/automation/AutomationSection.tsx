import {conditionOf} from '../../domain/automation';
import {mayCallService, useAutomationLink} from '../../stores/automation';
import {useAccount} from '../../stores/scope';
import {Badge, Card, FailureNotice, Row, SectionLabel} from '../common';
import {useRouter} from '../layout';
import {CONDITION_BADGES, describeTerm} from './labels';
import {LastEventRow} from './LastEventRow';

/** The part of Settings that leads to Automation and the Paywall. */
export function AutomationSection() {
  const {openScreen} = useRouter();
  const {data: link, failure, refresh} = useAutomationLink();
  const isLinkKnown = mayCallService(useAccount());
  const entitlement = link?.entitlement;
  return (
    <>
      <SectionLabel>Automation</SectionLabel>
      <Card>
        <Row
          icon="zap"
          label="Automation"
          value={isLinkKnown ? undefined : 'Needs a device code'}
          tone="ink"
          onPress={() => openScreen('Automation')}>
          {isLinkKnown && <Badge {...CONDITION_BADGES[conditionOf(link)]} />}
        </Row>
        <Row
          icon="tag"
          label="Subscription"
          tone="ink"
          value={
            entitlement?.automation ? describeTerm(entitlement) : undefined
          }
          onPress={() => openScreen('Paywall')}
        />
        {link?.connected && <LastEventRow appliedAt={link.lastAppliedAt} />}
      </Card>
      {failure && (
        <FailureNotice failure={failure} onRetry={refresh} className="mt-2" />
      )}
    </>
  );
}
