import { articleOf, outlineOf } from '../../../test/articles';
import { articleText } from '../text';

const shown = (html) => articleText(articleOf(html));

test.each([
  '<script>let x = "<p>x</p>"</script>',
  '<style>.x { top: 0 }</style>',
  '<!-- x -->',
  '<span style="color:red; DISPLAY : none"><b>x</b></span>',
  '<span style="visibility:hidden">x</span>',
  '<span hidden>x</span>',
  '<span class="sortkey">x</span>',
  '<table style="display:none"><tr><td>x</td></tr></table>',
  '<div class="navbox">x</div>',
  '<div role="navigation">x</div>',
  '<span class="pcs-edit-section-link-container">x</span>',
  '<span class="mw-cite-backlink">x</span>',
  '<iframe>x</iframe>',
])('%s never shows', (html) => {
  expect(shown(`<div>a ${html}b</div>`)).toBe('a b');
});

test.each([
  '<section style="display: none;">x</section>',
  '<div hidden="until-found">x</div>',
  '<div class="mw-collapsible-content" style="display:none">x</div>',
  '<div class="pagelib_collapse_table_container"><table style="display: none;"><tr><td>x',
  `<div class="pcs-collapse-table-container">
    <div class="pcs-collapse-table-collapsed-container">More information</div>
    <div class="pcs-collapse-table-content" style="display: none;">x</div>
    <div class="pcs-collapse-table-collapsed-bottom">Close</div></div>`,
])('%s is only collapsed, and is kept', (html) => {
  expect(shown(html)).toBe('x');
});

test('a warning about the article is kept, as a note', () => {
  const html = `<table class="ambox" role="presentation"><tr>
    <td class="mbox-image">!</td><td><div class="mbox-text-span">Disputed.</div></td></tr></table>`;

  expect(outlineOf(html)).toEqual(['note: Disputed.']);
});
