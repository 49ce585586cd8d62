import {useMemo} from 'react';
import {daysOf} from '../../../domain/calendar';
import {
  choiceKey,
  offersFor,
  type Offer,
} from '../../../domain/projectView/choices';
import {
  criterionLabel,
  criterionNoun,
  type Criterion,
} from '../../../domain/projectView/criteria';
import type {Choice} from '../../../domain/projectView/viewConfig';
import {useAccount} from '../../../stores/scope';
import {
  Avatar,
  LabelDot,
  OptionDot,
  Picker,
  type PickerOption,
} from '../../common';
import type {FilterSource} from './types';

interface ChoicePickerProps {
  view: FilterSource;
  criterion: Criterion;
  chosen: Choice[];
  isRequired?: boolean;
  onPick(choices: Choice[]): void;
  onClose(): void;
}

export const useOffers = (
  {scope, entries, context}: FilterSource,
  criterion: Criterion,
) =>
  useMemo(
    () => offersFor(criterion, {...context, scope, entries}),
    [criterion, context, scope, entries],
  );

function OfferMark({offer, hasDot}: {offer: Offer; hasDot: boolean}) {
  const {viewer} = useAccount();
  const person = offer.choice.keyword === 'me' ? viewer : offer.person;
  if (person) {
    return <Avatar person={person} />;
  }
  if (offer.label) {
    return <LabelDot color={offer.label.color} />;
  }
  return hasDot ? <OptionDot color={offer.color} /> : null;
}

export function ChoicePicker({
  view,
  criterion,
  chosen,
  isRequired,
  onPick,
  onClose,
}: ChoicePickerProps) {
  const offered = useOffers(view, criterion);
  // What is chosen stays listed, so that it can be unticked.
  const leftOver = chosen
    .filter(
      choice => !offered.some(it => choiceKey(it.choice) === choiceKey(choice)),
    )
    .map((choice): Offer => ({choice}));
  const offers = [...leftOver, ...offered];
  const hasDots = offers.some(({color, label}) => color ?? label);

  const optionOf = (offer: Offer): PickerOption => ({
    id: choiceKey(offer.choice),
    label: offer.choice.name,
    detail: leftOver.includes(offer)
      ? 'No item here has this'
      : offer.iteration && daysOf(offer.iteration),
    leading: <OfferMark offer={offer} hasDot={hasDots} />,
  });

  return (
    <Picker
      multiple
      title={criterionLabel(criterion, view.projects)}
      options={offers.map(optionOf)}
      selected={chosen.map(choiceKey)}
      isRequired={isRequired}
      clearLabel={isRequired ? undefined : 'Any'}
      emptyText={`No item here has any ${criterionNoun(criterion, view.projects)}`}
      onPick={keys =>
        onPick(
          offers
            .map(({choice}) => choice)
            .filter(choice => keys.includes(choiceKey(choice))),
        )
      }
      onClose={onClose}
    />
  );
}
