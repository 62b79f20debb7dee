import { createElementRenderer, html, joinHtml } from './html';

test('text is escaped', () => {
  const text = `<b title="x">R&D's</b>`;

  expect(html`<p>${text}</p>`.markup).toBe('<p>&#60;b title=&#34;x&#34;&#62;R&#38;D&#39;s&#60;/b&#62;</p>');
});

test('a nested template is not escaped a second time', () => {
  const nested = html`<b>${'a & b'}</b>`;

  expect(html`<p>${nested}</p>`.markup).toBe('<p><b>a &#38; b</b></p>');
});

test('each element of a list is escaped', () => {
  expect(html`${['<', ['>']]}`.markup).toBe('&#60;&#62;');
});

test('null and false render nothing, and zero renders', () => {
  expect(html`${null}${false}${0}`.markup).toBe('0');
});

test('an element renderer escapes its content', () => {
  const renderNote = createElementRenderer('div', 'note');

  expect(renderNote(['<i>', html`<br />`]).markup).toBe('<div class="note">&#60;i&#62;<br /></div>');
});

test('joined parts are not escaped again', () => {
  expect(joinHtml([html`<b>${'&'}</b>`, html`<br />`]).markup).toBe('<b>&#38;</b><br />');
});
