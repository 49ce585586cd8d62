import {BARRIER_REASONS, type Barrier} from '../../domain/conversation';
import {OFFLINE_HINT} from '../../domain/failureText';
import {useDevice} from '../../stores/deviceStore';

/** Why the viewer can't comment or review now, or undefined if they can. */
export function useTalkBarrier(barrier?: Barrier): string | undefined {
  const isOnline = useDevice(state => state.isOnline);
  return isOnline ? barrier && BARRIER_REASONS[barrier] : OFFLINE_HINT;
}
