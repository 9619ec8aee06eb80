import { createMemoryStorage } from '@gatepost/dev-stand-ins/controller/hardware/memory-storage';
import { mountStorage } from '@gatepost/dev-stand-ins/controller/hardware/simulated-storage';
import { createClaimedFixture } from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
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

      expect(file.readRecords()).toEqual(['before', 'after']);
    }
  }
});

test.each(['identity', 'claim', 'journal'])(
  'a newer or corrupt %s file stops the start and is kept',
  (fileName) => {
    const { controller, storage } = createClaimedFixture();
    controller.cutPower();

    for (const [content, expectedMessage] of [
      [encodeLine({ formatVersion: 2 }), 'has formatVersion 2, expected 1'],
      [encodeLine({ formatVersion: 1 }), 'is corrupt'],
      [Buffer.alloc(100), 'is corrupt'],
    ]) {
      storage.replaceFile(fileName, content);

      expect(controller.restorePower).toThrow(
        `file "${fileName}" ${expectedMessage}`
      );
      expect(Buffer.from(storage.readFile(fileName))).toEqual(content);
    }
  }
);

test.each(['identity', 'journal'])(
  'a power cut while the first start creates the %s file is harmless',
  (name) => {
    const medium = createMemoryStorage();
    const storage = mountStorage(medium, {
      injectFault: ({ fileName }) => (fileName === name ? 'truncated' : null),
      handlePowerCut() {},
    });
    expect(() => createClaimedFixture({ storage })).toThrow(
      'simulated storage fault'
    );

    const { owner, sendOpen } = createClaimedFixture({ storage: medium });

    expect(sendOpen(owner).type).toBe('opened');
  }
);
