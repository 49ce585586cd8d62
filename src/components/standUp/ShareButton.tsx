import {useState} from 'react';
import type {StandUpPage} from '../../domain/standUp/pages';
import {standUpMarkdown} from '../../domain/standUp/wording';
import {useSharing} from '../../stores/useSharing';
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
  const sharing = useSharing();
  const [isOpen, setIsOpen] = useState(false);
  const textOf = (shared: StandUpPage[]) =>
    standUpMarkdown(projectTitle, shared, since, Date.now());
  const share = (shared: StandUpPage[]) =>
    sharing.share({title: `Stand-up: ${projectTitle}`, text: textOf(shared)});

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
            {
              label: 'Copy all pages',
              icon: 'copy',
              onPress: () => sharing.copy(textOf(pages), 'Stand-up'),
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
