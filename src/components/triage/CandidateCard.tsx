import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {loginOf, referenceOf} from '../../domain/content';
import {shortTimeAgo} from '../../domain/timeAgo';
import type {Candidate} from '../../domain/triage';
import {contentDetail} from '../../stores/content/contentDetail';
import {useResource} from '../../stores/resource';
import {useIsWide} from '../../theme';
import {Button, Card, Fact, Icon, Pressable, Text, useNow} from '../common';
import {Description} from '../content/detail/Description';
import {ContentIcon} from '../content/list';
import {useRouter} from '../layout';

/** Four lines, which leaves a phone room for every choice. */
const FOLDED_HEIGHT = 92;

export function CandidateCard({
  candidate: {content, item},
  projectId,
}: {
  candidate: Candidate;
  projectId: string;
}) {
  const {openScreen} = useRouter();
  const detail = useResource(contentDetail, content.id).data;
  const [isLong, setIsLong] = useState(false);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isWide = useIsWide();
  const origin = [
    referenceOf(content),
    detail && loginOf(detail.author),
    shortTimeAgo(content.createdAt, useNow()),
  ];
  const canFold = isLong && !isWide;

  return (
    <Card>
      <View>
        <Pressable
          role="button"
          aria-label={content.title}
          accessibilityHint="Opens the item"
          testID="candidate"
          onPress={() => openScreen('Item', {contentId: content.id, projectId})}
          className="gap-0.5 px-3.5 pb-1.5 pt-3 active:bg-pressed">
          <View className="flex-row items-center gap-1.5">
            <ContentIcon content={content} />
            <Text
              size="caption"
              tone="ink-faint"
              numberOfLines={2}
              className="flex-1">
              {origin.filter(Boolean).join(' · ')}
            </Text>
            <Icon name="chevron-right" size={16} tone="ink-faint" />
          </View>
          <Text size="heading" font="semibold" className="text-left">
            {content.title}
          </Text>
          {!item && (
            <Fact
              icon="square-kanban"
              label="Saving adds it to the project"
              tone="brand-ink"
            />
          )}
        </Pressable>
        <View className={canFold ? 'px-3.5' : 'px-3.5 pb-3'}>
          {/* A scroll view lets its content keep its full height, which tells whether it is cut. */}
          <ScrollView
            scrollEnabled={false}
            style={isWide || isUnfolded ? styles.whole : styles.folded}
            onContentSizeChange={(_, height) =>
              setIsLong(height > FOLDED_HEIGHT)
            }>
            <Description content={content} />
          </ScrollView>
        </View>
        {canFold && (
          <Button
            label={isUnfolded ? 'Show less' : 'Read all'}
            variant="plain"
            compact
            onPress={() => setIsUnfolded(!isUnfolded)}
            className="self-start"
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  whole: {flexGrow: 0},
  folded: {flexGrow: 0, maxHeight: FOLDED_HEIGHT},
});
