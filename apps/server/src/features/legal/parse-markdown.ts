import type { TextBlock, TextSpan } from '@onhand/core/contract/legal';
import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';

const ALLOWED_HREF = /^(https?:|mailto:|tel:|\/\w)/;
const BULLET = '•';

function toSpans(tokens: Token[], style: Omit<TextSpan, 'text'> = {}): TextSpan[] {
  // Without extensions, the lexer emits only its own token types.
  return (tokens as MarkedToken[]).flatMap((token) => {
    switch (token.type) {
      case 'strong':
      case 'em':
        return toSpans(token.tokens, { ...style, is_strong: true });
      case 'link': {
        const href = ALLOWED_HREF.test(token.href) ? token.href : undefined;
        return toSpans(token.tokens, { ...style, href });
      }
      case 'br':
        return { text: '\n' };
      default:
        if ('tokens' in token && token.tokens) return toSpans(token.tokens, style);
        return 'text' in token ? { ...style, text: token.text.replace(/\n */g, ' ') } : [];
    }
  });
}

function toListBlocks({ items, ordered, start }: Tokens.List, listDepth: number): TextBlock[] {
  return items.flatMap((item, index) => {
    const [firstBlock, ...otherBlocks] = toBlocks(item.tokens, listDepth);
    const marker = ordered ? `${Number(start) + index}.` : BULLET;
    return firstBlock ? [{ ...firstBlock, list_marker: marker }, ...otherBlocks] : [];
  });
}

/** A phone is too narrow for a table, so each row becomes a list item with one line per cell. */
function toTableBlocks({ header, rows }: Tokens.Table, listDepth: number): TextBlock[] {
  return rows.map((cells) => ({
    kind: 'paragraph',
    list_depth: listDepth,
    list_marker: BULLET,
    spans: cells.flatMap((cell, index) => [
      ...(index > 0 ? [{ text: '\n' }] : []),
      ...toSpans(header[index]?.tokens ?? [], { is_strong: true }),
      { text: ' · ' },
      ...toSpans(cell.tokens),
    ]),
  }));
}

function toBlocks(tokens: Token[], listDepth: number): TextBlock[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    switch (token.type) {
      case 'heading': {
        const kind = token.depth <= 2 ? 'heading' : 'subheading';
        return { kind, spans: toSpans(token.tokens), list_depth: listDepth };
      }
      case 'list':
        return toListBlocks(token, listDepth + 1);
      case 'table':
        return toTableBlocks(token, listDepth + 1);
      case 'blockquote':
        return toBlocks(token.tokens, listDepth);
      default: {
        const spans = toSpans([token]);
        return spans.length > 0 ? { kind: 'paragraph', spans, list_depth: listDepth } : [];
      }
    }
  });
}

/** HTML in `markdown` stays text. */
export function parseMarkdown(markdown: string): TextBlock[] {
  return toBlocks(lexer(markdown), 0);
}
