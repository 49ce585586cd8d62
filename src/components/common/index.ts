export {ActionSheet, type SheetAction} from './ActionSheet';
export {Avatar, Avatars} from './Avatar';
export {
  Badge,
  LabelBadge,
  LabelDot,
  OptionBadge,
  OptionDot,
  StateBadge,
} from './Badge';
export {Button, ButtonRow, type Action, type ButtonProps} from './Button';
export {Card, CardSlice, SectionLabel, sliceFrame} from './Card';
export {CheckMark} from './CheckMark';
export {Chip, type ChipProps} from './Chip';
export {ChipRow} from './ChipRow';
export {ChoiceChips, type ChipChoice} from './ChoiceChips';
export {ConfirmDialog} from './ConfirmDialog';
export {isRightToLeft} from './direction';
export {DiscardDialog, LeaveDialog} from './DiscardDialog';
export {DoubleTapGuard, useDoubleTapGuard} from './DoubleTapGuard';
export {DropdownButton} from './DropdownButton';
export {EmptySection} from './EmptySection';
export {EmptyState, ErrorState} from './EmptyState';
export {Fact, type FactProps} from './Fact';
export {FailureSheet} from './FailureSheet';
export {Icon} from './Icon';
export {IconButton, type IconButtonProps} from './IconButton';
export type {IconName} from './icons';
export type {InputProps} from './Input';
export {AboveKeyboard} from './keyboard/AboveKeyboard';
export {AccessoryHost} from './keyboard/Accessory';
export {
  FieldFocusContext,
  FormScrollView,
  type InputRef,
} from './keyboard/FormScrollView';
export {
  useFreeHeight,
  useIsCramped,
  useIsKeyboardOpen,
} from './keyboard/useKeyboard';
export {Mark} from './Mark';
export {FailureNotice, Notice} from './Notice';
export {covered, OverlayHost, useLayer} from './Overlay';
export {matchingOptions, Picker, type PickerProps} from './Picker';
export {PickerRow, type PickerOption} from './PickerRow';
export {Portal} from './Portal';
export {Pressable} from './Pressable';
export {ProgressBar} from './ProgressBar';
export {Row, ROW_FRAME} from './Row';
export {SearchField} from './SearchField';
export {Segmented} from './Segmented';
export {Sheet} from './Sheet';
export {Skeleton} from './Skeleton';
export {Spinner} from './Spinner';
export {Held, useStaggeredRender, type HeldProps} from './staggeredRender';
export {SwitchRow} from './SwitchRow';
export {MAX_TEXT_SCALE, PINNED_TEXT_SCALE, Text, type Tone} from './Text';
export {TextField, type TextFieldProps} from './TextField';
export {useAnnouncement} from './useAnnouncement';
export {useBackButton} from './useBackButton';
export {useIsMounted} from './useIsMounted';
export {CoveredContext, useIsScreenFocused} from './useIsScreenFocused';
export {useLatest} from './useLatest';
export {useNow} from './useNow';
export {usePresence} from './usePresence';
