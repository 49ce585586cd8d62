import {useEffect, useRef} from 'react';
import type {Content} from '../../domain/content';
import {useIsChangingStatus} from '../edit/editStore';
import {memberships} from '../projectItem/memberships';
import {loaderOf} from '../resource';
import {useAccount} from '../scope';
import {conversation} from './conversation';

const eventfulPartsOf = ({state, assignees, labels}: Content) =>
  [state, ...[...assignees, ...labels].map(({id}) => id)].join();

/** Reads an open item's activity again after a change that GitHub makes an event of. */
export function useFreshActivity(content: Content | undefined): void {
  const account = useAccount();
  const id = content?.id;
  const parts = content && eventfulPartsOf(content);
  const isMoving = useIsChangingStatus(id);
  const seen = useRef({id, parts, isMoving});
  useEffect(() => {
    const before = seen.current;
    seen.current = {id, parts, isMoving};
    if (!id || id !== before.id) {
      return;
    }
    if (parts !== before.parts) {
      loaderOf(account, conversation, id).load('changed');
    }
    if (before.isMoving && !isMoving) {
      loaderOf(account, memberships, id).load('changed');
    }
  }, [account, id, parts, isMoving]);
}
