import {View} from 'react-native';

interface TextOutlineProps {
  label: string;
  paragraphs?: number;
}

/** Stands in for text that is on its way. */
export function TextOutline({label, paragraphs = 1}: TextOutlineProps) {
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-3">
      {Array.from({length: paragraphs}, (_, index) => (
        <View key={index} className="gap-3 py-1.5">
          <View className="h-3 w-full rounded-full bg-pressed" />
          <View className="h-3 w-11/12 rounded-full bg-pressed" />
          <View className="h-3 w-3/5 rounded-full bg-pressed" />
        </View>
      ))}
    </View>
  );
}
