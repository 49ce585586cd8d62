import {useState} from 'react';
import {FlatList, View} from 'react-native';
import type {Failure} from '../../domain/failure';
import {toggled} from '../../domain/lists';
import {fold} from '../../domain/text';
import {Button, ButtonRow} from './Button';
import {CardSlice} from './Card';
import {FailureNotice} from './Notice';
import {PickerRow, type PickerOption} from './PickerRow';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {Spinner} from './Spinner';
import {Text} from './Text';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
/** What the height of a searchable list holds. */
const ROWS_IN_VIEW = 9;

export interface PickerProps {
  title: string;
  subtitle?: string;
  options: readonly PickerOption[];
  selected?: readonly string[];
  multiple?: boolean;
  /** Apply waits for at least one choice. */
  isRequired?: boolean;
  /** Offers a button that picks nothing. */
  clearLabel?: string;
  /** Gets the chosen ids, after `onClose`. Empty when cleared. */
  onPick(ids: string[]): void;
  onClose(): void;
  /** Given when the owner searches. Otherwise long lists are searched here. */
  search?: {value: string; onChange(text: string): void};
  /** Shows the search box however short the list is. */
  searchable?: boolean;
  loading?: boolean;
  failure?: Failure;
  onRetry?(): void;
  onEndReached?(): void;
  emptyText?: string;
  noMatchText?: string;
}

export function matchingOptions(
  options: readonly PickerOption[],
  query: string,
) {
  const wanted = fold(query.trim());
  return options.filter(({label, detail = ''}) =>
    fold(`${label} ${detail}`).includes(wanted),
  );
}

export function Picker({
  title,
  subtitle,
  options,
  selected = [],
  multiple,
  isRequired,
  clearLabel,
  onPick,
  onClose,
  search,
  searchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH,
  loading,
  failure,
  onRetry,
  onEndReached,
  emptyText = 'Nothing to choose from',
  noMatchText = 'No matches',
}: PickerProps) {
  const [localQuery, setLocalQuery] = useState('');
  const [edited, setEdited] = useState<readonly string[]>();
  const chosen = edited ?? selected;
  const query = search?.value ?? localQuery;
  const shown = search ? options : matchingOptions(options, query);
  const isSearchable = search || searchable;

  const finish = (ids: readonly string[]) => {
    onClose();
    onPick([...ids]);
  };
  const toggle = (id: string) => setEdited(toggled(chosen, id));

  const buttons = (clearLabel || multiple) && (
    <ButtonRow>
      {clearLabel ? (
        <Button
          label={clearLabel}
          variant="secondary"
          onPress={() => finish([])}
          className="grow"
        />
      ) : null}
      {multiple && (
        <Button
          label="Apply"
          disabled={isRequired && chosen.length === 0}
          onPress={() => finish(chosen)}
          className="grow-[3]"
        />
      )}
    </ButtonRow>
  );

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      scroll={false}
      footer={buttons}>
      <View className="gap-2 px-4 pb-1.5">
        {isSearchable && (
          <SearchField
            label="Search"
            value={query}
            onChangeText={search?.onChange ?? setLocalQuery}
          />
        )}
        {failure && <FailureNotice failure={failure} onRetry={onRetry} />}
      </View>
      {/* A steady height keeps the search box still while results come and go. */}
      <View className={isSearchable ? 'h-96 shrink' : 'shrink'}>
        <FlatList
          data={shown}
          keyExtractor={option => option.id}
          initialNumToRender={ROWS_IN_VIEW}
          windowSize={5}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onEndReached={loading || failure ? undefined : () => onEndReached?.()}
          // On a device, a list that may grow stretches the sheet to the full height.
          className={isSearchable ? 'grow' : 'grow-0'}
          contentContainerClassName={buttons ? 'px-4 pb-2' : 'px-4 pb-4'}
          renderItem={({item, index}) => (
            <CardSlice first={index === 0} last={index === shown.length - 1}>
              <PickerRow
                option={item}
                checked={chosen.includes(item.id)}
                multiple={multiple}
                onPress={() => (multiple ? toggle(item.id) : finish([item.id]))}
              />
            </CardSlice>
          )}
          ListEmptyComponent={
            loading || failure ? undefined : (
              <Text tone="ink-faint" className="py-8 text-center">
                {query.trim() ? noMatchText : emptyText}
              </Text>
            )
          }
          ListFooterComponent={
            loading ? (
              <View className="py-6">
                <Spinner />
              </View>
            ) : undefined
          }
        />
      </View>
    </Sheet>
  );
}
