import type {ComponentProps} from 'react';
import {hostLabel} from '../../domain/address';
import {accountLabel, type Identity} from '../../domain/auth/identity';
import {useSession, type ListedAccount} from '../../stores/auth/sessionStore';
import {Avatar, Row, Text} from '../common';

interface AccountRowProps extends Partial<ComponentProps<typeof Row>> {
  account: Identity;
  note?: string;
}

export function AccountRow({account, note, ...row}: AccountRowProps) {
  return (
    <Row
      label={account.viewer.login}
      detail={hostLabel(account.webUrl)}
      tone="ink"
      leading={<Avatar person={account.viewer} size={40} />}
      {...row}>
      {note ? (
        <Text size="footnote" tone={row.onPress ? 'brand-ink' : 'ink-faint'}>
          {note}
        </Text>
      ) : null}
    </Row>
  );
}

export function SwitchAccountRow({account}: {account: ListedAccount}) {
  const switchTo = useSession(state => state.switchTo);
  return (
    <AccountRow
      account={account}
      note="Switch"
      aria-label={`Switch to ${accountLabel(account)}`}
      onPress={() => switchTo(account.key)}
    />
  );
}
