import { markup } from '../markup';

it('escapes the characters that can end text or an attribute', () => {
  expect(markup`<p>${`<a b="c" d='e'>&`}</p>`.html).toBe(
    '<p>&#60;a b=&#34;c&#34; d=&#39;e&#39;&#62;&#38;</p>',
  );
});

it('embeds nested markup without escaping it again', () => {
  const items = ['<', '>'].map((text) => markup`<li>${text}</li>`);
  expect(markup`<ul>${items}</ul>`.html).toBe('<ul><li>&#60;</li><li>&#62;</li></ul>');
});

it('writes 0 and omits false and null', () => {
  expect(markup`${0}${false}${null}`.html).toBe('0');
});
