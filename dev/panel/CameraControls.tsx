import type { ControlsProps } from './controls';

export function CameraControls(props: ControlsProps): null {
  void props;
  return null;
}
