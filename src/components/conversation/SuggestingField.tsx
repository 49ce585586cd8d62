import clsx from 'clsx';
import {useImperativeHandle, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  complete,
  cursorAfterEdit,
  prefixAt,
  type CompletionPrefix,
} from '../../domain/conversation/completion';
import {TextField, type InputRef, type TextFieldProps} from '../common';
import {Completions} from './Completions';

interface SuggestingFieldProps extends TextFieldProps {
  /** "owner/name". Without one, nothing is suggested. */
  repository?: string;
  value: string;
  onChangeText(text: string): void;
  /** A button at the end of the field. */
  beside?: ReactNode;
}

/** A Markdown field that offers people after @, and issues after #. */
export function SuggestingField({
  repository,
  beside,
  className,
  ref,
  ...field
}: SuggestingFieldProps) {
  const input = useRef<InputRef>(null);
  useImperativeHandle(ref, () => input.current!, []);
  // The field moves its own cursor, except just after a suggestion was picked.
  const [cursor, setCursor] = useState({at: 0, isPlaced: false});
  const follow = (at: number) => setCursor({at, isPlaced: false});
  const prefix = field.readOnly ? undefined : prefixAt(field.value, cursor.at);

  function pick(picked: CompletionPrefix, value: string) {
    const completed = complete(field.value, picked, value);
    field.onChangeText(completed.text);
    input.current?.focus();
    setCursor({at: completed.cursor, isPlaced: true});
  }

  return (
    <View className={clsx('flex-row gap-2', className)}>
      <TextField
        multiline
        {...field}
        ref={input}
        className="flex-1"
        selection={
          cursor.isPlaced ? {start: cursor.at, end: cursor.at} : field.selection
        }
        onChangeText={text => {
          follow(cursorAfterEdit(field.value, text));
          field.onChangeText(text);
        }}
        onSelectionChange={event => {
          follow(event.nativeEvent.selection.end);
          field.onSelectionChange?.(event);
        }}
        accessory={
          repository &&
          prefix && (
            <Completions
              key={prefix.start}
              repository={repository}
              prefix={prefix}
              onPick={value => pick(prefix, value)}
            />
          )
        }
      />
      {beside && <View className="justify-end">{beside}</View>}
    </View>
  );
}
