import { APP_SCHEME } from '@learning/core/rules/links';
import RenderHTML, { type MixedStyleDeclaration, type RenderersProps } from '@native-html/render';
import { memo, type ReactElement } from 'react';
import { Linking, useWindowDimensions } from 'react-native';
import { colors } from '../../config/theme';
import { openLink } from '../../navigation/links';
import { showToast } from '../Toast';

const FONT = 'Roboto';
const FONTS = [FONT, 'monospace'];
const IGNORED = ['img', 'script', 'style', 'iframe'];

const BASE: MixedStyleDeclaration = { fontFamily: FONT, fontSize: 16, lineHeight: 25, color: colors.body };
/** Plain text has no tags to part its paragraphs, so it keeps its line breaks. */
const PLAIN: MixedStyleDeclaration = { ...BASE, whiteSpace: 'pre' };

const heading = (fontSize: number): MixedStyleDeclaration => ({
  fontSize, lineHeight: fontSize + 7, fontWeight: '700', color: colors.brand, marginTop: 14, marginBottom: 4,
});
const BLOCK = { marginTop: 6, marginBottom: 6 };
const CELL = { padding: 8, borderBottomWidth: 1, borderColor: colors.hairline };

const TAGS: Record<string, MixedStyleDeclaration> = {
  h1: heading(20),
  h2: heading(18),
  h3: heading(16),
  p: BLOCK,
  ul: { ...BLOCK, paddingLeft: 20 },
  ol: { ...BLOCK, paddingLeft: 24 },
  li: { paddingLeft: 4, marginBottom: 4 },
  strong: { color: colors.heading, fontWeight: '700' },
  a: { color: colors.info, textDecorationColor: colors.info },
  blockquote: {
    marginVertical: 8, marginLeft: 0, marginRight: 0, paddingHorizontal: 14, paddingVertical: 4,
    borderLeftWidth: 3, borderColor: colors.brand, borderRadius: 8, backgroundColor: colors['brand-tint'], color: colors.heading,
  },
  pre: { ...BLOCK, padding: 12, borderRadius: 8, backgroundColor: colors.inset },
  code: { fontSize: 14 },
  table: BLOCK,
  th: { ...CELL, fontWeight: '700', color: colors.heading, backgroundColor: colors.inset },
  td: CELL,
  hr: { marginVertical: 12, backgroundColor: colors.hairline },
};

function follow(href: string): void {
  if (href.startsWith(APP_SCHEME)) {
    openLink(href);
  } else if (/^(https?|mailto|tel):/i.test(href)) {
    Linking.openURL(href).catch(() => showToast('No app on this device opens that link.', 'error'));
  }
}

const RENDERERS: Partial<RenderersProps> = { a: { onPress: (_event, href) => follow(href) } };
const TEXT_PROPS = { selectable: true, maxFontSizeMultiplier: 2 };

/** Draws HTML as native text and views, so nothing in it can run. */
function LessonHtml({ html }: { html: string }): ReactElement {
  return (
    <RenderHTML
      source={{ html }}
      contentWidth={useWindowDimensions().width}
      baseStyle={html.includes('<') ? BASE : PLAIN}
      tagsStyles={TAGS}
      systemFonts={FONTS}
      ignoredDomTags={IGNORED}
      renderersProps={RENDERERS}
      defaultTextProps={TEXT_PROPS}
      enableCSSInlineProcessing={false}
    />
  );
}

export default memo(LessonHtml);
