import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { applyAuditEvent, buildUnknownLine, findPrimaryMark } from './lineRules.ts';
import { buildInitialTally, updateTally } from './tally.ts';

const unexpectedLine = buildUnknownLine('audit', '04A35C1B7E6020');
const expectedLine = { ...unexpectedLine, isExpected: true };
const scan = { id: 'scan-1', type: 'scan' };
const flag = { type: 'flag', note: 'Worn blade' };

const applyEvents = (line, events) =>
  events.reduce((current, event) => applyAuditEvent(current, event, 'user'), line);
const tallyLines = (lines) => updateTally(buildInitialTally(0), [], lines);

test('counts a flag on top of present and of missing', () => {
  const lines = [applyEvents(expectedLine, [scan, flag]), applyEvents(expectedLine, [flag])];

  assert.partialDeepStrictEqual(tallyLines(lines), {
    presentCount: 1,
    missingCount: 1,
    flaggedCount: 2,
  });
});

test('counts each expected line as either present or missing', () => {
  const lines = [
    applyEvents(expectedLine, [scan]),
    expectedLine,
    applyEvents(unexpectedLine, [scan]),
  ];

  assert.partialDeepStrictEqual(tallyLines(lines), {
    expectedCount: 2,
    presentCount: 1,
    missingCount: 1,
  });
});

test('counts an unexpected line in no group once its scan is undone', () => {
  const line = applyEvents(unexpectedLine, [scan, flag, { type: 'undo', markIds: [scan.id] }]);

  assert.deepEqual(tallyLines([line]), buildInitialTally(0));
});

test('cites the scan of a line that was first marked by hand', () => {
  const line = applyEvents(expectedLine, [{ id: 'manual-1', type: 'manual' }, scan]);

  assert.equal(findPrimaryMark(line).type, 'scan');
});

test('equals a recount after any events', () => {
  const markIds = ['a', 'b', 'c'];
  const eventArbitrary = fc.record({
    lineIndex: fc.nat(3),
    id: fc.constantFrom(...markIds),
    type: fc.constantFrom('scan', 'manual', 'undo', 'flag', 'unflag'),
    markIds: fc.subarray(markIds),
    note: fc.constant(''),
  });

  fc.assert(
    fc.property(fc.array(eventArbitrary, { size: 'medium' }), (events) => {
      const lines = [expectedLine, expectedLine, expectedLine, unexpectedLine];
      let tally = buildInitialTally(3);

      for (const event of events) {
        const oldLine = lines[event.lineIndex];
        lines[event.lineIndex] = applyEvents(oldLine, [event]);
        tally = updateTally(tally, [oldLine], [lines[event.lineIndex]]);
      }

      assert.deepEqual(tally, tallyLines(lines));
    }),
    { seed: 20_270_514 },
  );
});
