import {useState} from 'react';
import type {Planning} from '../../../stores/planning/usePlanning';
import {Row} from '../../common';
import {MeasureSheet, weightName} from '../MeasureSheet';

export function MeasureRow({planning}: {planning: Planning}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="hash"
        label="Measure"
        tone="ink"
        value={weightName(planning)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MeasureSheet planning={planning} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
