import { extendTailwindMerge } from 'tailwind-merge';

/** Joins class names so that a later one replaces an earlier one for the same property. */
export const cn = extendTailwindMerge({
  extend: {
    theme: { borderRadius: ['input', 'header', 'sheet'] },
    classGroups: {
      'font-size': [{ text: ['caption', 'label'] }],
      'max-w': [{ 'max-w': ['content', 'wide', 'dialog'] }],
    },
  },
});
