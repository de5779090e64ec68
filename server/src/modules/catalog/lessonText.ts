import { renderLesson } from '@learning/core/rules/lessonMarkdown';
import { NodeHtmlMarkdown } from 'node-html-markdown';
import sanitizeHtml from 'sanitize-html';
import type { ModuleRow } from './tables';

type LessonText = Pick<ModuleRow, 'body' | 'markdown'>;

/** The default tags are structure and emphasis only: no script, style, frame, form or image. */
const sanitise = (html: string): string =>
  sanitizeHtml(html, {
    allowedAttributes: { a: ['href'], ol: ['start'] },
    allowedSchemes: ['https', 'http', 'mailto', 'tel', 'app'],
    allowProtocolRelative: false,
    nestingLimit: 30,
  });

/** What to store for the text that a request gave, or nothing if it gave none. */
export function lessonText({
  body,
  markdown,
}: {
  body?: string | null;
  markdown?: string;
}): Partial<LessonText> {
  if (markdown !== undefined) {
    return { body: sanitise(renderLesson(markdown)) || null, markdown };
  }
  return body === undefined ? {} : { body: sanitise(body ?? '') || null, markdown: null };
}

/** A lesson that arrived as HTML is converted, so that its editor never shows tags. */
export const editableText = ({ body, markdown }: LessonText): string =>
  markdown ?? NodeHtmlMarkdown.translate(body ?? '', { bulletMarker: '-' });
