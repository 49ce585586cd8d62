import {View} from 'react-native';
import {targetFieldOf} from '../../../domain/project/fields';
import {Card, Notice, SectionLabel} from '../../common';
import {DisabledNote} from './DisabledNote';
import {FieldProperty} from './FieldProperty';
import {MembershipMenu} from './MembershipMenu';
import {useItemFields, type Membership} from './useItemFields';

/** One project's fields for the content, with Status first. */
export function MembershipCard(membership: Membership) {
  const {entry, title} = membership;
  const {status, others, warning, disabledReason, propsOf} =
    useItemFields(membership);
  const fields = status ? [status, ...others] : others;
  const target = targetFieldOf(entry.project);
  return (
    <View role="group" aria-label={title}>
      <View className="flex-row items-end justify-between">
        <SectionLabel className="shrink">{title}</SectionLabel>
        <MembershipMenu entry={entry} disabledReason={disabledReason} />
      </View>
      {fields.length > 0 && (
        <Card>
          {fields.map(field => (
            <View key={field.id}>
              <FieldProperty {...propsOf(field)} />
              {warning && field === target ? (
                <Notice tone="caution" title={warning} className="mx-2 mb-2" />
              ) : null}
            </View>
          ))}
        </Card>
      )}
      <DisabledNote disabledReason={disabledReason} />
    </View>
  );
}
