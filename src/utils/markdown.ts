import { lexer, type MarkedToken, type Token } from 'marked';
import { splitHashtags, type TextSegment } from './hashtags';

export interface MarkdownSpan extends TextSegment {
  isBold?: boolean;
  isItalic?: boolean;
  isStruck?: boolean;
  url?: string;
}

export type MarkdownBlock =
  | { type: 'paragraph'; spans: MarkdownSpan[] }
  | { type: 'heading'; depth: number; spans: MarkdownSpan[] }
  | { type: 'quote'; blocks: MarkdownBlock[] }
  | { type: 'list'; firstNumber: number | null; items: MarkdownBlock[][] }
  | { type: 'image'; url: string; caption: string }
  | { type: 'divider' };

function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Token also covers the tokens of extensions, and none is installed. */
function narrowTokens(tokens: Token[] = []): MarkedToken[] {
  return tokens as MarkedToken[];
}

function convertSpans(tokens?: Token[], format: Omit<MarkdownSpan, 'text'> = {}): MarkdownSpan[] {
  return narrowTokens(tokens).flatMap(token => {
    switch (token.type) {
      case 'strong':
        return convertSpans(token.tokens, { ...format, isBold: true });
      case 'em':
        return convertSpans(token.tokens, { ...format, isItalic: true });
      case 'del':
        return convertSpans(token.tokens, { ...format, isStruck: true });
      case 'link':
      case 'image':
        return convertSpans(
          token.tokens,
          isWebUrl(token.href) ? { ...format, url: token.href } : format,
        );
      case 'br':
        return { text: '\n' };
      case 'text':
        return splitHashtags(token.text).map(segment => ({ ...format, ...segment }));
      case 'escape':
      case 'codespan':
        return { ...format, text: token.text };
      default:
        return { ...format, text: token.raw };
    }
  });
}

function convertParagraph(tokens?: Token[]): MarkdownBlock {
  const [first, ...rest] = narrowTokens(tokens);
  if (first?.type === 'image' && rest.length === 0 && isWebUrl(first.href)) {
    return { type: 'image', url: first.href, caption: first.text };
  }
  return { type: 'paragraph', spans: convertSpans(tokens) };
}

function convertBlocks(tokens: Token[]): MarkdownBlock[] {
  return narrowTokens(tokens).flatMap((token): MarkdownBlock | [] => {
    switch (token.type) {
      case 'space':
        return [];
      case 'paragraph':
      case 'text':
        return convertParagraph(token.tokens);
      case 'heading':
        return { type: 'heading', depth: token.depth, spans: convertSpans(token.tokens) };
      case 'blockquote':
        return { type: 'quote', blocks: convertBlocks(token.tokens) };
      case 'list':
        return {
          type: 'list',
          firstNumber: token.ordered ? Number(token.start) : null,
          items: token.items.map(item => convertBlocks(item.tokens)),
        };
      case 'hr':
        return { type: 'divider' };
      default:
        return { type: 'paragraph', spans: [{ text: token.raw.trim() }] };
    }
  });
}

/** Parses an article's body. HTML, tables and code blocks stay text, and links must be http(s). */
export function parseMarkdown(source: string): MarkdownBlock[] {
  return convertBlocks(lexer(source));
}
