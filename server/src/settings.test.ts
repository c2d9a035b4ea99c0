import { describe, expect, it } from 'vitest';
import { parseEnvFile, parseSettings } from './settings';

describe('parseSettings', () => {
  it('treats an empty value as not set', () => {
    expect(parseSettings({ PORT: '', HOST: ' ', DATABASE_URL: '' })).toEqual({
      port: 3000,
      dataDir: 'data',
    });
  });

  it.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'logbook.example.org'],
    ['PUBLIC_URL', 'https://example.org/logbook'],
    ['DATABASE_URL', 'mysql://localhost/logbook'],
    ['PROXY_HOPS', '-1'],
    ['SIGN_UP_CODE', 'true'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseSettings({ [name]: value })).toThrow(new RegExp(`^${name} must`));
  });
});

describe('parseEnvFile', () => {
  const LINES = ['# Ours', 'PORT=4000', '  ', ' SIGN_UP_CODE = "Grüße #17"', ''];

  it.each(['\n', '\r\n', '\r'])('reads lines that end with %j, after a byte order mark', (end) => {
    expect(parseEnvFile(`\uFEFF${LINES.join(end)}`, '.env')).toEqual({
      PORT: '4000',
      SIGN_UP_CODE: 'Grüße #17',
    });
  });

  it.each([
    ['a comment without its mark', 'PORT=4000\nfor the family\nSIGN_UP_CODE=12345678', 2],
    ['a colon', 'SIGN_UP_CODE: 12345678', 1],
    ["PowerShell's UTF-16", Buffer.from('\uFEFFDATA_DIR=logbooks', 'utf16le').toString(), 1],
  ])('names the line of %s, and not its content', (_, text, line) => {
    expect(() => parseEnvFile(text, '.env')).toThrow(
      new Error(`.env, line ${line}: write NAME=value or # a comment, in UTF-8`),
    );
  });
});
