import { startTestSession } from '@test/test-session';
import { parseFormattingMarks } from './formatting-marks';
import { getWhatsappFilesError, splitIntoWhatsappMessages } from './whatsapp-limits';

const photo = { name: 'Table.jpg', mime: 'image/jpeg', sizeBytes: 5 * 1024 * 1024 };
const voiceNote = { name: 'Voice.m4a', mime: 'audio/mp4', sizeBytes: 1000 };

describe('parseFormattingMarks', () => {
  it('replaces nested marks with ranges', () => {
    expect(parseFormattingMarks('Come *on _Friday_*, not ~today~.')).toEqual({
      text: 'Come on Friday, not today.',
      ranges: [
        { start: 5, end: 14, format: 'bold' },
        { start: 8, end: 14, format: 'italic' },
        { start: 20, end: 25, format: 'strikethrough' },
      ],
    });
  });

  it.each([
    ['🎉*Sale*🎉', '🎉Sale🎉'],
    ['_oak_—or ash', 'oak—or ash'],
  ])('finds the marks beside a symbol in %j', (source, expectedText) => {
    expect(parseFormattingMarks(source).text).toBe(expectedText);
  });

  it.each(['2*3*4', '2 * 3 * 4', 'my_file_name', 'https://shop.example/_a_/', '*two\nlines*', '****'])(
    'leaves %j unchanged',
    (text) => {
      expect(parseFormattingMarks(text)).toEqual({ text, ranges: [] });
    },
  );
});

describe('splitIntoWhatsappMessages', () => {
  it('sends each file alone, with the text as the first caption', () => {
    expect(splitIntoWhatsappMessages('Look', [photo, voiceNote])).toEqual([
      { body: 'Look', files: [photo] },
      { body: '', files: [voiceNote] },
    ]);
  });

  it.each([
    ['the file is audio', 'Listen', voiceNote],
    ['it is too long for a caption', 'a'.repeat(1025), photo],
  ])('sends the text separately when %s', (_reason, body, file) => {
    expect(splitIntoWhatsappMessages(body, [file])).toEqual([
      { body, files: [] },
      { body: '', files: [file] },
    ]);
  });
});

describe('getWhatsappFilesError', () => {
  beforeEach(() => startTestSession());

  it('accepts files at the limit', () => {
    expect(getWhatsappFilesError([photo, voiceNote])).toBeNull();
  });

  it.each([
    [{ sizeBytes: photo.sizeBytes + 1 }, '“Table.jpg” is over WhatsApp’s 5 MB limit'],
    [{ name: 'Tour.mov', mime: 'video/quicktime' }, 'WhatsApp can’t send “Tour.mov”'],
  ])('explains the refusal of %j', (changes, expectedText) => {
    expect(getWhatsappFilesError([voiceNote, { ...photo, ...changes }])).toContain(expectedText);
  });
});
