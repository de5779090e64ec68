import MarkdownIt from 'markdown-it';

// Tags are not parsed, so "Dear <customer name>" stays as its author typed it.
const markdown = new MarkdownIt({ html: false, breaks: true }).disable('image');

/** The editor's preview and the server render with the same settings. */
export const renderLesson = (source: string): string => markdown.render(source);
