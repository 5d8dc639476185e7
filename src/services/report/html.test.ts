import { html } from './html';

test('escapes text in elements and attributes', () => {
  const text = `<b>"A" & 'B'`;

  expect(html`<p title="${text}">${text}</p>`.toString()).toBe(
    '<p title="&#60;b&#62;&#34;A&#34; &#38; &#39;B&#39;">&#60;b&#62;&#34;A&#34; &#38; &#39;B&#39;</p>',
  );
});

test('embeds markup without escaping it twice', () => {
  expect(html`<p>${[html`<b>${'&'}</b>`, '<']}</p>`.toString()).toBe('<p><b>&#38;</b>&#60;</p>');
});

test('renders zero, but neither null nor false', () => {
  expect(html`${0}${null}${false}`.toString()).toBe('0');
});
