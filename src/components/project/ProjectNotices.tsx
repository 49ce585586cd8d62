import {ScrollView} from 'react-native';
import {describeFailure} from '../../domain/failureText';
import {READ_ONLY_HINT, SCOPE_HINT} from '../../stores/editBarrier';
import {usePreferences} from '../../stores/preferencesStore';
import {useProjectSummary, type ProjectLoad} from '../../stores/projectItems';
import {useSignIn} from '../../stores/signInStore';
import {FailureNotice, Notice} from '../common';
import {useItemControls} from './itemsContext';

const SPACING = 'mx-4 mt-2';

function RightsNotice() {
  const {barrier, look} = useItemControls();
  const restart = useSignIn(state => state.restart);
  if (barrier === SCOPE_HINT) {
    return (
      <Notice
        title={barrier}
        action={{label: 'Grant project access', onPress: restart}}
        className={SPACING}
      />
    );
  }
  return barrier === READ_ONLY_HINT && !look.showsProject ? (
    <Notice title={barrier} className={SPACING} />
  ) : null;
}

function FollowedNotice({
  load: {projectId, failure, notice},
}: {
  load: ProjectLoad;
}) {
  const name = useProjectSummary(projectId)?.title ?? 'A followed project';
  const setFollowed = usePreferences(state => state.setFollowed);
  const cause = failure ?? notice;
  if (!cause) {
    return null;
  }
  const {title, detail} =
    cause.kind === 'offline'
      ? {title: 'Offline — no saved data', detail: ''}
      : describeFailure(cause);
  return (
    <Notice
      tone="caution"
      title={`${name}: ${title}`}
      detail={detail}
      action={
        failure && {
          label: 'Unfollow',
          onPress: () => setFollowed(projectId, false),
        }
      }
      className={SPACING}
    />
  );
}

interface ProjectNoticesProps {
  loads: readonly ProjectLoad[];
  onRetry(): void;
}

/** Why items are missing, old or can't be edited. Many notices scroll, to leave the items room. */
export function ProjectNotices({loads, onRetry}: ProjectNoticesProps) {
  const {showsProject} = useItemControls().look;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      className="max-h-[35%] shrink-0 grow-0">
      {loads.some(({data}) => data) && <RightsNotice />}
      {loads.map(load => {
        const cause = load.failure ?? load.notice;
        if (!cause) {
          return null;
        }
        return showsProject ? (
          <FollowedNotice key={load.projectId} load={load} />
        ) : (
          <FailureNotice
            key={load.projectId}
            failure={cause}
            tone="caution"
            onRetry={load.failure && onRetry}
            className={SPACING}
          />
        );
      })}
    </ScrollView>
  );
}
