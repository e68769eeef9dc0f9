import type { ControlsProps } from './controls';

export function NotificationControls(props: ControlsProps): null {
  void props;
  return null;
}
