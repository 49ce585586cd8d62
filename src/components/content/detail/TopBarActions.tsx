import type {Content} from '../../../domain/content';
import {disabledText} from '../../../domain/disabledReason';
import {toFailure} from '../../../domain/failure';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {useServices} from '../../../stores/scope';
import {useToasts} from '../../../stores/toastStore';
import {Button, IconButton} from '../../common';
import {useRouter} from '../../layout';
import {usePageUrl} from './usePageUrl';

export function TopBarActions({content}: {content: Content}) {
  const {openScreen} = useRouter();
  const {sharing} = useServices();
  const showFailure = useToasts(state => state.showFailure);
  const disabledReason = useContentDisabledReason(content, 'text');
  const url = usePageUrl(content);
  return (
    <>
      {url ? (
        <IconButton
          icon="share"
          label="Share"
          onPress={() =>
            sharing
              .share({title: content.title, url})
              .catch(error => showFailure(toFailure(error)))
          }
        />
      ) : null}
      <Button
        label="Edit"
        variant="secondary"
        compact
        disabled={Boolean(disabledReason)}
        hint={disabledText(disabledReason)}
        onPress={() =>
          openScreen('Editor', {mode: 'edit', contentId: content.id})
        }
        className="px-[3px]"
      />
    </>
  );
}
