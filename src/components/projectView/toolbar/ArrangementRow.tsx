import {useState} from 'react';
import {
  arrangementKey,
  arrangementLabel,
  type Arrangeable,
} from '../../../domain/projectView/arrangement';
import {Picker, Row} from '../../common';

interface ArrangementRowProps<Way> {
  label: string;
  ways: Way[];
  value: Way;
  onChange(way: Way): void;
}

/** A row that opens a choice of groupings or sorts. */
export function ArrangementRow<Way extends Arrangeable>({
  label,
  ways,
  value,
  onChange,
}: ArrangementRowProps<Way>) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Row
        label={label}
        value={arrangementLabel(value)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Picker
          title={label}
          options={ways.map(way => ({
            id: arrangementKey(way),
            label: arrangementLabel(way),
          }))}
          selected={[arrangementKey(value)]}
          onPick={([key]) =>
            onChange(ways.find(way => arrangementKey(way) === key) ?? value)
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
