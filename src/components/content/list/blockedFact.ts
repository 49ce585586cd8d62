import type {FactProps} from '../../common';

export const BLOCKED: FactProps = {icon: 'ban', label: 'Blocked', tone: 'bad'};
