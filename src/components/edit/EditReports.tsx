import {useEffect} from 'react';
import {countOf} from '../../domain/text';
import {useIsOnline} from '../../stores/deviceStore';
import {summaryOf, type BulkReport} from '../../stores/edit/bulkRun';
import {canRetry, useBulk} from '../../stores/edit/bulkStore';
import {reportInterruptedEdits} from '../../stores/edit/interruptedEdits';
import {
  useInterruptedRuns,
  type RunNote,
} from '../../stores/edit/interruptedRuns';
import {useAccount} from '../../stores/scope';
import {FailureSheet} from '../common';

function Failures({report}: {report: BulkReport}) {
  const isOnline = useIsOnline();
  const retry = useBulk(state => state.retry);
  const dismiss = useBulk(state => state.dismissReport);
  const {failed} = report;
  const unconfirmed = failed.filter(
    ({result}) => result.failure?.facts.isUnconfirmed,
  ).length;
  const refused = failed.length - unconfirmed;
  return (
    <FailureSheet
      title={summaryOf(report)}
      subtitle={[
        refused > 0 && `${countOf(refused, 'item')} failed`,
        unconfirmed > 0 && `${countOf(unconfirmed, 'item')} unconfirmed`,
      ]
        .filter(Boolean)
        .join(' · ')}
      failures={failed.map(({intent: {id, title}, reason}) => ({
        id,
        title,
        reason,
      }))}
      onRetry={
        isOnline && failed.some(canRetry) ? () => retry(report) : undefined
      }
      onClose={dismiss}
    />
  );
}

function Interruption({note}: {note: RunNote}) {
  const dismiss = useInterruptedRuns(state => state.dismiss);
  const {projectTitles, summary, detail, unfinished} = note;
  return (
    <FailureSheet
      title="A bulk edit was cut off"
      subtitle={[summary, detail].filter(Boolean).join(' · ')}
      message={`Laneway closed while it was editing ${projectTitles.join(', ')}. These items weren’t finished.`}
      failures={unfinished.map(({id, title, wasSent}) => ({
        id,
        title,
        reason: wasSent ? 'Sent, but not confirmed' : 'Not sent',
      }))}
      onClose={() => dismiss(note)}
    />
  );
}

/** What a bulk run could not do, and what the last launch left open, over whichever screen shows. */
export function EditReports() {
  const account = useAccount();
  useEffect(() => {
    reportInterruptedEdits(account);
  }, [account]);
  const report = useBulk(state => state.report);
  const note = useInterruptedRuns(({interrupted}) => interrupted[0]);
  if (report) {
    return <Failures report={report} />;
  }
  return note ? <Interruption note={note} /> : null;
}
