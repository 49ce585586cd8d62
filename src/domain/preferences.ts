import * as v from 'valibot';
import {GroupingSchema} from './projectView/viewConfig';

export const FollowedProjectSchema = v.object({
  projectId: v.string(),
  followedAt: v.string(),
});
export type FollowedProject = v.InferOutput<typeof FollowedProjectSchema>;

export const COLUMN_WIDTH = {min: 220, max: 420, step: 20};

export const DisplaySettingsSchema = v.object({
  /** How items are grouped until a view says otherwise. */
  grouping: GroupingSchema,
  density: v.picklist(['compact', 'comfortable']),
  showClosed: v.boolean(),
  /** In points. */
  boardColumnWidth: v.pipe(
    v.number(),
    v.minValue(COLUMN_WIDTH.min),
    v.maxValue(COLUMN_WIDTH.max),
  ),
});
export type DisplaySettings = v.InferOutput<typeof DisplaySettingsSchema>;

export const DEFAULT_DISPLAY: DisplaySettings = {
  grouping: {by: 'status'},
  density: 'comfortable',
  showClosed: true,
  boardColumnWidth: 260,
};
