export const COLORS = {
  background: '#2B216C',
  card: 'rgba(18,16,60,0.38)',
  /** Opaque, for dialogs and messages that cover other content. */
  sheet: '#1F2158',
  scrim: 'rgba(8,6,32,0.72)',
  border: 'rgba(255,255,255,0.14)',
  /** Fill of secondary buttons and of empty tracks. */
  control: 'rgba(255,255,255,0.14)',
  tabBar: '#153F47',
  /** As text, accent and error have enough contrast only on a card. */
  accent: '#33DDA0',
  error: '#FFB4AB',
  onAccent: '#0D3D3A',
  text: '#FFFFFF',
  secondaryText: '#D5D8F2',
  /** Dim enough to differ from typed text, with 4.5:1 contrast on a card. */
  placeholder: '#AEB3D9',
  onBadge: '#14123C',
} as const;

export const BACKGROUND_GRADIENT = {
  colors: ['#2B216C', '#2C4775', '#1A6B55'],
  locations: [0.15, 0.55, 1],
  start: { x: 0.4, y: 0 },
  end: { x: 0.6, y: 1 },
} as const;

export const METRIC_COLORS = {
  bloodPressure: '#FFB15C',
  pulse: '#FF8FA8',
  glucose: '#7CC8FF',
  bmi: '#C9B0FF',
} as const;

export const STATUS_COLORS = {
  low: '#7CC8FF',
  normal: '#33DDA0',
  elevated: '#FFD147',
  raised: '#FFB15C',
  high: '#FF8F85',
  crisis: '#FF6B8B',
  neutral: '#D5D8F2',
} as const;

/** Takes a `#RRGGBB` colour and an opacity from 0 to 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
