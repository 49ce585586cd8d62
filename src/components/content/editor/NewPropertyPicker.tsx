import type {Property} from '../../../domain/content/detail';
import type {NewItemState} from '../../../stores/content/useNewItem';
import {useAccount} from '../../../stores/scope';
import {PropertyPicker} from '../properties/PropertyPicker';
import {UNKNOWN_LABEL_COLOR} from '../properties/shownProperty';

interface NewPropertyPickerProps {
  item: NewItemState;
  property: Property;
  onClose(): void;
}

/** What a template or a filter named has no id yet, and is offered by its name. */
export function NewPropertyPicker({
  item,
  property,
  onClose,
}: NewPropertyPickerProps) {
  const {viewer} = useAccount();
  const {pick} = item;
  const {assignees = [], labels = [], milestone, issueType} = item.properties;
  const sheet = {repositoryId: item.choicesRepository?.id, onClose};
  switch (property) {
    case 'assignees':
      return (
        <PropertyPicker
          {...sheet}
          property={property}
          pinned={[
            ...assignees.map(person => ({...person, id: person.id ?? ''})),
            viewer,
          ]}
          selectedNames={assignees.map(({login}) => login)}
          isOffered={({isBot}) => item.isIssue || !isBot}
          onPick={picked => pick({assignees: picked})}
        />
      );
    case 'labels':
      return (
        <PropertyPicker
          {...sheet}
          property={property}
          pinned={labels.map(({name, color = UNKNOWN_LABEL_COLOR}) => ({
            id: '',
            name,
            color,
          }))}
          selectedNames={labels.map(({name}) => name)}
          onPick={picked => pick({labels: picked})}
        />
      );
    case 'milestone':
      return (
        <PropertyPicker
          {...sheet}
          property={property}
          selectedNames={milestone ? [milestone.title] : []}
          onPick={([picked]) => pick({milestone: picked ?? null})}
        />
      );
    case 'issueType':
      return (
        <PropertyPicker
          {...sheet}
          property={property}
          selectedNames={issueType ? [issueType] : []}
          onPick={([picked]) => pick({issueType: picked?.name ?? null})}
        />
      );
  }
}
