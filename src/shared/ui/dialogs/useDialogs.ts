import type { LucideIcon } from 'lucide-react-native';
import { createRequiredContext } from '../../createRequiredContext';
import type { Tone } from '../theme';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  onSelect(): unknown;
  description?: string;
  tone?: Tone;
  isDisabled?: boolean;
  /** Omit for an item that is an action and not a choice. */
  isSelected?: boolean;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): unknown;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Deletion {
  noun: string;
  /** Says what is deleted with it. */
  consequence: string;
  onDelete(): unknown;
}

/**
 * `onSelect` and `onConfirm` run after the sheet has closed, so they can open
 * another sheet or a system picker. An error that they throw becomes a toast.
 */
export interface Dialogs {
  /** `false` items are omitted, which allows `condition && item`. */
  showMenu(title: string, items: readonly (MenuItem | false)[]): void;
  showConfirmation(confirmation: Confirmation): void;
  confirmDeletion(deletion: Deletion): void;
  showToast(message: string): void;
}

export const [DialogsContext, useDialogs] =
  createRequiredContext<Dialogs>('DialogsContext');
