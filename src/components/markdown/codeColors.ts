import type {CodeRole} from '../../domain/markdown/highlight';
import type {ColorName} from '../../theme';

export const CODE_COLORS: Record<CodeRole, ColorName> = {
  keyword: 'brand-ink',
  string: 'good',
  value: 'caution',
  name: 'link',
  comment: 'ink-faint',
  removed: 'bad',
};
