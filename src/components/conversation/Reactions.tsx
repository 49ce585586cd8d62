import clsx from 'clsx';
import {useState} from 'react';
import {View} from 'react-native';
import {
  hasReacted,
  REACTION_KINDS,
  type ReactionKind,
  type Reactions,
} from '../../domain/conversation/reactions';
import {disabledText} from '../../domain/disabledReason';
import {
  toggleReaction,
  type ReactionSubject,
} from '../../stores/conversation/reactions';
import {useIsPending} from '../../stores/edit';
import {useDisabledReason} from '../../stores/edit/disabledReasons';
import {useAccount} from '../../stores/scope';
import {Chip, IconButton, Sheet, type IconName} from '../common';

const REACTIONS: Record<ReactionKind, {name: string; icon: IconName}> = {
  THUMBS_UP: {name: 'Thumbs up', icon: 'thumbs-up'},
  THUMBS_DOWN: {name: 'Thumbs down', icon: 'thumbs-down'},
  LAUGH: {name: 'Laugh', icon: 'laugh'},
  HOORAY: {name: 'Hooray', icon: 'party-popper'},
  CONFUSED: {name: 'Confused', icon: 'frown'},
  HEART: {name: 'Heart', icon: 'heart'},
  ROCKET: {name: 'Rocket', icon: 'rocket'},
  EYES: {name: 'Eyes', icon: 'eye'},
};

interface ReactionsProps {
  subject: ReactionSubject;
  reactions: Reactions;
}

export function ReactButton({
  subject,
  reactions,
  label,
}: ReactionsProps & {label: string}) {
  const account = useAccount();
  const hint = disabledText(useDisabledReason());
  const [isOpen, setIsOpen] = useState(false);
  if (!reactions.canReact) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="smile-plus"
        label={label}
        variant="plain"
        hint={hint}
        disabled={Boolean(hint)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View className="flex-row flex-wrap gap-x-2">
            {REACTION_KINDS.map(kind => (
              <Chip
                key={kind}
                icon={REACTIONS[kind].icon}
                label={REACTIONS[kind].name}
                selected={hasReacted(reactions, kind)}
                onPress={() => {
                  setIsOpen(false);
                  toggleReaction(account, subject, reactions, kind);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

/** Shows once someone has reacted so, and while the viewer's reaction is on its way. */
function ReactionChip({
  subject,
  reactions,
  kind,
}: ReactionsProps & {kind: ReactionKind}) {
  const account = useAccount();
  const hint = disabledText(useDisabledReason());
  const pending = useIsPending(subject.subjectId, kind);
  const group = reactions.groups.find(used => used.kind === kind);
  const {icon, name} = REACTIONS[kind];
  return group || pending ? (
    <Chip
      variant="value"
      icon={icon}
      label={String(group?.count ?? '')}
      aria-label={group?.count ? `${name}, ${group.count}` : name}
      selected={group?.isOwn ?? false}
      pending={pending}
      hint={hint}
      disabled={Boolean(hint) || !reactions.canReact}
      onPress={() => toggleReaction(account, subject, reactions, kind)}
    />
  ) : null;
}

export function ReactionChips({
  className,
  ...props
}: ReactionsProps & {className?: string}) {
  const mayShowAny =
    useIsPending(props.subject.subjectId) || props.reactions.groups.length > 0;
  return mayShowAny ? (
    <View className={clsx('flex-row flex-wrap gap-x-1.5', className)}>
      {REACTION_KINDS.map(kind => (
        <ReactionChip key={kind} {...props} kind={kind} />
      ))}
    </View>
  ) : null;
}
