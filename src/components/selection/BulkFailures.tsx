import {countOf} from '../../domain/text';
import {summaryOf, useBulk} from '../../stores/board/bulkStore';
import {FailureSheet} from '../common';
import {titleOf, useItemControls} from '../project';
import {useBulkRun} from './useBulkRun';

export function BulkFailures() {
  const {barrier} = useItemControls();
  const report = useBulk(state => state.report);
  const dismiss = useBulk(state => state.dismissReport);
  const run = useBulkRun();
  if (!report) {
    return null;
  }
  const {failed} = report;
  const canRetry = !barrier && failed.some(({change}) => change);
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
