import clsx from 'clsx';
import {View} from 'react-native';
import type {Failure} from '../../domain/failure';
import {describeFailure} from '../../domain/failureText';
import {Button, type Action} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

const LOOKS = {
  info: {ground: 'bg-brand-tint', ink: 'brand-ink', icon: 'info'},
  caution: {ground: 'bg-caution-tint', ink: 'caution', icon: 'triangle-alert'},
  bad: {ground: 'bg-bad-tint', ink: 'bad', icon: 'circle-alert'},
} as const;

interface NoticeProps {
  tone?: keyof typeof LOOKS;
  title: string;
  detail?: string;
  action?: Action;
  className?: string;
}

export function Notice({
  tone = 'info',
  title,
  detail,
  action,
  className,
}: NoticeProps) {
  const {ground, ink, icon} = LOOKS[tone];
  useAnnouncement(title, detail);
  return (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      aria-live="polite"
      className={clsx(
        'flex-row flex-wrap items-center justify-end rounded-md',
        ground,
        className,
      )}>
      <View className="grow basis-52 flex-row gap-2.5 px-3 py-2.5">
        <Icon name={icon} size={17} tone={ink} />
        <View className="flex-1 gap-0.5">
          <Text size="footnote" font="semibold" tone={ink}>
            {title}
          </Text>
          {detail ? (
            <Text size="footnote" tone="ink-soft">
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {action && <Button {...action} variant="plain" compact />}
    </View>
  );
}

interface FailureNoticeProps extends Pick<NoticeProps, 'tone' | 'className'> {
  failure: Failure;
  onRetry?(): void;
}

export function FailureNotice({
  failure,
  onRetry,
  tone = 'bad',
  className,
}: FailureNoticeProps) {
  return (
    <Notice
      {...describeFailure(failure)}
      tone={tone}
      action={onRetry && {label: 'Retry', onPress: onRetry}}
      className={className}
    />
  );
}
