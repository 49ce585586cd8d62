import clsx from 'clsx';
import {useImperativeHandle, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  complete,
  cursorAfterEdit,
  prefixAt,
  type CompletionPrefix,
} from '../../domain/conversation/completion';
import type {SelectedText} from '../../domain/markdown/formatting';
import {TextField, type InputRef, type TextFieldProps} from '../common';
import {Completions} from './Completions';
import {FormatBar} from './FormatBar';

interface SuggestingFieldProps extends TextFieldProps {
  /** "owner/name". Without one, nothing is suggested. */
  repository?: string;
  value: string;
  onChangeText(text: string): void;
  /** A button at the end of the field. */
  beside?: ReactNode;
  hasFormatBar?: boolean;
}

/** A Markdown field that offers people after @, and issues after #. */
export function SuggestingField({
  repository,
  beside,
  hasFormatBar,
  className,
  ref,
  ...field
}: SuggestingFieldProps) {
  const input = useRef<InputRef>(null);
  useImperativeHandle(ref, () => input.current!, []);
  // The field moves its own cursor, except just after a suggestion or a format was picked.
  const [{isPlaced, ...selection}, setSelection] = useState({
    start: 0,
    end: 0,
    isPlaced: false,
  });
  const follow = (start: number, end = start) =>
    setSelection({start, end, isPlaced: false});
  const prefix = field.readOnly
    ? undefined
    : prefixAt(field.value, selection.end);

  function rewrite({text, start, end}: SelectedText) {
    field.onChangeText(text);
    input.current?.focus();
    setSelection({start, end, isPlaced: true});
  }

  function pick(picked: CompletionPrefix, value: string) {
    const {text, cursor} = complete(field.value, picked, value);
    rewrite({text, start: cursor, end: cursor});
  }

  const formatBar = hasFormatBar && !field.readOnly && (
    <FormatBar
      onFormat={format => rewrite(format({text: field.value, ...selection}))}
    />
  );

  return (
    <View className={clsx('flex-row gap-2', className)}>
      <TextField
        multiline
        {...field}
        ref={input}
        className="flex-1"
        selection={isPlaced ? selection : field.selection}
        onChangeText={text => {
          follow(cursorAfterEdit(field.value, text));
          field.onChangeText(text);
        }}
        onSelectionChange={event => {
          const {start, end} = event.nativeEvent.selection;
          follow(start, end);
          field.onSelectionChange?.(event);
        }}
        accessory={
          repository && prefix ? (
            <Completions
              key={prefix.start}
              repository={repository}
              prefix={prefix}
              onPick={value => pick(prefix, value)}
            />
          ) : (
            formatBar
          )
        }
      />
      {beside && <View className="justify-end">{beside}</View>}
    </View>
  );
}
