import moment from 'moment';
import type {
  Entitlement,
  LinkCondition,
  PullEvent,
} from '../../domain/automation';
import type {IconName} from '../common';

export const EVENT_ICONS: Record<PullEvent, IconName> = {
  opened: 'git-pull-request',
  ready_for_review: 'eye',
  review_approved: 'circle-check',
  merged: 'git-merge',
  closed: 'git-pull-request-closed',
};

export const CONDITION_BADGES = {
  unasked: {label: 'Not set up here', tone: 'ink-faint'},
  off: {label: 'Not connected', tone: 'ink-faint'},
  revoked: {label: 'Access revoked', tone: 'bad'},
  lapsed: {label: 'Paused', tone: 'caution'},
  troubled: {label: 'Needs attention', tone: 'caution'},
  running: {label: 'Connected', tone: 'good'},
} as const satisfies Record<LinkCondition, object>;

export const describeTerm = ({expiresAt}: Entitlement): string =>
  expiresAt ? `Active until ${moment(expiresAt).format('ll')}` : 'Active';
