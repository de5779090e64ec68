@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's own placeholder grey fails WCAG AA. */
input::placeholder,
textarea::placeholder {
  color: theme('colors.hint');
}
