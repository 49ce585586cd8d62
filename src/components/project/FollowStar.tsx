import type {ProjectSummary} from '../../domain/project';
import {useIsFollowed, usePreferences} from '../../stores/preferencesStore';
import {IconButton, type IconButtonProps} from '../common';

interface FollowStarProps extends Pick<IconButtonProps, 'variant'> {
  project: Pick<ProjectSummary, 'id' | 'title'>;
}

export function FollowStar({project: {id, title}, variant}: FollowStarProps) {
  const isFollowed = useIsFollowed(id);
  const setFollowed = usePreferences(state => state.setFollowed);
  return (
    <IconButton
      icon="star"
      label={`${isFollowed ? 'Unfollow' : 'Follow'} ${title}`}
      variant={variant}
      active={isFollowed}
      filled={isFollowed}
      onPress={() => setFollowed(id, !isFollowed)}
    />
  );
}
