import { createPulseSignal } from '../../../../test/fakes/pulseSignal';
import { createPulseCheck, WAVEFORM_POINT_COUNT } from '../pulseCheck';

/** `advance` streams frames into the check and returns the status after each. */
function startCheck(options = {}) {
  const signal = createPulseSignal({ jitterMs: 0, ...options });
  const check = createPulseCheck();
  function advance(durationMs, changes = {}) {
    signal.updateSettings(changes);
    return signal.getNextFrames(durationMs).map((frame) => {
      check.addFrame(frame);
      return check.getStatus();
    });
  }
  return { check, signal, advance };
}

function getDistinctValues(statuses, field) {
  return [...new Set(statuses.map((status) => status[field]))];
}

describe('timer', () => {
  it('waits for a finger', () => {
    const { advance } = startCheck({ finger: 'absent' });
    expect(advance(5000).at(-1)).toMatchObject({
      phase: 'waiting',
      validDurationMs: 0,
      hint: 'placeFinger',
    });
  });

  it('has no result before 25 s of signal', () => {
    expect(startCheck().advance(24_900).at(-1)).toMatchObject({ phase: 'measuring', result: null });
  });

  it('finishes after 25 s of signal', () => {
    expect(startCheck().advance(25_100).at(-1)).toMatchObject({
      phase: 'finished',
      validDurationMs: 25_000,
      result: { bpm: 72, quality: 'good' },
    });
  });

  it('keeps the result when frames follow it', () => {
    const { advance } = startCheck();
    const finishedStatus = advance(25_100).at(-1);
    expect(advance(5000, { finger: 'absent' }).at(-1)).toBe(finishedStatus);
  });

  it('pauses while the finger is absent for up to 3 s', () => {
    const { advance } = startCheck();
    const { validDurationMs } = advance(10_000).at(-1);
    expect(advance(3000, { finger: 'absent' }).at(-1)).toMatchObject({
      phase: 'paused',
      hint: 'placeFinger',
      validDurationMs,
    });
  });

  it('does not count a pause', () => {
    const { advance } = startCheck();
    advance(10_000);
    advance(2900, { finger: 'absent' });
    expect(advance(2000, { finger: 'present' }).at(-1).validDurationMs).toBeCloseTo(11_933, 0);
  });

  it('resets when the finger is absent for more than 3 s', () => {
    const { advance } = startCheck();
    advance(10_000);
    expect(advance(3100, { finger: 'absent' }).at(-1)).toMatchObject({
      phase: 'waiting',
      validDurationMs: 0,
      bpm: null,
    });
  });

  it('resets when no frame arrives for more than 3 s', () => {
    const { advance, signal } = startCheck();
    advance(10_000);
    signal.getNextFrames(3100);
    expect(advance(1000).at(0).validDurationMs).toBe(0);
  });

  it('counts at most 200 ms for a stalled camera', () => {
    const { advance, signal } = startCheck();
    const { validDurationMs } = advance(10_000).at(-1);
    signal.getNextFrames(2000);
    expect(advance(1000).at(0).validDurationMs).toBe(validDurationMs + 200);
  });

  it('restarts when the camera clock restarts', () => {
    const { check, advance } = startCheck({ startTimestampMs: 500_000 });
    advance(10_000);
    createPulseSignal({ jitterMs: 0 }).getNextFrames(1000).forEach(check.addFrame);
    expect(check.getStatus().validDurationMs).toBeCloseTo(967, 0);
  });

  it.each([
    ['an earlier timestamp', { timestampMs: 4000 }],
    ['a timestamp that is not finite', { timestampMs: NaN }],
    ['a level that is not finite', { green: NaN }],
  ])('ignores a frame with %s', (_, changes) => {
    const { check, signal, advance } = startCheck();
    const status = advance(5000).at(-1);
    check.addFrame({ ...signal.getNextFrame(), ...changes });
    expect(check.getStatus()).toBe(status);
  });
});

describe('result', () => {
  it('uses no interval that spans a pause', () => {
    const { advance } = startCheck({ bpm: 60 });
    advance(20_000);
    advance(1500, { finger: 'absent' });
    expect(advance(5200, { finger: 'present' }).at(-1).result.bpm).toBe(60);
  });

  it('is null for noise', () => {
    const { advance } = startCheck({ pulseAmplitude: 0, noiseAmplitude: 1 });
    expect(advance(25_100).at(-1)).toMatchObject({ phase: 'finished', result: null });
  });
});

describe('running rate', () => {
  it.each([40, 50, 72, 120, 195])('appears within 6 s at %d BPM', (bpm) => {
    const status = startCheck({ bpm, dicroticRatio: 0.6 }).advance(6000).at(-1);
    expect(Math.abs(status.bpm - bpm)).toBeLessThanOrEqual(2);
  });

  it.each([40, 43, 55, 190])('is never doubled or halved at %d BPM', (bpm) => {
    const rates = getDistinctValues(startCheck({ bpm, dicroticRatio: 0.6 }).advance(25_100), 'bpm');
    expect(rates.filter((rate) => rate !== null && Math.abs(rate - bpm) > 3)).toEqual([]);
  });

  it.each([35, 220])('never appears at %d BPM', (bpm) => {
    const statuses = startCheck({ bpm, dicroticRatio: 0.6 }).advance(25_100);
    expect(getDistinctValues(statuses, 'bpm')).toEqual([null]);
  });

  it.each(['white', 'pink', 'brown'])('never appears for %s noise', (noiseColor) => {
    const { advance } = startCheck({ pulseAmplitude: 0, noiseAmplitude: 1, noiseColor });
    expect(getDistinctValues(advance(25_100), 'bpm')).toEqual([null]);
  });

  it('disappears after the pulse is lost', () => {
    const { advance } = startCheck();
    advance(8000);
    expect(advance(14_000, { pulseAmplitude: 0 }).at(-1).bpm).toBeNull();
  });
});

describe('hint', () => {
  it('is absent for a clean signal', () => {
    expect(getDistinctValues(startCheck().advance(25_100), 'hint')).toEqual([null]);
  });

  it('is coverFlash, with more exposure, for a dim finger', () => {
    expect(startCheck({ finger: 'dim' }).advance(1000).at(-1)).toMatchObject({
      phase: 'waiting',
      hint: 'coverFlash',
      exposureDirection: 1,
    });
  });

  it('is weakSignal when faint noise hides the pulse', () => {
    const { advance } = startCheck({ pulseAmplitude: 0.05, noiseAmplitude: 0.3 });
    expect(advance(8000).at(-1).hint).toBe('weakSignal');
  });

  it('is moving after the level swings', () => {
    const { advance } = startCheck();
    advance(8000);
    advance(300, { levelOffset: -25 });
    expect(advance(1000, { levelOffset: 0 }).at(-1).hint).toBe('moving');
  });

  it('is moving during continuous large motion', () => {
    const { advance } = startCheck({ noiseAmplitude: 12, noiseColor: 'pink', levelOffset: -10 });
    expect(advance(10_000).at(-1).hint).toBe('moving');
  });

  it('is absent after the level step of an exposure change', () => {
    const { advance } = startCheck();
    advance(8000);
    expect(getDistinctValues(advance(4000, { levelOffset: -25 }), 'hint')).toEqual([null]);
  });
});

describe('waveform', () => {
  const getHeight = (points) => Math.max(...points) - Math.min(...points);

  it.each([15, 30, 60])('has 30 points per second at %d fps', (framesPerSecond) => {
    const { check, advance } = startCheck({ framesPerSecond });
    advance(3000);
    expect(Math.round(check.getWaveform().length / 10)).toBe(9);
  });

  it('keeps only the last 5 s', () => {
    const { check, advance } = startCheck();
    advance(12_000);
    expect(check.getWaveform()).toHaveLength(WAVEFORM_POINT_COUNT);
  });

  it('peaks within 0.1 s of the darkest frame of a beat', () => {
    const check = createPulseCheck();
    for (let index = 0; index <= 210; index++) {
      const red = index % 30 < 5 ? 200 - (index % 30) : 195 + (index % 30) / 6;
      check.addFrame({ timestampMs: (index * 1000) / 30, red, green: 40, blue: 20 });
    }
    const lastBeat = check.getWaveform().slice(-30);
    const darkestIndex = 4;
    expect(Math.abs(lastBeat.indexOf(Math.max(...lastBeat)) - darkestIndex)).toBeLessThanOrEqual(3);
  });

  it.each([
    ['a weak pulse', { pulseAmplitude: 0.5, noiseAmplitude: 0.01 }],
    ['a strong pulse', { pulseAmplitude: 20 }],
    ['saturated red', { finger: 'saturated' }],
  ])('fills most of the range for %s', (_, options) => {
    const { check, advance } = startCheck(options);
    advance(10_000);
    expect(getHeight(check.getWaveform())).toBeGreaterThan(1.1);
  });

  it('stays between -1 and 1 through motion', () => {
    const { check, advance } = startCheck();
    advance(5000);
    advance(4000, { noiseAmplitude: 15, noiseColor: 'pink' });
    expect(Math.max(...check.getWaveform().map(Math.abs))).toBeLessThanOrEqual(1);
  });

  it('is smooth despite sensor noise', () => {
    const { check, advance } = startCheck({ noiseAmplitude: 0.4 });
    advance(10_000);
    const points = check.getWaveform();
    const bends = points
      .slice(2)
      .map((point, index) => point - 2 * points[index + 1] + points[index]);
    expect(Math.max(...bends.map(Math.abs))).toBeLessThan(0.35);
  });

  it('keeps its scale after a level step', () => {
    const { check, advance } = startCheck();
    advance(8000);
    const heightBefore = getHeight(check.getWaveform().slice(-45));
    advance(2000, { levelOffset: -40 });
    expect(Math.abs(getHeight(check.getWaveform().slice(-45)) - heightBefore)).toBeLessThan(0.2);
  });

  it('is empty after a reset', () => {
    const { check, advance } = startCheck();
    advance(8000);
    advance(3100, { finger: 'absent' });
    expect(check.getWaveform()).toEqual([]);
  });
});
