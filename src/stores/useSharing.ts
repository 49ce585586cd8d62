import {toFailure} from '../domain/failure';
import {useServices} from './scope';
import {useToasts} from './toastStore';

/** The clipboard and the share sheet, with their toasts. */
export function useSharing() {
  const {clipboard, sharing} = useServices();
  const show = useToasts(state => state.show);
  const showFailure = useToasts(state => state.showFailure);
  return {
    copy(text: string, noun = 'Text') {
      clipboard.copy(text);
      show({message: `${noun} copied`});
    },
    share: (shared: Parameters<typeof sharing.share>[0]) =>
      sharing.share(shared).catch(error => showFailure(toFailure(error))),
  };
}
