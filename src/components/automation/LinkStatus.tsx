import {View} from 'react-native';
import {conditionOf, type AutomationLink} from '../../domain/automation';
import {Badge, Card, Notice, Row, Text} from '../common';
import {useRouter} from '../layout';
import {CONDITION_BADGES} from './labels';
import {LastEventRow} from './LastEventRow';

export function LinkStatus({link}: {link?: AutomationLink | null}) {
  const {openScreen} = useRouter();
  const condition = conditionOf(link);
  return (
    <View className="gap-2">
      <Card>
        <Row icon="zap" label="Connection">
          <Badge {...CONDITION_BADGES[condition]} />
        </Row>
        {link?.connected && <LastEventRow appliedAt={link.lastAppliedAt} />}
      </Card>
      {condition === 'unasked' && (
        <Text size="caption" tone="ink-faint" className="px-3.5">
          Already use it on another device? Connect finds your subscription and
          rules.
        </Text>
      )}
      {condition === 'lapsed' && (
        <Notice
          tone="caution"
          title="Your subscription has ended"
          detail="Your rules are kept, and run again once you renew."
          action={{label: 'Renew', onPress: () => openScreen('Paywall')}}
        />
      )}
      {condition === 'revoked' && (
        <Notice
          tone="bad"
          title="GitHub no longer lets the service in"
          detail="Your rules are kept, and run again once you connect."
        />
      )}
    </View>
  );
}
