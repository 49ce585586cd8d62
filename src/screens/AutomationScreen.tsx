import {View} from 'react-native';
import {
  AutomatedProjects,
  ConnectBar,
  HeldData,
  DisconnectButton,
  LinkStatus,
  NoService,
  Pitch,
  RecentEvents,
} from '../components/automation';
import {FailureNotice} from '../components/common';
import {
  ResourceAge,
  ResourcePlaceholder,
  Screen,
  ScrollBody,
  usePullToRefresh,
} from '../components/layout';
import {conditionOf} from '../domain/automation';
import {
  useAutomationLink,
  useConnection,
  useHasService,
} from '../stores/automation';

const TITLE = 'Automation';

export function AutomationScreen() {
  const hasService = useHasService();
  const isIdle = useConnection(state => state.phase === 'idle');
  const resource = useAutomationLink();
  const refreshControl = usePullToRefresh(resource);
  const {data: link, failure, refresh, isLoading} = resource;
  const notice = failure && (
    <FailureNotice failure={failure} onRetry={refresh} className="mb-3" />
  );

  if (!hasService) {
    return (
      <Screen title={TITLE}>
        <NoService />
      </Screen>
    );
  }

  if (link === undefined && isIdle && (isLoading || failure)) {
    return (
      <Screen title={TITLE}>
        <ResourcePlaceholder resource={resource} />
      </Screen>
    );
  }

  if (!link?.connected) {
    return (
      <Screen title={TITLE} bottomBar={<ConnectBar />}>
        <ScrollBody>
          {notice}
          <View className="gap-5">
            <Pitch title="Let pull requests move your items" />
            <LinkStatus link={link} />
          </View>
          <HeldData />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      subtitle={<ResourceAge resource={resource} />}
      bottomBar={conditionOf(link) === 'revoked' && <ConnectBar />}>
      <ScrollBody refreshControl={refreshControl}>
        {notice}
        <LinkStatus link={link} />
        <AutomatedProjects link={link} />
        <RecentEvents events={link.recentEvents} />
        <DisconnectButton />
      </ScrollBody>
    </Screen>
  );
}
