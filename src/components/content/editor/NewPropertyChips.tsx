import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DONE} from '../../../domain/outcome';
import type {ProjectField} from '../../../domain/project';
import {statusFieldOf} from '../../../domain/project/fields';
import {editedDateWarning} from '../../../domain/project/fieldValues';
import {nameKey} from '../../../domain/text';
import type {NewItemState} from '../../../stores/content/useNewItem';
import {useChoices} from '../../../stores/repository/choices';
import {useIsWide} from '../../../theme';
import {Chip, Text} from '../../common';
import {FieldProperty} from '../properties/FieldProperty';
import {PropertyControl} from '../properties/PropertyControl';
import {shownProperty} from '../properties/shownProperty';
import {NewPropertyPicker} from './NewPropertyPicker';

/** A template gives only names. */
function useColoredLabels({properties: {labels}, repository}: NewItemState) {
  const lacksColor = labels?.some(({color}) => !color);
  const {choices} = useChoices(
    'labels',
    lacksColor ? repository?.id : undefined,
    '',
  );
  return labels?.map(
    label =>
      choices.find(({name}) => nameKey(name) === nameKey(label.name)) ?? label,
  );
}

/** What a new item will be given. Picking writes nothing until it is saved. */
export function NewPropertyChips({item}: {item: NewItemState}) {
  const {key, settable, properties, pick} = item;
  const labels = useColoredLabels(item);
  const isWide = useIsWide();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const lookOf = (isUsual: boolean) =>
    isUsual || isUnfolded || isWide ? 'fixedChip' : 'chip';
  const status = statusFieldOf(settable);
  const valueOf = ({id}: ProjectField) =>
    properties.fieldValues?.[id] ?? undefined;
  // An issue's choices come from its repository.
  const offered =
    item.isIssue && !item.repository
      ? []
      : settable.properties.filter(name => name !== 'parent');

  const fieldChip = (field: ProjectField) => (
    <FieldProperty
      key={field.id}
      ownerId={key}
      field={field}
      value={valueOf(field)}
      isStatus={field === status}
      look={lookOf(field === status)}
      warningFor={value => editedDateWarning(settable, valueOf, field, value)}
      onSave={async ({value = null}) => {
        pick({fieldValues: {[field.id]: value}});
        return DONE;
      }}
    />
  );

  return offered.length + settable.fields.length === 0 ? null : (
    <View className="-my-1.5" style={item.isSaving && styles.frozen}>
      <View
        role="group"
        aria-label="Properties"
        className="flex-row flex-wrap gap-x-2">
        {status && fieldChip(status)}
        {offered.map(property => (
          <PropertyControl
            key={property}
            {...shownProperty(property, {...properties, labels})}
            look={lookOf(property === 'assignees' || property === 'labels')}
            target={{id: key, aspect: property}}
            renderPicker={onClose => (
              <NewPropertyPicker
                item={item}
                property={property}
                onClose={onClose}
              />
            )}
          />
        ))}
        {properties.parent && (
          <Chip
            icon="corner-left-up"
            label={`Parent #${properties.parent.number}`}
            onRemove={() => pick({parent: null})}
          />
        )}
        {settable.fields.filter(field => field !== status).map(fieldChip)}
        {!isWide && (
          <Chip
            label="All properties"
            variant="dashed"
            expanded={isUnfolded}
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        )}
      </View>
      {item.hasPreset && (
        <Text size="caption" tone="ink-faint" className="pb-1.5">
          The view’s filter filled in values, so that this stays in view.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({frozen: {pointerEvents: 'none'}});
