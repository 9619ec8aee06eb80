import {
  flipBit,
  STATE_FILE_NAMES,
} from '@gatepost/dev-stand-ins/controller/hardware/file-damage';
import { createMemoryStorage } from '@gatepost/dev-stand-ins/controller/hardware/memory-storage';
import { mountStorage } from '@gatepost/dev-stand-ins/controller/hardware/simulated-storage';
import {
  createClaimedFixture,
  createUnclaimedFixture,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { crc32 } from 'node:zlib';
import { expect, test } from '@jest/globals';
import { openRecordFile } from './record-file.ts';

const DURABLE = { isDurable: true };

function encodeLine(record) {
  const json = JSON.stringify(record);
  return Buffer.from(
    `\n${crc32(json).toString(16).padStart(8, '0')} ${json}\n`
  );
}

test('a record torn at any byte affects neither earlier nor later records', () => {
  const line = encodeLine({ text: 'é torn' });

  for (let length = 0; length < line.length - 1; length++) {
    for (const tornLine of [
      line.subarray(0, length),
      Buffer.from(line).fill(0, length),
    ]) {
      const storage = createMemoryStorage();
      const file = openRecordFile(storage, 'test');
      file.replaceRecords(['before']);
      storage.appendToFile('test', tornLine, DURABLE);
      file.appendRecords(['after'], DURABLE);

      expect(file.readContent()).toEqual({
        status: 'intact',
        records: ['before', 'after'],
      });
    }
  }
});

test('any flipped bit of a replaced file is detected or changes no record', () => {
  const storage = createMemoryStorage();
  const file = openRecordFile(storage, 'test');
  file.replaceRecords(['first', 'second']);

  for (let index = 0; index < storage.readFile('test').length * 8; index++) {
    flipBit(storage, 'test', index);
    const { status, records } = file.readContent();
    flipBit(storage, 'test', index);

    expect([index, status, records]).toEqual(
      status === 'intact'
        ? [index, 'intact', ['first', 'second']]
        : [index, 'damaged', expect.any(Array)]
    );
  }
});

test.each(STATE_FILE_NAMES)(
  'a newer format of %s prevents the start and is left unchanged',
  (fileName) => {
    const { controller, storage } = createClaimedFixture();
    const content = encodeLine({ formatVersion: 2 });
    controller.cutPower();
    storage.replaceFile(fileName, content);

    expect(controller.restorePower).toThrow(
      `file "${fileName}" has formatVersion 2, expected 1`
    );
    expect(Buffer.from(storage.readFile(fileName))).toEqual(content);
  }
);

test.each(STATE_FILE_NAMES)(
  'a power cut while the first start creates %s allows a claim and an open',
  (name) => {
    const medium = createMemoryStorage();
    const storage = mountStorage(medium, {
      injectFault: ({ fileName }) => (fileName === name ? 'truncated' : null),
      handlePowerCut() {},
    });
    createUnclaimedFixture({ storage });
    expect(medium.readFile(name)).toBeNull();

    const { owner, sendOpen } = createClaimedFixture({ storage: medium });

    expect(sendOpen(owner).type).toBe('opened');
  }
);
