import {FlashList} from '@shopify/flash-list';
import clsx from 'clsx';
import {useState} from 'react';
import {View} from 'react-native';
import {CardSlice, Row, Sheet, Text} from '../common';
import {COLUMN, PAGE_LIST} from '../layout';
import inventory from './generated/inventory.json';

const {works, terms} = inventory;
type Work = (typeof works)[number];

const INTRODUCTION = (
  <Text size="footnote" tone="ink-soft" className={clsx(COLUMN, 'py-3')}>
    Laneway is built with this open-source software and these fonts.
  </Text>
);

export function LicenceList() {
  const [opened, setOpened] = useState<Work>();
  return (
    <>
      <FlashList
        {...PAGE_LIST}
        data={works}
        ListHeaderComponent={INTRODUCTION}
        renderItem={({item, index}) => (
          <View className={COLUMN}>
            <CardSlice first={index === 0} last={index === works.length - 1}>
              <Row
                label={item.name}
                detail={item.licence}
                onPress={() => setOpened(item)}
              />
            </CardSlice>
          </View>
        )}
      />
      {opened && (
        <Sheet
          title={opened.name}
          subtitle={opened.licence}
          onClose={() => setOpened(undefined)}>
          <Text selectable size="footnote" tone="ink-soft">
            {`${opened.notice}\n\n${terms[opened.terms]}`.trim()}
          </Text>
        </Sheet>
      )}
    </>
  );
}
