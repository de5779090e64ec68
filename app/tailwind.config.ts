import type { Config } from 'tailwindcss';
import { colors, DESK_WIDTH } from './src/config/theme';

export default {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Components build these names from a tone, where Tailwind's scan cannot see them.
  safelist: Object.keys(colors).flatMap(name => [`text-${name}`, `bg-${name}`]),
  theme: {
    // Tailwind's reset paints placeholders in gray-400.
    colors: { ...colors, gray: { 400: colors.hint } },
    screens: { md: '768px', lg: `${DESK_WIDTH}px` },
    fontSize: {
      xs: ['12px', '16px'],
      caption: ['13px', '18px'],
      sm: ['14px', '20px'],
      label: ['15px', '20px'],
      base: ['16px', '22px'],
      lg: ['18px', '24px'],
      xl: ['20px', '28px'],
      '2xl': ['24px', '30px'],
      '3xl': ['28px', '34px'],
    },
    extend: {
      fontFamily: { sans: ['Roboto', 'system-ui', 'sans-serif'] },
      borderRadius: { input: '10px', header: '18px', sheet: '20px' },
      boxShadow: { sm: '0 1px 2px rgba(0, 0, 0, 0.08)', md: '0 1px 4px rgba(0, 0, 0, 0.16)' },
      keyframes: { rise: { from: { transform: 'translateY(16px)' } } },
      animation: { rise: 'rise 120ms ease-out' },
      maxWidth: { content: '760px', wide: '1200px', dialog: '520px' },
    },
  },
} satisfies Config;
