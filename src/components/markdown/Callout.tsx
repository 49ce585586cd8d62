import clsx from 'clsx';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {AlertKind} from '../../domain/markdown/nodes';
import {Icon, Text} from '../common';

const ALERTS = {
  note: {title: 'Note', icon: 'info', tone: 'link'},
  tip: {title: 'Tip', icon: 'lightbulb', tone: 'good'},
  important: {title: 'Important', icon: 'message-square', tone: 'brand-ink'},
  warning: {title: 'Warning', icon: 'triangle-alert', tone: 'caution'},
  caution: {title: 'Caution', icon: 'circle-alert', tone: 'bad'},
} as const;

const EDGES = {
  link: 'border-link',
  good: 'border-good',
  'brand-ink': 'border-brand-ink',
  caution: 'border-caution',
  bad: 'border-bad',
};

/** A quote, or one of GitHub's alerts. */
export function Callout({
  alert,
  children,
}: PropsWithChildren<{alert?: AlertKind}>) {
  const look = alert && ALERTS[alert];
  return (
    <View
      className={clsx(
        'gap-1.5 border-l-[3px] py-0.5 pl-2.5',
        look ? EDGES[look.tone] : 'border-line-bold',
      )}>
      {look && (
        <View className="flex-row items-center gap-1.5">
          <Icon name={look.icon} size={16} tone={look.tone} />
          <Text font="semibold" tone={look.tone}>
            {look.title}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}
