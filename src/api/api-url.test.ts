import { resolveApiUrl } from './api-url';

it('prefers the configured address', () => {
  expect(resolveApiUrl('https://api.example.com', 'laptop.test:8081')).toBe(
    'https://api.example.com',
  );
});

it('finds the API beside the dev server', () => {
  expect(resolveApiUrl(undefined, 'laptop.test:8081')).toBe('http://laptop.test:8000');
});

it('fails in a build with neither', () => {
  expect(() => resolveApiUrl()).toThrow('API_URL was not set');
});
