import { hideMessage, showMessage } from 'react-native-flash-message';
import type { MessageOptions } from 'react-native-flash-message';

const DURATION_MS = 4000;
/** Long enough to read the message and reach its button without hurrying. */
const ACTION_DURATION_MS = 10_000;

export interface FlashMessage {
  text: string;
  /** An error stays until it is dismissed or replaced. */
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface FlashMessageOptions extends MessageOptions {
  content: FlashMessage;
}

let shownMessage: FlashMessage | null = null;

export function showFlashMessage(message: FlashMessage): void {
  shownMessage = message;
  const options: FlashMessageOptions = {
    message: message.text,
    content: message,
    autoHide: !message.isError,
    duration: message.action ? ACTION_DURATION_MS : DURATION_MS,
  };
  showMessage(options);
}

/** Does nothing when another message has replaced this one. */
export function hideFlashMessage(message: FlashMessage | null = shownMessage): void {
  if (message === null || message !== shownMessage) return;
  shownMessage = null;
  hideMessage();
}
