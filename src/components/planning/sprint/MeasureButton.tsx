import {useState} from 'react';
import type {Planning} from '../../../stores/planning/usePlanning';
import {DropdownButton} from '../../common';
import {MeasureSheet, weightName} from '../MeasureSheet';

export function MeasureButton({planning}: {planning: Planning}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DropdownButton
        label={weightName(planning)}
        aria-label={`Measure: ${weightName(planning)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MeasureSheet planning={planning} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
