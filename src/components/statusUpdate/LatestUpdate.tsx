import {useMemo} from 'react';
import {View} from 'react-native';
import {openingOf} from '../../domain/markdown/opening';
import type {ResourceState} from '../../stores/resource';
import {useAccount} from '../../stores/scope';
import type {StatusUpdates} from '../../stores/statusUpdate/statusUpdates';
import {Button, Card, Pressable, Text} from '../common';
import {useRouter} from '../layout';
import {UpdateByline} from './UpdateByline';
import {useNewUpdate} from './useNewUpdate';

interface LatestUpdateProps {
  projectId: string;
  resource: ResourceState<StatusUpdates>;
}

/** Overview's first card. */
export function LatestUpdate({
  projectId,
  resource: {data, failure},
}: LatestUpdateProps) {
  const {openScreen} = useRouter();
  const {webUrl} = useAccount();
  const newUpdate = useNewUpdate(projectId);
  const latest = data?.updates[0];
  const body = latest?.text.body;
  const opening = useMemo(
    () => body && openingOf(body, webUrl),
    [body, webUrl],
  );
  const unknown = failure ? 'Status not loaded' : 'Loading status…';
  return data?.isUnsupported ? null : (
    <Card>
      <View>
        <View className="flex-row items-center gap-2 pl-3.5">
          {latest ? (
            <UpdateByline update={latest} />
          ) : (
            <Text size="footnote" tone="ink-faint" className="flex-1">
              {data ? 'No status update yet' : unknown}
            </Text>
          )}
          <Button {...newUpdate} variant="plain" compact />
        </View>
        {opening ? (
          <Pressable
            role="button"
            accessibilityHint="Opens the status updates"
            onPress={() => openScreen('StatusUpdates', {projectId})}
            className="min-h-11 px-3.5 pb-3 active:opacity-60">
            <Text tone="ink-soft" numberOfLines={3}>
              {opening}
            </Text>
          </Pressable>
        ) : null}
      </View>
    </Card>
  );
}
