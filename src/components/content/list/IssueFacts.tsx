import type {Content} from '../../../domain/content';
import {isBlocked} from '../../../domain/projectItem/attention';
import {Fact} from '../../common';
import {BLOCKED} from './blockedFact';

export function IssueFacts({content}: {content: Content}) {
  const {completed, total} = content.subIssues ?? {};
  return (
    <>
      {isBlocked({content}) && <Fact {...BLOCKED} />}
      {total ? (
        <Fact icon="list-tree" label={`${completed} of ${total}`} />
      ) : null}
    </>
  );
}
