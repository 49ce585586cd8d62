import {memo, useState} from 'react';
import {choiceKey} from '../../../domain/projectView/choices';
import {
  criterionLabel,
  type Criterion,
} from '../../../domain/projectView/criteria';
import type {Choice} from '../../../domain/projectView/viewConfig';
import {Badge, LabelBadge, OptionBadge, Row} from '../../common';
import {ChoicePicker, useOffers} from './ChoicePicker';
import type {FilterSource} from './types';

interface CriterionRowProps {
  view: FilterSource;
  criterion: Criterion;
  chosen: Choice[];
  onPick(criterion: Criterion, choices: Choice[]): void;
}

function ChosenBadges({view, criterion, chosen}: CriterionRowProps) {
  const offers = useOffers(view, criterion);
  return chosen.map(picked => {
    const key = choiceKey(picked);
    const {
      choice = picked,
      label,
      color,
    } = offers.find(it => choiceKey(it.choice) === key) ?? {};
    if (label) {
      return <LabelBadge key={key} label={label} />;
    }
    return color ? (
      <OptionBadge key={key} option={{name: choice.name, color}} />
    ) : (
      <Badge key={key} label={choice.name} tone="brand-ink" />
    );
  });
}

export const CriterionRow = memo(function RowAndPicker(
  props: CriterionRowProps,
) {
  const [isPicking, setIsPicking] = useState(false);
  const isAny = props.chosen.length === 0;
  return (
    <>
      <Row
        label={criterionLabel(props.criterion, props.view.projects)}
        value={isAny ? 'Any' : undefined}
        onPress={() => setIsPicking(true)}>
        {!isAny && <ChosenBadges {...props} />}
      </Row>
      {isPicking && (
        <ChoicePicker
          {...props}
          onPick={choices => props.onPick(props.criterion, choices)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
});
