import sanitizeHtml from 'sanitize-html';

export interface Description {
  /** Plain text, for the app. */
  description: string;
  /** Empty when the text came without markup. */
  descriptionHtml: string;
}

const MARKUP = /<\/?[a-z!]|&#?\w+;/i;
const BLOCKS = ['p', 'div', 'ul', 'ol', 'li', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'table', 'tr'];
const BLOCK_EDGES = RegExp(`(?: ?</?(?:${BLOCKS.join('|')})> ?)+| ?<br /> ?`, 'g');
/** No links, pictures or attributes: a reseller's listing must not lead a buyer to the supplier. */
const SAFE: sanitizeHtml.IOptions = {
  allowedTags: [...BLOCKS, 'br', 'b', 'strong', 'i', 'em', 'u', 'th', 'td'],
  allowedAttributes: {},
  nestingLimit: 30,
};

/** The only characters that sanitize-html leaves escaped. */
const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const UNESCAPES = Object.fromEntries(Object.entries(ESCAPES).map(([character, entity]) => [entity, character]));

const plainTextOf = (safeHtml: string): string =>
  safeHtml
    .replace(/\s+/g, ' ')
    .replaceAll('<li>', '<li>• ')
    .replace(BLOCK_EDGES, '\n')
    .replace(/<\/t[dh]>(?=<t[dh]>)/g, ' ')
    .replace(/<[^>]+>/g, '')
    .replace(/&\w+;/g, (entity) => UNESCAPES[entity] ?? entity)
    .trim();

/** Takes plain text or anyone's HTML. */
export function safeDescription(text: string): Description {
  if (!MARKUP.test(text)) return { description: text.trim(), descriptionHtml: '' };
  const html = sanitizeHtml(text, SAFE).trim();
  const description = plainTextOf(html);
  return { description, descriptionHtml: description && html };
}

export const htmlOf = ({ description, descriptionHtml }: Description): string =>
  descriptionHtml ||
  (description &&
    `<p>${description.replace(/[&<>]/g, (character) => ESCAPES[character] ?? '').replace(/\r?\n/g, '<br />')}</p>`);
