import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { encode } from 'iconv-lite';

import { readImportFile } from './readImportFile.ts';

function readFile(content, options = {}) {
  return readImportFile(Buffer.from(content), { timeZone: 'Asia/Taipei', ...options });
}

async function readValues(content, options) {
  const file = await readFile(content, options);
  return file.rows.map((row) => row.values);
}

describe('file formats', () => {
  const cleanFile = 'Name,Site,Serial number\nSäge – 18 V,Café,S1\nDrill,Van 1,S2\n';
  const expectedValues = [
    { name: 'Säge – 18 V', site: 'Café', serialNumber: 'S1' },
    { name: 'Drill', site: 'Van 1', serialNumber: 'S2' },
  ];
  const variants = {
    commas: cleanFile,
    semicolons: cleanFile.replaceAll(',', ';'),
    tabs: cleanFile.replaceAll(',', '\t'),
    'a UTF-8 byte order mark': `\ufeff${cleanFile}`,
    'UTF-16LE': encode(`\ufeff${cleanFile}`, 'utf-16le'),
    'UTF-16BE and no byte order mark': encode(cleanFile, 'utf-16be'),
    'Windows-1252': encode(cleanFile, 'windows-1252'),
    'CRLF line endings': cleanFile.replaceAll('\n', '\r\n'),
    'CR line endings': cleanFile.replaceAll('\n', '\r'),
    'mixed line endings': cleanFile.replace('\n', '\r\n'),
    'upper-case headers': cleanFile.replace(/.*/, 'NAME,SITE,SERIAL_NUMBER'),
    'empty rows': cleanFile.replaceAll('\n', '\n,,\n\n'),
    'a title above the header': `Tools, March\n\n${cleanFile.replaceAll(',', ';')}`,
    'a repeated header': `${cleanFile}Name,Site,Serial number\n`,
    'a Markdown code fence': ['```csv', cleanFile, '```'].join('\n'),
    'text around a code block': ['Here it is:', '```', cleanFile, '```', 'Good luck!'].join('\n'),
    'a Markdown table': cleanFile.replace('\n', '\n---,:-:,---\n').replaceAll(',', ' | '),
    'padded cells': cleanFile.replaceAll(',', '\u00a0, '),
    'a DOS end-of-file character': `${cleanFile}\x1a`,
    'decomposed accents': cleanFile.normalize('NFD'),
  };

  for (const [description, content] of Object.entries(variants)) {
    test(`reads a file with ${description}`, async () => {
      assert.deepEqual(await readValues(content), expectedValues);
    });
  }

  test('reads UTF-8 whose first accent follows 200 kB of ASCII', async () => {
    const content = `Name\n${`${'x'.repeat(100)}\n`.repeat(3000)}Säge\n`;

    const values = await readValues(content);

    assert.deepEqual(values.at(-1), { name: 'Säge' });
  });

  test('finds a header with one known column below a title of several cells', async () => {
    const values = await readValues('Tool list,March 2025,\nName,Cost,Notes\nDrill,120,Old\n');

    assert.deepEqual(values, [{ name: 'Drill' }]);
  });

  test('reads the rows after a cell that holds a code block', async () => {
    const values = await readValues('Name,Notes\nDrill,"Run:\n```\nreset\n```\n"\nSaw,\n');

    assert.deepEqual(values, [{ name: 'Drill' }, { name: 'Saw' }]);
  });

  test('reads quoted cells that span parser chunks', async () => {
    const content = `Name,Site\n${'"Saw, 12"" blade","Van\n1"\n'.repeat(10_000)}`;

    const values = await readValues(content);

    assert.deepEqual(values, Array(10_000).fill({ name: 'Saw, 12" blade', site: 'Van 1' }));
  });

  for (const [description, content, message] of [
    ['an empty file', '', /empty/],
    ['a file of blank lines', ' \n\n', /empty/],
    ['a file with only a header', 'Name,Site\n', /no rows/],
    ['an XLSX workbook', Buffer.from('504b0304'.padEnd(200, '0'), 'hex'), /workbook/],
    ['an XLS workbook', Buffer.from('d0cf11e0a1b11ae1'.padEnd(200, '0'), 'hex'), /workbook/],
    ['an unclosed quote', 'Name,Site\nDrill,Van\n"Saw,Van\nLevel,Van\n', /Row 3 .* quotation/],
    ['an oversized row', `Name,Site\nDrill,${'x'.repeat(400_000)}`, /Row 2 is too long/],
    ['100,001 rows', `Name\n${'Drill\n'.repeat(100_001)}`, /more than 100,000 rows/],
  ]) {
    test(`rejects ${description} and names the cause`, async () => {
      await assert.rejects(readFile(content), { message });
    });
  }
});

describe('columns', () => {
  test('reads a Snipe-IT export, naming an unnamed asset after its model', async () => {
    const content =
      '\ufeffID,Asset Name,Asset Tag,Model,Category,Serial,Purchased,Location,Notes,Notes,\r' +
      '7,,A-7,DCD791,Drills,`-S7,1/23/23,Van 1,Door code 1234,,\r';

    const values = await readValues(content);

    assert.deepEqual(values, [
      {
        name: 'DCD791',
        category: 'Drills',
        site: 'Van 1',
        serialNumber: '-S7',
        assetNumber: 'A-7',
        installDate: '2023-01-23',
      },
    ]);
  });

  test('ignores the job title and the type of the holder in a Snipe-IT report', async () => {
    const content = 'Asset Tag,Model,Checked Out,Type,Title\nA-7,DCD791,Ben,user,Foreman\n';

    const values = await readValues(content);

    assert.deepEqual(values, [{ name: 'DCD791', assetNumber: 'A-7' }]);
  });

  test('reads the names in the JSON cells of a Shelf backup', async () => {
    const content = 'id;title;category;location\nclx1;Drill;{"id":"clx2","name":"Drills"};{}\n';

    const values = await readValues(content);

    assert.deepEqual(values, [{ name: 'Drill', category: 'Drills' }]);
  });

  test('reads a Shelf export', async () => {
    const content = "\ufeffid,title,description,category,location\nclx1,'+Plus bit,Old,Bits,Yard\n";

    const values = await readValues(content);

    assert.deepEqual(values, [{ name: '+Plus bit', category: 'Bits', site: 'Yard' }]);
  });

  test('reads a Homebox export', async () => {
    const content =
      'HB.location\tHB.asset_id\tHB.name\tHB.serial_number\tHB.warranty_expires\n' +
      'Shop / Bay 2\t000-001\tDrill\tS1\t2028-05-01\n';

    const values = await readValues(content);

    assert.deepEqual(values, [
      {
        name: 'Drill',
        site: 'Shop / Bay 2',
        serialNumber: 'S1',
        assetNumber: '000-001',
        warrantyEnd: '2028-05-01',
      },
    ]);
  });

  test('reads an Inventory export, ignoring its Serial and Item Type columns', async () => {
    const content =
      "ID,Name,Reference No.,Serial,Purchase Date,Item Type\nab12,Drill,'0001,2,1674403200000,container\n";

    const values = await readValues(content);

    assert.deepEqual(values, [{ name: 'Drill', assetNumber: '0001', installDate: '2023-01-23' }]);
  });

  test('removes the number format from an asset number', async () => {
    const values = await readValues('Name,Asset #\nDrill,"1,001.00"\n');

    assert.deepEqual(values, [{ name: 'Drill', assetNumber: '1001' }]);
  });

  test('applies the given mapping to unknown headers', async () => {
    const content = 'Werkzeugliste\nArt;Bezeichnung\nTool;Säge\n';

    const values = await readValues(content, { columnMapping: { name: 1 } });

    assert.deepEqual(values, [{ name: 'Säge' }]);
  });

  test('rejects a mapping from a notes column to the public note', async () => {
    const options = { columnMapping: { name: 0, publicNote: 1 } };

    const reading = readFile('Name,Notes\nDrill,Door code 1234\n', options);

    await assert.rejects(reading, { message: 'Public note can only come from a Tapsake export.' });
  });
});

describe('dates', () => {
  for (const text of [
    '2025-09-23',
    '2025/9/23',
    '20250923',
    '2025-09-23T23:30:00-08:00',
    '23.09.2025',
    '9/23/25',
    '9/23/2025 1:05 PM',
    '23-SEP-25',
    '23 Sept 2025',
    'Tuesday, September 23rd, 2025',
    '45923',
    '45923.75',
    '1758600000',
  ]) {
    test(`reads ${text} as a calendar date`, async () => {
      const [values] = await readValues(`Name;Install date\nDrill;${text}\n`);

      assert.equal(values.installDate, '2025-09-23');
    });
  }

  test('leaves the order open when day and month cannot be told apart', async () => {
    const file = await readFile('Name,Install date\nDrill,03/04/2025\n');

    assert.equal(file.dateOrder, null);
    assert.deepEqual(file.ambiguousDate, {
      rowNumber: 2,
      text: '03/04/2025',
      dayFirst: '2025-04-03',
      monthFirst: '2025-03-04',
    });
  });

  test('infers the order from another date in the file', async () => {
    const [values] = await readValues('Name,Installed,Warranty end\nDrill,03/04/2025,12/25/2027\n');

    assert.equal(values.installDate, '2025-03-04');
  });

  test('leaves the order open when the file uses both', async () => {
    const file = await readFile('Name,Installed\nA,03/04/2025\nB,12/25/2025\nC,25/12/2025\n');

    assert.equal(file.dateOrder, null);
  });

  test('applies the given order', async () => {
    const [values] = await readValues('Name,Installed\nA,03/04/2025\n', {
      dateOrder: 'monthFirst',
    });

    assert.equal(values.installDate, '2025-03-04');
  });
});

describe('row errors', () => {
  for (const [description, row, message] of [
    ['an impossible date', 'Saw,,2025-02-30', /Install date “2025-02-30” is not a date/],
    ['an oversized name', 'x'.repeat(121), /Name is longer than 120 characters/],
    ['a number that Excel rounded', 'Saw,1.23457E+15', /Serial number “1.23457E\+15” lost digits/],
    ['a total row', 'Total,4010', /a total, not an item/],
    ['an unquoted delimiter', 'Saw, large,S1,2025-01-01', /more cells/],
  ]) {
    test(`reports ${description} with its spreadsheet row number`, async () => {
      const file = await readFile(`Tools\nName,Serial,Installed\n\nDrill,,\n${row}\n`);

      assert.deepEqual(
        file.rowErrors.map((error) => error.rowNumber),
        [5],
      );
      assert.match(file.rowErrors[0].message, message);
    });
  }

  for (const [header, text] of [
    ['Serial', 'N/A'],
    ['Installed', '-'],
    ['Installed', '0001-01-01'],
    ['Installed', '1/0/1900'],
    ['Category', 'Uncategorized'],
  ]) {
    test(`treats ${text} under ${header} as an empty cell`, async () => {
      assert.deepEqual(await readValues(`Name,${header}\nDrill,${text}\n`), [{ name: 'Drill' }]);
    });
  }
});
