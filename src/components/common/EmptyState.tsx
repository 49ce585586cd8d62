import type {ReactNode} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {isNoAccess, type Failure} from '../../domain/failure';
import {describeFailure} from '../../domain/failureText';
import {Button, type ButtonProps} from './Button';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Text} from './Text';

interface EmptyStateProps extends Pick<ScrollViewProps, 'refreshControl'> {
  icon: IconName;
  title: string;
  detail?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  detail,
  action,
  children,
  refreshControl,
}: EmptyStateProps) {
  return (
    <ScrollView
      refreshControl={refreshControl}
      alwaysBounceVertical={Boolean(refreshControl)}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 py-10">
      <View className="mb-4 h-14 w-14 items-center justify-center rounded-lg bg-brand-tint">
        <Icon name={icon} size={26} tone="brand-ink" />
      </View>
      <Text
        role="heading"
        size="heading"
        font="semibold"
        className="text-center">
        {title}
      </Text>
      {detail ? (
        <Text tone="ink-soft" className="mt-1.5 max-w-xs text-center">
          {detail}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-5 min-w-40" />}
      {children}
    </ScrollView>
  );
}

interface ErrorStateProps {
  failure: Failure;
  onRetry?(): void;
}

/** Fills the place of something that could not be loaded at all. */
export function ErrorState({failure, onRetry}: ErrorStateProps) {
  if (failure.kind === 'offline') {
    return (
      <EmptyState
        icon="wifi-off"
        title="Offline — no saved data"
        detail="This will load as soon as you’re back online."
      />
    );
  }
  return (
    <EmptyState
      {...describeFailure(failure)}
      icon={isNoAccess(failure) ? 'lock' : 'circle-alert'}
      action={onRetry && {label: 'Retry', onPress: onRetry}}
    />
  );
}
