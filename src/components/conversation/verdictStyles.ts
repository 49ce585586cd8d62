import type {Reviewer} from '../../domain/review';
import type {FactProps} from '../common';

export const VERDICT_STYLES: Record<Reviewer['stance'], FactProps> = {
  approved: {icon: 'circle-check', tone: 'good', label: 'Approved'},
  changes_requested: {
    icon: 'file-diff',
    tone: 'bad',
    label: 'Requested changes',
  },
  commented: {icon: 'eye', label: 'Reviewed'},
  dismissed: {icon: 'circle-slash', label: 'Review dismissed'},
  requested: {icon: 'clock', tone: 'caution', label: 'Review requested'},
};
