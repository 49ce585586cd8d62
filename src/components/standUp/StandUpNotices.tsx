import {View} from 'react-native';
import {MAX_PULLS_READ} from '../../domain/standUp/history';
import {withCommas} from '../../domain/text';
import {useIsOnline} from '../../stores/deviceStore';
import type {Gap} from '../../stores/planning/usePlanning';
import {Notice} from '../common';
import {WIDE_PAGE} from '../layout';
import {PartialNotice} from '../planning/PlanningBody';

interface StandUpNoticesProps {
  gap?: Gap;
  lacksHistory: boolean;
  pullCount: number;
}

/** Says what a stand-up may be missing. */
export function StandUpNotices({
  gap,
  lacksHistory,
  pullCount,
}: StandUpNoticesProps) {
  const needsConnection = !useIsOnline() && lacksHistory;
  const hasUnreadPulls = pullCount > MAX_PULLS_READ;
  return (gap && gap !== 'opening') || needsConnection || hasUnreadPulls ? (
    <View className={`${WIDE_PAGE} gap-2 px-4 pt-3`}>
      <PartialNotice gap={gap} />
      {needsConnection ? (
        <Notice
          title="Some details need a connection"
          detail="Who made the latest changes, and which reviews are waiting, may be missing."
        />
      ) : (
        hasUnreadPulls && (
          <Notice
            title={`Review requests are shown for the latest ${MAX_PULLS_READ} of ${withCommas(pullCount)} open pull requests`}
          />
        )
      )}
    </View>
  ) : null;
}
