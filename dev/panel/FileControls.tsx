import type { ControlsProps } from './controls';

export function FileControls(props: ControlsProps): null {
  void props;
  return null;
}
