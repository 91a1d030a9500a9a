import { getApiUrl } from './apiUrl';

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_API_PORT;
});

afterEach(() => {
  global.__DEV__ = true;
});

test('returns EXPO_PUBLIC_API_URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://windrow.example';

  expect(getApiUrl()).toBe('https://windrow.example');
});

test("defaults to Metro's host in development", () => {
  expect(getApiUrl()).toBe('http://metro.example:8000');
});

test('throws in a release bundle without EXPO_PUBLIC_API_URL', () => {
  global.__DEV__ = false;

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
