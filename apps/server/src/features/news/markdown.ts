import type { Block, NewsImage, Span } from '@home-energy/core/api/news';
import { decodeHTMLStrict } from 'entities';
import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { ArticleError } from './article-error.ts';

type LoadImage = (image: { path: string; alt: string }) => NewsImage;

type SpanStyle = Omit<Span, 'text'>;

function requireWebLink(href: string): string {
  if (/^(https?:\/\/|mailto:)/i.test(href)) return decodeHTMLStrict(href);
  throw new ArticleError(`Link "${href}" must start with https://, http:// or mailto:`);
}

/** Comments are dropped. Any other HTML is refused, because the app could not show it. */
function skipComment({ text }: { text: string }): [] {
  if (/^<!--((?!-->).)*-->$/s.test(text.trim())) return [];
  throw new ArticleError(`HTML is not supported: ${text.trim().slice(0, 60)}`);
}

function toSpans(tokens: Token[], style: SpanStyle = {}): Span[] {
  return (tokens as MarkedToken[]).flatMap((token): Span[] => {
    switch (token.type) {
      case 'text':
        return [{ ...style, text: decodeHTMLStrict(token.raw.replace(/[ \t]*\n[ \t]*/g, ' ')) }];
      case 'codespan':
      case 'escape':
        return [{ ...style, text: token.text }];
      case 'br':
        return [{ text: '\n' }];
      case 'strong':
        return toSpans(token.tokens, { ...style, isBold: true });
      case 'em':
        return toSpans(token.tokens, { ...style, isItalic: true });
      case 'del':
        return toSpans(token.tokens, { ...style, isStruck: true });
      case 'link':
        return toSpans(token.tokens, { ...style, href: requireWebLink(token.href) });
      case 'html':
        return skipComment(token);
      case 'image':
        throw new ArticleError(`Image "${token.href}" needs an empty line before and after it`);
      default:
        return [{ ...style, text: token.raw }];
    }
  });
}

/** Drops a single trailing space, and lets a no-break space follow a marker such as `#`. */
function normalizeSpaces(markdown: string): string {
  return markdown.replace(/(?<! ) $/gm, '').replace(/^( *(?:#+|[-*+>]|\d+\.))\u00a0/gm, '$1 ');
}

/** Flattens Markdown into the blocks that the app draws. */
export function parseMarkdown(markdown: string, loadImage: LoadImage): Block[] {
  function convertParagraph(tokens: Token[]): Block[] {
    const visibleTokens = (tokens as MarkedToken[]).filter(({ raw }) => raw.trim() !== '');
    if (!visibleTokens.every((token) => token.type === 'image')) {
      return [{ type: 'paragraph', spans: toSpans(tokens) }];
    }
    return visibleTokens.map(({ href, text }) => ({
      type: 'image',
      image: loadImage({ path: href, alt: text }),
    }));
  }

  function convertList({ items, ordered, start }: Tokens.List, depth: number): Block[] {
    return items.flatMap((item, itemIndex) => {
      const marker = ordered ? `${Number(start) + itemIndex}.` : '•';
      return convertTokens(item.tokens, depth + 1).map((block, index): Block => {
        if (block.type !== 'paragraph') return block;
        return { type: 'list-item', marker: index === 0 ? marker : '', depth, spans: block.spans };
      });
    });
  }

  function convertToken(token: MarkedToken, depth: number): Block[] {
    switch (token.type) {
      case 'heading':
        return [{ type: 'heading', spans: toSpans(token.tokens) }];
      case 'paragraph':
      case 'text':
        return convertParagraph(token.tokens ?? []);
      case 'list':
        return convertList(token, depth);
      case 'blockquote':
        return convertTokens(token.tokens, depth).map((block) =>
          block.type === 'paragraph' ? { ...block, type: 'quote' } : block,
        );
      case 'code':
        return [{ type: 'quote', spans: [{ text: token.text }] }];
      case 'table': {
        const rows = [token.header, ...token.rows];
        return [
          { type: 'table', rows: rows.map((row) => row.map((cell) => toSpans(cell.tokens))) },
        ];
      }
      case 'html':
        return skipComment(token);
      default:
        return [];
    }
  }

  function convertTokens(tokens: Token[], depth: number): Block[] {
    return (tokens as MarkedToken[]).flatMap((token) => convertToken(token, depth));
  }

  return convertTokens(lexer(normalizeSpaces(markdown)), 0);
}
