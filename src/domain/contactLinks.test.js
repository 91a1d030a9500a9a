import { buildContactUrls } from './contactLinks';

test.each([
  ['+49 171 3920 011', 'tel:+491713920011'],
  ['0171/3920-011', 'tel:01713920011'],
  ['(0171) 3920011', 'tel:01713920011'],
  ['+49 (0)171 3920011', 'tel:+491713920011'],
  ['Yard 2: 0171 3920011, home: 0171 3920012', 'tel:01713920011'],
  ['unknown', null],
])('the phone "%s" has the call URL %s', (phone, expectedUrl) => {
  expect(buildContactUrls({ phone, email: null }).call).toBe(expectedUrl);
});

test('builds an sms URL from the phone', () => {
  expect(buildContactUrls({ phone: '0171 3920011', email: null }).message).toBe('sms:01713920011');
});

test('escapes reserved characters in the email address', () => {
  expect(buildContactUrls({ phone: null, email: 'a&b@hof.example' }).email).toBe('mailto:a%26b@hof.example');
});

test('has no URL without phone and email', () => {
  expect(buildContactUrls({ phone: null, email: null })).toEqual({ call: null, message: null, email: null });
});
