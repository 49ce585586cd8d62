import {View} from 'react-native';
import {
  disabledText,
  type DisabledReason,
} from '../../../domain/disabledReason';
import {Button, Icon, IconButton, Spinner, Text} from '../../common';

const PROBLEMS = {
  sending: undefined,
  waiting: undefined,
  unsent: 'Not added',
  unconfirmed: 'Not confirmed',
  unfinished: 'Added, but not finished',
};

export type TitleStatus = keyof typeof PROBLEMS;

interface KeptTitleProps {
  title: string;
  status: TitleStatus;
  disabledReason?: DisabledReason;
  onRetry(): void;
  onDiscard(): void;
}

/** A title that was entered, and that GitHub doesn't have in full yet. */
export function KeptTitle({
  title,
  status,
  disabledReason,
  onRetry,
  onDiscard,
}: KeptTitleProps) {
  const problem = PROBLEMS[status];
  return (
    <View className="min-h-8 flex-row items-center gap-2 pl-1">
      {status === 'sending' && <Spinner label="Adding" />}
      {status === 'waiting' && <Icon name="clock" tone="ink-faint" />}
      {problem ? <Icon name="circle-alert" tone="bad" /> : null}
      <View className="flex-1">
        <Text size="footnote" tone="ink-soft" numberOfLines={2} selectable>
          {title}
        </Text>
        {problem ? (
          <Text size="caption" tone="bad">
            {problem}
          </Text>
        ) : null}
      </View>
      {status !== 'sending' && (
        <View className="-mr-[3px] flex-row items-center">
          {problem ? (
            <Button
              label="Retry"
              aria-label={`Retry ${title}`}
              variant="plain"
              compact
              disabled={Boolean(disabledReason)}
              hint={disabledText(disabledReason)}
              onPress={onRetry}
            />
          ) : null}
          <IconButton
            icon="trash-2"
            label={`Discard ${title}`}
            variant="plain"
            onPress={onDiscard}
          />
        </View>
      )}
    </View>
  );
}
