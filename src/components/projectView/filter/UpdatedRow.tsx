import {useState} from 'react';
import {PERIODS} from '../../../domain/projectView/criteria';
import {
  UPDATE_PERIODS,
  type Filter,
} from '../../../domain/projectView/viewConfig';
import {Badge, Picker, Row} from '../../common';

interface UpdatedRowProps {
  period: Filter['updated'];
  onPick(period: Filter['updated']): void;
}

export function UpdatedRow({period, onPick}: UpdatedRowProps) {
  const [isPicking, setIsPicking] = useState(false);
  const {label, range} = PERIODS[period];
  return (
    <>
      <Row
        label="Updated"
        value={range ? undefined : label}
        onPress={() => setIsPicking(true)}>
        {range ? <Badge label={label} tone="brand-ink" /> : null}
      </Row>
      {isPicking && (
        <Picker
          title="Updated"
          options={UPDATE_PERIODS.map(id => ({id, label: PERIODS[id].label}))}
          selected={[period]}
          onPick={([picked]) =>
            onPick(UPDATE_PERIODS.find(id => id === picked) ?? period)
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
