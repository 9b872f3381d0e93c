import { Platform } from 'react-native';
import { pickTextFile, saveTextFile } from '../../src/services/files';
import memoryFiles from '../support/memoryFiles';

const DONE = { outcome: 'done' };

async function* piecesOf(...texts) {
  yield* texts;
}

const leftBehind = () => [...memoryFiles.appFiles.keys()];

afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'])('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  describe('saving', () => {
    test('joins the pieces in order under any name, and leaves no draft', async () => {
      expect(await saveTextFile('Zoë #1 100%.json', piecesOf('["♠",', '', '"🂡"]'))).toEqual(DONE);
      expect(memoryFiles.saved).toEqual([{ name: 'Zoë #1 100%.json', text: '["♠","🂡"]' }]);
      expect(leftBehind()).toEqual([]);
    });

    test('says so when the dialog is cancelled', async () => {
      memoryFiles.cancelsSave = true;
      expect(await saveTextFile('a.json', piecesOf('{}'))).toEqual({ outcome: 'cancelled' });
      expect([memoryFiles.saved, leftBehind()]).toEqual([[], []]);
    });

    test('passes on what the pieces throw, and offers no half file', async () => {
      const tooLarge = new Error('too large');
      async function* cutShort() {
        yield '[';
        throw tooLarge;
      }
      await expect(saveTextFile('a.json', cutShort())).rejects.toBe(tooLarge);
      expect([memoryFiles.saved, leftBehind()]).toEqual([[], []]);
    });

    test('rejects when the disk fills halfway', async () => {
      memoryFiles.freeBytes = 5;
      await expect(saveTextFile('a.json', piecesOf('1234', '5678'))).rejects.toThrow('No space');
      expect([memoryFiles.saved, leftBehind()]).toEqual([[], []]);
    });

    test('rejects when the chosen place cannot be written', async () => {
      memoryFiles.saveError = 'No output stream';
      await expect(saveTextFile('a.json', piecesOf('{}'))).rejects.toThrow('No output stream');
      expect(leftBehind()).toEqual([]);
    });

    test('clears the draft of a save that was killed', async () => {
      await new Promise((kill) => {
        saveTextFile(
          'old.json',
          (async function* neverEnding() {
            yield 'old';
            await new Promise(() => {
              kill();
            });
          })(),
        );
      });
      expect([...memoryFiles.appFiles.values()]).toContain('old');
      await saveTextFile('new.json', piecesOf('new'));
      expect([memoryFiles.saved, leftBehind()]).toEqual([[{ name: 'new.json', text: 'new' }], []]);
    });
  });

  describe('picking', () => {
    test('gives any file’s name, size in bytes and text, and makes no copy', async () => {
      memoryFiles.toPick = { name: 'renamed.bin', text: '"♠"' };
      const file = await pickTextFile();
      expect(file).toMatchObject({ name: 'renamed.bin', size: 5 });
      expect(await file.read()).toBe('"♠"');
      expect(leftBehind()).toEqual([]);
    });

    test('lets go of a file that was never read', async () => {
      memoryFiles.toPick = { name: 'film.mp4', text: '', size: 2 ** 32 };
      const file = await pickTextFile();
      expect([file.size, memoryFiles.isPickedOpen]).toEqual([2 ** 32, true]);
      await file.release();
      expect([memoryFiles.isPickedOpen, leftBehind()]).toEqual([false, []]);
    });

    test('resolves null when the dialog is cancelled', async () => {
      expect(await pickTextFile()).toBeNull();
    });
  });
});

describe('when Android cannot read a saved file’s metadata', () => {
  const save = () => saveTextFile('a.json', piecesOf('{"savedAt":2}'));

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    memoryFiles.metadataError = 'Could not read file metadata: Permission Denial';
  });

  test('the save counts', async () => {
    expect(await save()).toEqual(DONE);
    expect([memoryFiles.saved[0].text, leftBehind()]).toEqual(['{"savedAt":2}', []]);
  });

  test('the save counts in a place that can only be written', async () => {
    memoryFiles.readError = 'Permission Denial';
    expect(await save()).toEqual(DONE);
  });

  test.each([
    ['a new file', ''],
    ['an older backup', '{"savedAt":1}'],
  ])('a write that never began on %s still fails', async (_, savesOver) => {
    Object.assign(memoryFiles, { savesOver, saveError: 'No output stream' });
    await expect(save()).rejects.toThrow('Nothing was written');
  });
});

describe('when Android saves over another file', () => {
  const save = () => saveTextFile('a.json', piecesOf('["♠"]'));

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test.each([
    ['a shorter one', '[]', 0],
    ['one as long, in bytes', '1234567', 0],
    ['one that is a byte longer', '12345678', 1],
    ['one that ends in wide characters', '1234567李雷', 6],
    ['one of megabytes', 'x'.repeat(2500007), 2500000],
  ])('nothing is left of %s', async (_, savesOver, spaces) => {
    memoryFiles.savesOver = savesOver;
    expect(await save()).toEqual(DONE);
    const [{ text }] = memoryFiles.saved;
    expect([text.trimEnd(), text.length - 5, leftBehind()]).toEqual(['["♠"]', spaces, []]);
  });

  test('a file with no old end is written once', async () => {
    Object.assign(memoryFiles, { savesOver: '1234567', rewriteError: 'Permission Denial' });
    expect(await save()).toEqual(DONE);
  });

  test.each([
    ['the place refuses a second write', { rewriteError: 'Permission Denial' }],
    ['the disk is too full', { freeBytes: 10 }],
  ])('it says that the old end remains if %s', async (_, fault) => {
    Object.assign(memoryFiles, { savesOver: 'a deleted game', ...fault });
    expect(await save()).toEqual({
      outcome: 'refused',
      reason: expect.stringMatching(/could not be erased. Delete that file/),
    });
    expect(leftBehind()).toEqual([]);
  });
});
