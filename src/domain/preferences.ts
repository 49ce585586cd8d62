import type {Grouping} from './projectView/viewConfig';

export interface FollowedProject {
  projectId: string;
  followedAt: string;
}

export type PhoneLayout = 'list' | 'board';

export interface DisplaySettings {
  /** How items are grouped until a view says otherwise. */
  grouping: Grouping;
  density: 'compact' | 'comfortable';
  showClosed: boolean;
  /** In points. */
  boardColumnWidth: number;
}

export const COLUMN_WIDTH = {min: 220, max: 420, step: 20};

export const DEFAULT_DISPLAY: DisplaySettings = {
  grouping: {by: 'status'},
  density: 'comfortable',
  showClosed: true,
  boardColumnWidth: 260,
};
