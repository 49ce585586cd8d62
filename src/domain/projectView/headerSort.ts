import {
  isReferredTo,
  type ShownField,
  type Sort,
  type SortRule,
  type SortSubject,
} from './viewConfig';

export const sortSubjectOf = (shown: ShownField): SortSubject | undefined => {
  const {by} = shown;
  if (by === 'field') {
    return shown;
  }
  return by === 'subIssues' || by === 'pullRequests' ? undefined : {by};
};

/** The latest update first, and anything else from its start. */
export const usualRuleFor = (subject: SortSubject): SortRule => ({
  ...subject,
  direction: subject.by === 'updated' ? 'desc' : 'asc',
});

/** Undefined unless the sort goes by this subject first. */
export function directionBy([rule]: Sort, subject: SortSubject) {
  const isSame =
    rule?.by === 'field' && subject.by === 'field'
      ? isReferredTo(rule.field, subject.field)
      : rule?.by === subject.by;
  return isSame ? rule?.direction : undefined;
}

/** Taps on a header sort by it, then reverse that, then go back to position. */
export function nextSort(sort: Sort, subject: SortSubject): Sort {
  const usual = usualRuleFor(subject);
  const direction = directionBy(sort, subject);
  if (!direction) {
    return [usual];
  }
  return direction === usual.direction
    ? [
        {...subject, direction: direction === 'asc' ? 'desc' : 'asc'},
        ...sort.slice(1),
      ]
    : [];
}
