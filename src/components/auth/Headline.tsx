import {View} from 'react-native';
import {Text, useAnnouncement} from '../common';

export function Headline({title, detail}: {title: string; detail: string}) {
  useAnnouncement(title, detail);
  return (
    <View aria-live="polite" className="mb-7 mt-6 gap-2">
      <Text
        role="heading"
        size="display"
        font="bold"
        maxFontSizeMultiplier={1.4}
        className="tracking-[-0.5px]">
        {title}
      </Text>
      <Text tone="ink-soft">{detail}</Text>
    </View>
  );
}
