import { describe, expect, it } from 'vitest';
import { parseSettings } from './settings';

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
