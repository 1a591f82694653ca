import { strToU8, zipSync } from 'fflate';
import { expect } from 'vitest';
import { allItems } from './client.ts';
import { eventually } from './world.ts';

/** What staff and a supplier do in a world. */
export function importing({ url, sandboxUrl, staff }) {
  async function preview(body, query = '') {
    const headers = { authorization: `Bearer ${staff.token}`, 'content-type': 'application/octet-stream' };
    return (await fetch(`${url}/api/v1/admin/imports${query}`, { method: 'POST', headers, body })).json();
  }
  const apply = ({ id }) => staff.api('POST /admin/imports/{id}/apply', { params: { id } });
  const settled = ({ id }) =>
    eventually(async () => {
      const run = await staff.api('GET /admin/imports/{id}', { params: { id } });
      expect(['reading', 'applying']).not.toContain(run.status);
      return run;
    });
  const control = (name, init?) => fetch(`${sandboxUrl}/control/files/${name}`, init);
  return {
    preview,
    apply,
    settled,
    importFile: async (body, query?) => apply(await preview(body, query)),
    remap: ({ id, mapping }, more) =>
      staff.api('PUT /admin/imports/{id}/mapping', { params: { id }, body: { ...mapping, ...more } }),
    rows: ({ id }, outcome) =>
      allItems(staff.api, 'GET /admin/imports/{id}/rows', { params: { id }, query: { outcome } }),
    async find(q) {
      const { items } = await staff.api('GET /products', { query: { q } });
      return staff.api('GET /products/{id}', { params: { id: items[0].id } });
    },
    serve: (name, body) => control(name, { method: 'PUT', body }),
    fetchesOf: async (name) => (await (await control(name)).json()).fetches,
  };
}

/** A workbook of one sheet. A cell is a text, a number, or a number and its format. */
export function workbook(rows, moreParts = {}) {
  const [texts, formats] = [[], ['General']];
  function cellOf(cell) {
    if (typeof cell === 'string') return `<c t="s"><v>${texts.push(cell) - 1}</v></c>`;
    const [value, format = 'General'] = [cell].flat();
    return `<c s="${formats.push(format) - 1}"><v>${value}</v></c>`;
  }
  const sheet = rows.map((row) => `<row>${row.map(cellOf).join('')}</row>`).join('');
  const each = (list, write) => list.map(write).join('');
  const parts = {
    'xl/workbook.xml': '<workbook><sheets><sheet name="Liste" r:id="a"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels':
      '<Relationships><Relationship Id="a" Target="worksheets/sheet1.xml"/></Relationships>',
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${sheet}</sheetData></worksheet>`,
    'xl/sharedStrings.xml': `<sst>${each(texts, (text) => `<si><t>${text}</t></si>`)}</sst>`,
    'xl/styles.xml': `<styleSheet>
      <numFmts>${each(formats, (code, at) => `<numFmt numFmtId="${164 + at}" formatCode="${code}"/>`)}</numFmts>
      <cellXfs>${each(formats, (_, at) => `<xf numFmtId="${164 + at}"/>`)}</cellXfs></styleSheet>`,
    ...moreParts,
  };
  const files = Object.entries(parts).map(([name, text]) => [name, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { mtime: '2026-01-01' }));
}
