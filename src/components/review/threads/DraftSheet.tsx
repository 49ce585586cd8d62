import {useState} from 'react';
import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import {bodyProblem} from '../../../domain/content/itemText';
import type {ChangedFile} from '../../../domain/review/diff';
import type {DraftComment} from '../../../domain/review/draftComment';
import {
  lineNumbersOf,
  patchLineOf,
  placeOf,
  rangeAt,
  replacedLines,
  withSuggestion,
} from '../../../domain/review/place';
import {
  draftComments,
  type KeptDraft,
} from '../../../stores/review/draftComments';
import {useAccount} from '../../../stores/scope';
import {Button, ButtonRow, Sheet} from '../../common';
import {SuggestingField} from '../../conversation/SuggestingField';
import {DiffExcerpt} from '../diff/DiffExcerpt';
import {RangeSteppers} from './RangeSteppers';

interface DraftSheetProps {
  content: Content;
  draft: KeptDraft;
  /** Its file, if its commit is the one on screen. */
  file?: ChangedFile;
  onClose(): void;
}

/** Writes a line comment. Every change is kept, and closing leaves it in the diff. */
export function DraftSheet({content, draft, file, onClose}: DraftSheetProps) {
  const slot = draftComments.at(useAccount(), draft.id);
  const [value, setValue] = useState(draft.value);
  const {place, text, isAdded, sentText} = value;
  const range = file && !sentText ? rangeAt(file, place) : undefined;
  const chosen = range?.lines.slice(range.from, range.to + 1);
  const replaced = replacedLines(place);
  const problem = bodyProblem(text, 'A comment');
  const hasSuggestion = text.includes('```suggestion');

  function change(changes: Partial<DraftComment>) {
    const next = {...value, ...changes};
    setValue(next);
    return next.text.trim() ? slot.keep(next) : slot.discard();
  }

  function add() {
    change({isAdded: true});
    onClose();
  }

  return (
    <Sheet
      title={`${place.start ? 'Lines' : 'Line'} ${lineNumbersOf(place)}${place.side === 'left' ? ' of the old file' : ''}`}
      subtitle={place.path}
      onClose={onClose}
      footer={
        <ButtonRow>
          {replaced && !hasSuggestion && (
            <Button
              label="Suggest"
              variant="secondary"
              hint="Adds these lines as a change to edit"
              onPress={() => change({text: withSuggestion(text, replaced)})}
              className="grow"
            />
          )}
          <Button
            label={isAdded ? 'Done' : 'Add to review'}
            disabled={Boolean(problem) || !text.trim()}
            onPress={add}
            className="grow-[3]"
          />
        </ButtonRow>
      }>
      <View className="gap-2">
        <View className="overflow-hidden rounded-sm border border-line">
          <DiffExcerpt
            path={place.path}
            excerpt={chosen?.map(patchLineOf).join('\n') ?? place.excerpt}
          />
        </View>
        {/* A suggestion replaces the whole range, so a longer one would delete lines. */}
        {range && !hasSuggestion && (
          <RangeSteppers
            range={range}
            onChange={moved => change({place: placeOf(moved, place.commit)})}
          />
        )}
        <SuggestingField
          label="Comment on this line"
          hideLabel
          placeholder={
            place.start ? 'Comment on these lines' : 'Comment on this line'
          }
          autoFocus
          autoCorrect={!hasSuggestion}
          autoCapitalize={hasSuggestion ? 'none' : 'sentences'}
          repository={content.repository?.nameWithOwner}
          value={text}
          onChangeText={typed => change({text: typed})}
          error={problem}
          minLines={3}
        />
      </View>
    </Sheet>
  );
}
