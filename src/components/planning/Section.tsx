import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card, SectionLabel} from '../common';

/** A labelled card in a column that spaces its children itself. */
export function Section({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <View>
      <View className="overflow-hidden">
        <SectionLabel className="-mt-4">{label}</SectionLabel>
      </View>
      <Card>{children}</Card>
    </View>
  );
}
