import {memo} from 'react';
import {accountLabel} from '../../domain/auth/identity';
import type {Content} from '../../domain/content';
import {whyOutside, type LinkTarget} from '../../domain/links/linkTarget';
import {otherAccountsFor} from '../../stores/links/otherAccounts';
import {useContent} from '../../stores/records/recordStore';
import {useAccount, type Account} from '../../stores/scope';
import {Pressable, Row, type IconName} from '../common';
import {contentLookOf, ContentSummary} from '../content/list';
import type {Result} from './searchRows';

interface Look {
  icon: IconName;
  label: string;
  detail: string;
}

function lookOfTarget(target: LinkTarget): Look {
  if (target.kind === 'project') {
    const {owner, number, viewNumber, filterQuery} = target;
    return {
      icon: 'square-kanban',
      label: `${owner} project ${number}`,
      detail: filterQuery || (viewNumber ? `View ${viewNumber}` : 'Project'),
    };
  }
  const label = `${target.repository} #${target.number}`;
  if (target.kind === 'files') {
    return {icon: 'file-diff', label, detail: 'Files changed'};
  }
  return target.comment
    ? {icon: 'message-square', label, detail: 'Comment'}
    : {icon: 'circle-dot', label, detail: 'Issue or pull request'};
}

function lookOfOutside(url: string, {app, webUrl}: Account): Look {
  const accounts = otherAccountsFor(app, url);
  return accounts.length > 0
    ? {
        icon: 'user',
        label: 'Open with another account',
        detail: accounts.map(accountLabel).join(', '),
      }
    : {
        icon: 'external-link',
        label: 'Open in browser',
        detail: whyOutside(url, webUrl),
      };
}

function lookOf(
  result: Exclude<Result, {type: 'item'}>,
  account: Account,
): Look {
  switch (result.type) {
    case 'target':
      return lookOfTarget(result.target);
    case 'outside':
      return lookOfOutside(result.url, account);
    case 'project': {
      const {title, ownerLogin, closed} = result.project;
      const detail = closed ? `${ownerLogin} · Closed` : ownerLogin;
      return {icon: 'square-kanban', label: title, detail};
    }
    case 'view': {
      const {name, scopeTitle, saved} = result.view;
      const icon = saved ? 'bookmark' : 'list-filter';
      return {icon, label: name, detail: scopeTitle};
    }
  }
}

/** Plainer than a list's row, whose checks would ask GitHub while the person types. */
const ItemSummary = memo(
  function Summary({found}: {found: Content}) {
    return (
      <ContentSummary content={useContent(found.id) ?? found} titleLines={2} />
    );
  },
  // Each search reads its own copy from the cache.
  (before, now) => before.found.id === now.found.id,
);

export function ResultRow({
  result,
  onPress,
}: {
  result: Result;
  onPress(): void;
}) {
  const account = useAccount();
  return result.type === 'item' ? (
    <Pressable
      role="button"
      accessibilityHint={contentLookOf(result.content).label}
      onPress={onPress}
      className="px-3.5 py-2.5 active:bg-pressed">
      <ItemSummary found={result.content} />
    </Pressable>
  ) : (
    <Row {...lookOf(result, account)} onPress={onPress} />
  );
}
