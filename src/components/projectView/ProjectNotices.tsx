import {useEffect, useState} from 'react';
import {ScrollView} from 'react-native';
import {disabledText} from '../../domain/disabledReason';
import {isAccessBlocked, isNoAccess} from '../../domain/failure';
import {describeFailure, type FailureText} from '../../domain/failureText';
import {lastOfEach} from '../../domain/lists';
import {setFollowed} from '../../stores/preferences/followsStore';
import {
  useProjectSummary,
  type ProjectItems,
  type ProjectLoad,
} from '../../stores/projectItem/sync/projectItems';
import {useAccount} from '../../stores/scope';
import {FailureNotice, Notice} from '../common';
import {AccessNotice, IncompleteNotice} from '../layout';
import {useItemControls} from './itemsContext';

const SPACING = 'mx-4 my-1.5';
const SLOW_MS = 4_000;

function RightsNotice() {
  const {disabledReason, look} = useItemControls();
  if (disabledReason?.kind === 'missingScope') {
    return (
      <AccessNotice title={disabledText(disabledReason)} className={SPACING} />
    );
  }
  return disabledReason?.kind === 'readOnlyProject' ? (
    <Notice
      title={
        look.showsProject
          ? 'You can view these projects but not edit them'
          : disabledText(disabledReason)
      }
      className={SPACING}
    />
  ) : null;
}

interface FollowedNoticeProps extends Partial<FailureText> {
  projectId: string;
}

function FollowedNotice({projectId, title, detail}: FollowedNoticeProps) {
  const name = useProjectSummary(projectId)?.title ?? 'A followed project';
  const account = useAccount();
  return (
    <Notice
      tone="caution"
      title={`${name}: ${title}`}
      detail={detail}
      action={{
        label: 'Unfollow',
        onPress: () => setFollowed(account, projectId, false),
      }}
      className={SPACING}
    />
  );
}

function SlowNotice({projectId}: FollowedNoticeProps) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow ? (
    <FollowedNotice projectId={projectId} title="Still loading" />
  ) : null;
}

function followedNoticeFor({projectId, data, failure, notice}: ProjectLoad) {
  const cause = failure ?? notice;
  if (!cause) {
    return data ? null : <SlowNotice key={projectId} projectId={projectId} />;
  }
  if (isAccessBlocked(cause)) {
    return null;
  }
  const text =
    cause.kind === 'offline'
      ? {title: 'Offline — no saved data'}
      : describeFailure(cause);
  return <FollowedNotice key={projectId} projectId={projectId} {...text} />;
}

/** A fault that hits every followed project alike is no reason to unfollow one. */
function isOutage({loads, resource: {failure}}: ProjectItems): boolean {
  return (
    failure !== undefined &&
    !isNoAccess(failure) &&
    (loads.length > 1 || failure.kind === 'offline') &&
    loads.every(
      load =>
        load.failure?.kind === failure.kind && !load.failure.facts.organization,
    )
  );
}

/** Blocked access is temporary, so each cause gets one notice, without Unfollow. */
const blocksIn = (loads: ProjectLoad[]) =>
  lastOfEach(
    loads
      .flatMap(load => load.failure ?? load.notice ?? [])
      .filter(isAccessBlocked),
    block => describeFailure(block).title,
  );

/** Why items are missing, old or can't be edited. Many notices scroll, to leave the items room. */
export function ProjectNotices({items}: {items: ProjectItems}) {
  const {showsProject} = useItemControls().look;
  const {loads} = items;
  const {data, failure, refresh} = items.resource;
  const isByProject = showsProject && !isOutage(items);
  const causes = isByProject
    ? blocksIn(loads)
    : [failure ?? loads[0]?.notice ?? []].flat();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      className="max-h-[35%] shrink-0 grow-0">
      {data && <RightsNotice />}
      {(data || !failure) &&
        causes.map(cause => (
          <FailureNotice
            key={describeFailure(cause).title}
            failure={cause}
            tone="caution"
            onRetry={failure || isAccessBlocked(cause) ? refresh : undefined}
            className={SPACING}
          />
        ))}
      {isByProject && loads.map(followedNoticeFor)}
      {loads.some(({isPartial, isLoading}) => isPartial && !isLoading) && (
        <IncompleteNotice className={SPACING} />
      )}
    </ScrollView>
  );
}
