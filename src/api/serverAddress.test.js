import {parseServerOrigin} from './serverAddress';

test.each([
  ['leads.acme.example', 'https://leads.acme.example'],
  [' HTTPS://Leads.Acme.example./ ', 'https://leads.acme.example'],
  ['leads.acme.example:443/api/v1', 'https://leads.acme.example'],
  ['leads.acme.example:8443', 'https://leads.acme.example:8443'],
  ['https://leads.acme.example/join#K7M4QX', 'https://leads.acme.example'],
  ['\u200eleads.acme\u200b.example\u00a0', 'https://leads.acme.example'],
  ['https://fair_leads.acme.example/api/v1', 'https://fair_leads.acme.example'],
  ['messe.müller.example', 'https://messe.xn--mller-kva.example'],
  ['\u0430cme.example', 'https://xn--cme-5cd.example'],
  ['http://[::1]:4000/api/v1', 'http://[::1]:4000'],
])('reads the address %j as %s', (address, expectedOrigin) => {
  expect(parseServerOrigin(address)).toBe(expectedOrigin);
});

test.each([
  '',
  'https://',
  'acme example',
  'sofia@acme.example',
  'https://acme.example:secret@other.example',
  'https://acme.example\\.other.example',
  'ftp://acme.example',
  'acme..example',
  'acme.example:70000',
])('refuses the address %j', address => {
  expect(parseServerOrigin(address)).toBeNull();
});
