import type {ProjectSummary} from '../../domain/project';
import {
  setFollowed,
  useIsFollowed,
} from '../../stores/preferences/followsStore';
import {useAccount} from '../../stores/scope';
import {IconButton, type IconButtonProps} from '../common';

interface FollowStarProps extends Pick<IconButtonProps, 'variant'> {
  project: Pick<ProjectSummary, 'id' | 'title'>;
}

export function FollowStar({project: {id, title}, variant}: FollowStarProps) {
  const isFollowed = useIsFollowed(id);
  const account = useAccount();
  return (
    <IconButton
      icon="star"
      label={`${isFollowed ? 'Unfollow' : 'Follow'} ${title}`}
      variant={variant}
      active={isFollowed}
      filled={isFollowed}
      onPress={() => setFollowed(account, id, !isFollowed)}
    />
  );
}
