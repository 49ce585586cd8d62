import type {Content} from '../../../domain/content';
import {isBlocked} from '../../../domain/projectItem/attention';
import {Fact, type FactProps} from '../../common';

export const BLOCKED: FactProps = {icon: 'ban', label: 'Blocked', tone: 'bad'};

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
