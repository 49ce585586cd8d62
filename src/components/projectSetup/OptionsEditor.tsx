import {useState} from 'react';
import {View} from 'react-native';
import {without} from '../../domain/lists';
import type {OptionColor} from '../../domain/project';
import {
  MAX_OPTIONS,
  newOption,
  OPTION_COLORS,
  optionsProblem,
  type EditedOption,
} from '../../domain/projectSetup/options';
import {capitalized} from '../../domain/text';
import {
  Button,
  IconButton,
  OptionDot,
  Picker,
  Pressable,
  Text,
  TextField,
} from '../common';

const colorName = (color: OptionColor) => capitalized(color.toLowerCase());

interface OptionsEditorProps {
  options: readonly EditedOption[];
  onChange(options: EditedOption[]): void;
}

/** Adds, renames, recolours and reorders. Only an option that isn't saved yet can be removed. */
export function OptionsEditor({options, onChange}: OptionsEditorProps) {
  const [recolored, setRecolored] = useState<EditedOption>();
  const problem = optionsProblem(options);
  const isUnfinished =
    options.length === 0 || options.some(it => it.isNew && !it.name);
  const change = ({id}: EditedOption, part: Partial<EditedOption>) =>
    onChange(options.map(it => (it.id === id ? {...it, ...part} : it)));
  function move(option: EditedOption, to: number) {
    const others = without(options, option);
    onChange([...others.slice(0, to), option, ...others.slice(to)]);
  }

  return (
    <View className="gap-1.5">
      {options.map((option, index) => {
        const label = `Option ${index + 1}`;
        const name = option.name.trim() || label;
        return (
          <View key={option.id} className="-mr-1.5 flex-row items-center">
            <Pressable
              role="button"
              aria-label={`Colour of ${name}`}
              accessibilityHint={colorName(option.color)}
              onPress={() => setRecolored(option)}
              className="mr-1.5 h-11 w-11 items-center justify-center rounded-md border border-line-bold bg-card active:bg-pressed">
              <OptionDot color={option.color} />
            </Pressable>
            <TextField
              label={label}
              hideLabel
              value={option.name}
              autoFocus={option.isNew && !option.name}
              onChangeText={text => change(option, {name: text})}
              className="min-w-0 flex-1"
            />
            {option.isNew && (
              <IconButton
                icon="x"
                variant="plain"
                label={`Remove ${name}`}
                onPress={() => onChange(without(options, option))}
              />
            )}
            <IconButton
              icon="arrow-up"
              variant="plain"
              label={`Move ${name} up`}
              disabled={index === 0}
              onPress={() => move(option, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              variant="plain"
              label={`Move ${name} down`}
              disabled={index === options.length - 1}
              onPress={() => move(option, index + 1)}
            />
          </View>
        );
      })}
      {problem && (
        <Text
          aria-live="polite"
          size="caption"
          tone={isUnfinished ? 'ink-faint' : 'bad'}>
          {problem}
        </Text>
      )}
      <Button
        label="Add option"
        icon="plus"
        variant="plain"
        compact
        disabled={options.length >= MAX_OPTIONS}
        onPress={() => onChange([...options, newOption(options)])}
        className="self-start"
      />
      {recolored && (
        <Picker
          title="Colour"
          subtitle={recolored.name}
          options={OPTION_COLORS.map(color => ({
            id: color,
            label: colorName(color),
            leading: <OptionDot color={color} />,
          }))}
          selected={[recolored.color]}
          onPick={([id]) => change(recolored, {color: id as OptionColor})}
          onClose={() => setRecolored(undefined)}
        />
      )}
    </View>
  );
}
