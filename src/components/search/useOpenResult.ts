import {Keyboard} from 'react-native';
import {destinationOf} from '../../domain/routes';
import {useViewStates} from '../../stores/projectView/viewStateStore';
import type {KnownView} from '../../stores/search/knownViews';
import {useRouter} from '../layout';
import {useOpenOutside, useOpenTarget} from '../links';
import type {Result} from './searchRows';

export function useOpenResult(): (result: Result) => void {
  const {openScreen} = useRouter();
  const openTarget = useOpenTarget();
  const openOutside = useOpenOutside();
  const showSavedView = useViewStates(state => state.showSavedView);
  const showGitHubView = useViewStates(state => state.showGitHubView);

  function openView({id, scope, saved}: KnownView) {
    if (saved) {
      showSavedView(saved);
    } else {
      showGitHubView(scope, id);
    }
    openScreen(...destinationOf(scope));
  }

  return result => {
    Keyboard.dismiss();
    switch (result.type) {
      case 'target':
        return openTarget(result.target);
      case 'outside':
        return openOutside(result.url);
      case 'project':
        return openScreen('Project', {projectId: result.project.id});
      case 'view':
        return openView(result.view);
      case 'item':
        return openScreen('Item', {contentId: result.content.id});
    }
  };
}
