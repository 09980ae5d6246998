import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readTestArticle, SAMPLE_IMAGE_URL } from '../../../../../test/support/news.ts';
import { MAX_ARTICLE_LENGTH } from './article-file.ts';
import { MAX_IMAGE_BYTES } from './article-image.ts';
import { parseMarkdown } from './markdown.ts';

function readBody(markdown: string) {
  return readTestArticle(`# Title\n\n${markdown}`).body;
}

describe('an article', () => {
  test('takes its title from the opening heading, and its cover from the image after it', () => {
    expect(readTestArticle('# Solar *tips*\n\n![A roof](image.png)\n\nText')).toMatchObject({
      title: 'Solar tips',
      cover: { alt: 'A roof', aspectRatio: 2.4 },
      body: [{ type: 'paragraph', spans: [{ text: 'Text' }] }],
      images: [{ mediaType: 'image/png' }],
    });
  });

  test('takes its title, language and date from front matter', () => {
    expect(
      readTestArticle('---\nTitle: 2027\nlanguage: FR\ndate: 2027-02-01\n---\nText'),
    ).toMatchObject({
      title: '2027',
      language: 'fr',
      publishedAt: '2027-02-01T00:00:00.000Z',
    });
  });

  test.each([
    ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['trailing spaces', (text) => text.replaceAll('\n', ' \n')],
    ['a no-break space after "#"', (text) => text.replace('# ', '#\u00a0')],
    ['UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ])('reads the same with %s', (_variant, encodeText) => {
    const markdown = '---\nlanguage: fr\n---\n# Été\n\nUne ligne\ncoupée.\n\nFin.\n';
    expect(readTestArticle(encodeText(markdown))).toEqual(readTestArticle(markdown));
  });

  test('finds an image whose name has a space', () => {
    const otherFiles = { 'my roof.png': readFileSync(SAMPLE_IMAGE_URL) };
    expect(readTestArticle('# T\n\n![](my%20roof.png)', { otherFiles }).images).toHaveLength(1);
  });

  test.each([
    ['Text', 'must start with its title'],
    ['# T\n\n![](https://example.com/a.png)', 'must be a local file'],
    ['# T\n\n![](//example.com/a.png)', 'must be a local file'],
    ['# T\n\n![](missing.png)', 'was not found'],
    ['# T\n\n![](article.md)', 'not a PNG, JPEG or WebP'],
    ['# T\n\n![](large.png)', `over ${MAX_IMAGE_BYTES}`],
    ['# T\n\nSee ![](image.png)', 'needs an empty line'],
    ['# T\n\n<img src="a.png">', 'HTML is not supported'],
    ['# T\n\n[Open](javascript:void)', 'must start with https://'],
    ['---\ndate: 01/02/2027\n---\n# T', 'Use 2027-01-31'],
    [Buffer.from('# Été', 'latin1'), 'not UTF-8'],
  ])('is refused for %j', (markdown, message) => {
    const otherFiles = { 'large.png': Buffer.alloc(MAX_IMAGE_BYTES + 1) };
    expect(() => readTestArticle(markdown, { otherFiles })).toThrow(message);
  });

  test('is refused when it is too long for the offline cache', () => {
    expect(() => readBody('a'.repeat(MAX_ARTICLE_LENGTH))).toThrow(`over ${MAX_ARTICLE_LENGTH}`);
  });
});

describe('Markdown', () => {
  test('keeps nested styles and links', () => {
    expect(readBody('**a *b*** [c](https://example.com/?x=1&y=2)')[0].spans).toEqual([
      { text: 'a ', isBold: true },
      { text: 'b', isBold: true, isItalic: true },
      { text: ' ' },
      { text: 'c', href: 'https://example.com/?x=1&y=2' },
    ]);
  });

  test('resolves entities, escapes and wrapped lines, and drops comments', () => {
    const { spans } = readBody('R&D &amp; 1 < 2\n\\*5&nbsp;€<!-- draft -->')[0];
    expect(spans.map(({ text }) => text).join('')).toBe('R&D & 1 < 2 *5\u00a0€');
  });

  test('numbers and nests lists', () => {
    expect(readBody('3. a\n   - b\n4. c')).toMatchObject([
      { marker: '3.', depth: 0, spans: [{ text: 'a' }] },
      { marker: '•', depth: 1, spans: [{ text: 'b' }] },
      { marker: '4.', depth: 0, spans: [{ text: 'c' }] },
    ]);
  });

  test('keeps the cells of a table', () => {
    expect(readBody('| a | b |\n|---|---|\n| 1 | 2 |')[0].rows).toEqual([
      [[{ text: 'a' }], [{ text: 'b' }]],
      [[{ text: '1' }], [{ text: '2' }]],
    ]);
  });

  test('keeps every word, whatever the formatting', () => {
    const piece = fc.constantFrom(
      ' word ',
      '*',
      '**',
      '`',
      '\n',
      '\n\n',
      '- ',
      '1. ',
      '> ',
      '# ',
      '    ',
      '~~',
      '\\',
    );
    const property = fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      // A fence would make the word after it the name of a language.
      const markdown = pieces.join('').replace(/`{3,}|~{3,}/g, ' ');
      const countWords = (text) => text.split('word').length;
      const blocks = parseMarkdown(markdown, () => null);
      expect(countWords(JSON.stringify(blocks))).toBe(countWords(markdown));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
