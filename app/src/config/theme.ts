/** The product's colours. Tailwind's classes, icons and charts all read them from here. */
export const colors = {
  transparent: 'transparent',
  white: '#ffffff',
  black: '#000000',

  brand: '#1a237e',
  'brand-tint': '#eef2ff',
  'brand-wash': '#e0e7ff',
  menu: '#102a82',

  card: '#ffffff',
  page: '#f4f6fa',
  inset: '#f8fafc',
  hairline: '#e2e8f0',
  scrim: 'rgba(15, 23, 42, 0.46)',

  heading: '#0f172a',
  body: '#334155',
  secondary: '#475569',
  hint: '#64748b',

  neutral: '#475569',
  'neutral-tint': '#f1f5f9',
  success: '#047857',
  'success-tint': '#ecfdf5',
  'success-wash': '#dcfce7',
  'success-chart': '#059669',
  pending: '#92400e',
  'pending-tint': '#fef3c7',
  'pending-chart': '#d97706',
  danger: '#b91c1c',
  'danger-tint': '#fee2e2',
  'danger-fill': '#dc2626',
  info: '#1d4ed8',
  'info-tint': '#eff6ff',
  accent: '#7c3aed',
  'accent-tint': '#f5f3ff',
} as const;
export type ColorName = keyof typeof colors;

/** From this window width the menu stays open and sheets become dialogs. */
export const DESK_WIDTH = 1024;

/** A colour with a matching `-tint` that it can be read on. */
export type Tone = 'brand' | 'neutral' | 'success' | 'pending' | 'danger' | 'info' | 'accent';
