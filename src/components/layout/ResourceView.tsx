import {useMemo, type ReactNode} from 'react';
import {RefreshControl, View} from 'react-native';
import {isAccessBlocked} from '../../domain/failure';
import {useSignIn} from '../../stores/auth/signInStore';
import {useIsOnline} from '../../stores/deviceStore';
import type {LiveResource} from '../../stores/resource';
import {useColors} from '../../theme';
import {
  EmptyState,
  ErrorState,
  FailureNotice,
  Notice,
  Skeleton,
} from '../common';
import {COLUMN} from './Screen';
import {UpdatedAgo} from './UpdatedAgo';

interface ResourceProps<Data = unknown> {
  resource: LiveResource<Data>;
}

function GrantAccess() {
  const signInAgain = useSignIn(state => state.grantAccess);
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon="key-round"
      title="More access needed"
      detail="This sign-in doesn’t cover your projects. Allow that on GitHub to see them here."
      action={{
        label: 'Grant project access',
        onPress: signInAgain,
        disabled: !isOnline,
      }}
    />
  );
}

/** What shows while there is no data: its outline, or why it won't come. */
export function ResourcePlaceholder({
  resource: {failure, refresh},
  outline = <Skeleton className={COLUMN} />,
}: ResourceProps & {outline?: ReactNode}) {
  if (!failure) {
    return <View className="flex-1 overflow-hidden pt-3">{outline}</View>;
  }
  return failure.kind === 'missingScope' ? (
    <GrantAccess />
  ) : (
    <ErrorState failure={failure} onRetry={refresh} />
  );
}

export function IncompleteNotice({className}: {className?: string}) {
  return (
    <Notice
      tone="caution"
      title="This list is incomplete"
      detail="The rest loads with the next refresh."
      className={className}
    />
  );
}

/** Says why the data on screen is old or has holes. */
export function ResourceNotice({
  resource: {failure, notice, isPartial, isLoading, refresh},
}: ResourceProps) {
  const cause = failure ?? notice;
  const isCutShort = isPartial && !isLoading;
  return cause || isCutShort ? (
    <View className={`${COLUMN} gap-2 pt-3`}>
      {cause && (
        <FailureNotice
          failure={cause}
          tone="caution"
          onRetry={failure || isAccessBlocked(cause) ? refresh : undefined}
        />
      )}
      {isCutShort && <IncompleteNotice />}
    </View>
  ) : null;
}

interface ResourceViewProps<Data> extends ResourceProps<Data> {
  children(data: Data): ReactNode;
}

export function ResourceView<Data>({
  resource,
  children,
}: ResourceViewProps<Data>) {
  return resource.data === undefined ? (
    <ResourcePlaceholder resource={resource} />
  ) : (
    <>
      <ResourceNotice resource={resource} />
      {children(resource.data)}
    </>
  );
}

export function ResourceAge({
  resource,
  prefix,
  onlyIfStale,
}: ResourceProps & {prefix?: string; onlyIfStale?: boolean}) {
  const isCurrent = useIsOnline() && !resource.failure;
  return (
    <UpdatedAgo
      prefix={prefix}
      at={onlyIfStale && isCurrent ? undefined : resource.fetchedAt}
      isRefreshing={resource.isRefreshing}
      onRefresh={resource.refresh}
    />
  );
}

/** The `refreshControl` of a list or scroll view. */
export function usePullToRefresh({
  isRefreshing,
  refresh,
}: Pick<LiveResource<unknown>, 'isRefreshing' | 'refresh'>) {
  const colors = useColors();
  return useMemo(
    () => (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors['ink-faint']}
        colors={[colors['brand-ink']]}
        progressBackgroundColor={colors.card}
      />
    ),
    [isRefreshing, refresh, colors],
  );
}
