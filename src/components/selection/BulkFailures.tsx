import {countOf} from '../../domain/text';
import {useBulk} from '../../stores/bulkStore';
import {FailureSheet} from '../common';
import {titleOf, useItemControls} from '../project';
import {useBulkRun} from './useBulkRun';

export function BulkFailures() {
  const {barrier} = useItemControls();
  const failed = useBulk(({report}) => report?.failed);
  const dismiss = useBulk(state => state.dismissReport);
  const run = useBulkRun();
  if (!failed) {
    return null;
  }
  const canRetry = !barrier && failed.some(({change}) => change);
  return (
    <FailureSheet
      title={`${countOf(failed.length, 'item')} not updated`}
      subtitle={barrier}
      failures={failed.map(({entry, refusal}) => ({
        id: entry.item.id,
        title: titleOf(entry),
        reason: refusal,
      }))}
      onRetry={canRetry ? () => run(failed) : undefined}
      onClose={dismiss}
    />
  );
}
