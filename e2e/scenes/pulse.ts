import type { FakePulseCameraState } from '../../test/fakes/pulseCamera';
import type { PreviewPage } from '../support/preview';
import type { Scene } from '../support/scenes';

type SceneStep = (preview: PreviewPage) => Promise<unknown>;

function createScene(name: string, camera: Partial<FakePulseCameraState>, ...steps: SceneStep[]) {
  return {
    name: `pulse-${name}`,
    options: { sample: 'empty' },
    async open(preview) {
      await preview.page.evaluate((state) => previewFakes.pulseCamera.setState(state), camera);
      await preview.press(preview.t('home.measurePulse'));
      for (const step of steps) await step(preview);
    },
  } satisfies Scene;
}

function measureFor(durationMs: number): SceneStep {
  return async ({ page }) => {
    await page.waitForFunction(() => previewFakes.pulseCamera.isTorchOn());
    await page.evaluate((duration) => previewFakes.pulseCamera.fastForward(duration), durationMs);
  };
}

const liftFinger: SceneStep = ({ page }) =>
  page.evaluate(() => previewFakes.pulseCamera.setState({ finger: 'absent' }));

const interrupt: SceneStep = ({ page }) =>
  page.evaluate(() => previewFakes.pulseCamera.interrupt());

export const SCENES: Scene[] = [
  createScene('intro', { permission: 'undetermined' }),
  createScene('place-finger', { finger: 'absent' }),
  createScene('cover-flash', { finger: 'dim' }),
  createScene('searching', {}, measureFor(1500)),
  createScene('measuring', { bpm: 108 }, measureFor(15_000)),
  createScene('paused', {}, measureFor(12_000), liftFinger),
  createScene('no-pulse', { hasPulse: false }, measureFor(26_000)),
  createScene('permission-denied', { permission: 'denied' }),
  createScene('no-camera', { availability: 'noCamera' }),
  createScene('no-torch', { availability: 'noTorch' }),
  createScene('camera-error', { fault: 'startFailure' }),
  createScene('interrupted', {}, measureFor(1000), interrupt),
];
