import {RefreshControl, View} from 'react-native';
import {
  AutomatedProjects,
  ConnectBar,
  Disclosure,
  DisconnectButton,
  LinkStatus,
  NoService,
  Pitch,
  RecentMoves,
} from '../components/automation';
import {ErrorState, FailureNotice, Spinner} from '../components/common';
import {Screen, ScrollBody, UpdatedAgo} from '../components/layout';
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
  const {data: link, failure, refresh, ...load} = useAutomationLink();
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

  if (link === undefined && isIdle && (load.isLoading || failure)) {
    return (
      <Screen title={TITLE}>
        {failure ? (
          <ErrorState failure={failure} onRetry={refresh} />
        ) : (
          <View className="flex-1 justify-center">
            <Spinner />
          </View>
        )}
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
            <LinkStatus />
          </View>
          <Disclosure />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      subtitle={
        <UpdatedAgo
          at={load.fetchedAt}
          isRefreshing={load.isRefreshing}
          onRefresh={refresh}
        />
      }
      bottomBar={conditionOf(link) === 'revoked' && <ConnectBar />}>
      <ScrollBody
        refreshControl={
          <RefreshControl refreshing={load.isRefreshing} onRefresh={refresh} />
        }>
        {notice}
        <LinkStatus link={link} />
        <AutomatedProjects link={link} />
        <RecentMoves moves={link.recentMoves} />
        <DisconnectButton />
      </ScrollBody>
    </Screen>
  );
}
