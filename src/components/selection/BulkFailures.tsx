import {countOf} from '../../domain/text';
import {useBulk} from '../../stores/bulkStore';
import {Button, Card, Icon, Row, Sheet} from '../common';
import {titleOf, useItemControls} from '../project';
import {useBulkRun} from './useBulkRun';

/** Lists what the last bulk action couldn't update, and why. */
export function BulkFailures() {
  const {barrier} = useItemControls();
  const report = useBulk(state => state.report);
  const dismiss = useBulk(state => state.dismissReport);
  const run = useBulkRun();
  if (!report) {
    return null;
  }
  const retry = () => {
    dismiss();
    run(report.failed);
  };
  return (
    <Sheet
      title={`${countOf(report.failed.length, 'item')} not updated`}
      onClose={dismiss}
      footer={
        report.failed.some(({change}) => change) && (
          <Button
            label="Retry"
            disabled={Boolean(barrier)}
            hint={barrier}
            onPress={retry}
          />
        )
      }>
      <Card>
        {report.failed.map(({entry, refusal}) => (
          <Row
            key={entry.item.id}
            leading={<Icon name="circle-alert" tone="bad" />}
            label={titleOf(entry)}
            detail={refusal}
          />
        ))}
      </Card>
    </Sheet>
  );
}
