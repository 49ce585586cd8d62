import {useState} from 'react';
import {View} from 'react-native';
import {Segmented, Text} from '../../common';
import {SuggestingField} from '../../conversation';
import {Markdown} from '../../markdown';

const MODES = [
  {value: 'write', label: 'Write'},
  {value: 'preview', label: 'Preview'},
] as const;

interface BodyFieldProps {
  value: string;
  onChangeText(body: string): void;
  error?: string;
  readOnly: boolean;
  repository?: string;
  bodyHTML?: string;
}

export function BodyField({bodyHTML, ...field}: BodyFieldProps) {
  const [mode, setMode] = useState<'write' | 'preview'>('write');
  return (
    <View className="grow gap-3">
      <Segmented label="Mode" options={MODES} value={mode} onChange={setMode} />
      {mode === 'write' ? (
        <SuggestingField
          label="Description"
          placeholder="Optional. Markdown works here."
          minLines={9}
          fills
          hasFormatBar
          className="grow"
          {...field}
        />
      ) : (
        <View className="min-h-56 grow rounded-md border border-line p-3">
          {field.value.trim() ? (
            <Markdown
              source={field.value}
              bodyHTML={bodyHTML}
              repository={field.repository}
            />
          ) : (
            <Text tone="ink-faint">Nothing to preview</Text>
          )}
        </View>
      )}
    </View>
  );
}
