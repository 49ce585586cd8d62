import type {Content} from '../../../domain/content';
import type {Property} from '../../../domain/content/detail';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {CONTENT_PICKERS} from './contentPickers';
import {PropertyControl, type PropertyLook} from './PropertyControl';
import {shownProperty} from './shownProperty';

interface ContentPropertyProps {
  content: Content;
  property: Property;
  look?: PropertyLook;
}

/** A property that belongs to the content itself, whichever projects hold it. */
export function ContentProperty({
  content,
  property,
  look,
}: ContentPropertyProps) {
  const Picker = CONTENT_PICKERS[property];
  return (
    <PropertyControl
      {...shownProperty(property, content)}
      look={look}
      target={{id: content.id, aspect: property}}
      disabledReason={useContentDisabledReason(content, property)}
      renderPicker={onClose => <Picker content={content} onClose={onClose} />}
    />
  );
}
