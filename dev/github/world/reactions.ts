import * as find from './find';
import type {Ref} from './find';
import type {Actor, Reactable} from './model';
import type {World} from './world';

export const REACTION_CONTENTS = [
  'THUMBS_UP',
  'THUMBS_DOWN',
  'LAUGH',
  'HOORAY',
  'CONFUSED',
  'HEART',
  'ROCKET',
  'EYES',
];

export const reactionBy = (subject: Reactable, content: string, user: Actor) =>
  subject.reactions?.find(it => it.content === content && it.user === user);

/** It moves no stamp, and a second one of the same kind changes nothing. */
export function addReaction(
  world: World,
  subject: Reactable,
  content: string,
  by: Ref<Actor> = world.viewer,
) {
  const user = find.actor(world, by);
  if (!reactionBy(subject, content, user)) {
    (subject.reactions ??= []).push({content, user, createdAt: world.now()});
  }
}
