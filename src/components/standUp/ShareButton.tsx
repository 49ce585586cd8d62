import {useState} from 'react';
import {toFailure} from '../../domain/failure';
import type {StandUpPage} from '../../domain/standUp/pages';
import {standUpMarkdown} from '../../domain/standUp/wording';
import {useServices} from '../../stores/scope';
import {useToasts} from '../../stores/toastStore';
import {ActionSheet, IconButton} from '../common';

interface ShareButtonProps {
  projectTitle: string;
  pages: StandUpPage[];
  page: StandUpPage;
  since: number;
}

export function ShareButton({
  projectTitle,
  pages,
  page,
  since,
}: ShareButtonProps) {
  const {sharing, clipboard} = useServices();
  const showToast = useToasts(state => state.show);
  const showFailure = useToasts(state => state.showFailure);
  const [isOpen, setIsOpen] = useState(false);
  const textOf = (shared: StandUpPage[]) =>
    standUpMarkdown(projectTitle, shared, since, Date.now());
  const share = (shared: StandUpPage[]) =>
    sharing
      .share({title: `Stand-up: ${projectTitle}`, text: textOf(shared)})
      .catch(error => showFailure(toFailure(error)));

  function copy() {
    clipboard.copy(textOf(pages));
    showToast({message: 'Stand-up copied'});
  }

  return (
    <>
      <IconButton icon="share" label="Share" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title="Share as Markdown"
          subtitle="Titles from private repositories are included"
          actions={[
            {
              label: 'Share all pages',
              icon: 'users',
              onPress: () => share(pages),
            },
            {
              label: 'Share this page',
              icon: 'user',
              onPress: () => share([page]),
            },
            {label: 'Copy all pages', icon: 'copy', onPress: copy},
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
