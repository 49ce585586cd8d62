import type {ReactNode} from 'react';
import {failureLine} from '../../../domain/failureText';
import {useClaim} from '../../../stores/preferences/claimStore';
import {EmptyState, Skeleton} from '../../common';

/** Holds back "nothing here yet" while follows and views from 1.0.0 may still arrive. */
export function AfterClaim({children}: {children: ReactNode}) {
  const {isClaiming, failure, claim} = useClaim(state => state);
  if (isClaiming) {
    return <Skeleton rows={3} />;
  }
  return failure ? (
    <EmptyState
      icon="refresh-cw"
      title="Earlier follows and views are waiting"
      detail={`They’re safe on this device, and appear once your access is confirmed. ${failureLine(failure)}`}
      action={{label: 'Retry', onPress: claim}}
    />
  ) : (
    children
  );
}
