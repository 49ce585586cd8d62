import {countOf} from '../../../domain/text';
import {summaryOf, useBulk} from '../../../stores/edit/bulkStore';
import {FailureSheet} from '../../common';
import {titleOf} from '../card/entryFacts';
import {useItemControls} from '../itemsContext';
import {useBulkRun} from './useBulkRun';

export function BulkFailures() {
  const {disabledReason} = useItemControls();
  const report = useBulk(state => state.report);
  const dismiss = useBulk(state => state.dismissReport);
  const run = useBulkRun();
  if (!report) {
    return null;
  }
  const {failed} = report;
  const canRetry = !disabledReason && failed.some(({change}) => change);
  return (
    <FailureSheet
      title={summaryOf(report)}
      subtitle={`${countOf(failed.length, 'item')} failed`}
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
