import {useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import {cleanTitle, titleProblem} from '../../../domain/content/itemText';
import {useUnsentText} from '../../../stores/unsentTextStore';
import {
  Button,
  IconButton,
  Text,
  TextField,
  useBackButton,
  type InputRef,
} from '../../common';

interface TitleFormProps {
  heading: string;
  labels: {field: string; add: string; close: string};
  title: string;
  hint?: string;
  disabled?: boolean;
  disabledHint?: string;
  /** Stands above the field. */
  children?: ReactNode;
  onChange(title: string): void;
  onAdd(title: string): void;
  onClose(): void;
}

/** Takes one title after another, and keeps the keyboard up between them. */
export function TitleForm({
  heading,
  labels,
  title,
  hint,
  disabled,
  disabledHint,
  children,
  onChange,
  onAdd,
  onClose,
}: TitleFormProps) {
  const isLoaded = useUnsentText(state => state.isLoaded);
  const field = useRef<InputRef>(null);
  useBackButton(onClose);
  const problem = titleProblem(title);
  const canAdd = !problem && !disabled;

  function submit() {
    field.current?.focus();
    if (canAdd) {
      onAdd(title);
      onChange('');
    }
  }

  return (
    <>
      <View className="-mr-[3px] flex-row items-center gap-1">
        <Text
          size="footnote"
          font="semibold"
          tone="ink-soft"
          numberOfLines={1}
          className="min-w-16 flex-1 pl-1">
          {heading}
        </Text>
        <IconButton
          icon="x"
          label={labels.close}
          variant="plain"
          onPress={onClose}
        />
      </View>
      {children}
      {isLoaded && (
        <View className="flex-row items-start gap-2">
          <TextField
            ref={field}
            label={labels.field}
            hideLabel
            placeholder="Type a title"
            autoFocus
            enterKeyHint="send"
            submitBehavior="submit"
            value={title}
            onChangeText={onChange}
            onSubmitEditing={submit}
            hint={hint}
            error={cleanTitle(title) && problem}
            className="flex-1"
          />
          <Button
            label="Add"
            aria-label={labels.add}
            compact
            disabled={!canAdd}
            hint={disabledHint}
            onPress={submit}
          />
        </View>
      )}
    </>
  );
}
